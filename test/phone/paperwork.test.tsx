import { screen, waitFor } from '@testing-library/react-native';
import { buildProduction } from '../support/builders';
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

test('an export that fails does not ask whether its revision went out', async () => {
  const services = await launchApp(buildProduction());
  await pressControl('Run Sheet', 'tab');
  await pressControl('Print tracks with drafts');
  await pressControl('Share PDF');
  await waitFor(() => expect(services.files.sharePdf).toHaveBeenCalledTimes(1));
  await pressControl('Back');
  await pressControl('Approve 1 complete draft');
  await pressControl('Approve');
  services.files.sharePdf.mockRejectedValueOnce(new Error('Simulated print failure'));
  await pressControl('Export');
  await screen.findByText('Revision 2: sheets to hand out again');
  await pressControl('Share PDF');
  await screen.findByText('Could not create file');
  await pressControl('Cancel');
  expect(screen.queryByText('Did revision 2 go out?')).toBeNull();
});
