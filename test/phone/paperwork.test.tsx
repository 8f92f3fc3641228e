import { screen, waitFor } from '@testing-library/react-native';
import { buildSmallShow, launchApp, pressControl } from './phoneDriver';

test('a failed export offers Retry', async () => {
  const services = await launchApp(buildSmallShow());
  services.files.sharePdf.mockRejectedValueOnce(new Error('Simulated print failure'));
  await pressControl('Run Sheet', 'tab');
  await pressControl('Export');
  await pressControl('Share PDF');
  await screen.findByText('Could not create file');
  await pressControl('Retry');
  await waitFor(() => expect(services.files.sharePdf).toHaveBeenCalledTimes(2));
});

test('the Wings view holds a wake lock until it closes', async () => {
  const services = await launchApp(buildSmallShow());
  await pressControl('Run Sheet', 'tab');
  await pressControl('Wings view');
  const releaseWakeLock = services.acquireWakeLock.mock.results[0].value;
  expect(releaseWakeLock).not.toHaveBeenCalled();
  await pressControl('Back');
  expect(releaseWakeLock).toHaveBeenCalledTimes(1);
});
