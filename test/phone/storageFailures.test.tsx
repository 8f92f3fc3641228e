import { render, screen } from '@testing-library/react-native';
import { App } from '../../src/app/App';
import { createMemoryServices } from '../support/memoryServices';
import { buildSmallShow, launchApp, pressControl } from './phoneDriver';

describe('a backup whose file cannot be created', () => {
  beforeEach(async () => {
    const { files } = await launchApp(buildSmallShow());
    files.shareTextFile.mockRejectedValueOnce(new Error('No app can receive this file'));
    await pressControl('Production menu');
    await pressControl(/^Share a backup file/);
    await screen.findByText('Could not create file');
  });

  test('gives the real cause', () => {
    expect(
      screen.getByText('Nothing was shared. The device reported “No app can receive this file”.'),
    ).toBeOnTheScreen();
  });

  test('is not confirmed after Cancel', async () => {
    await pressControl('Cancel');
    expect(screen.queryByText('Did you save the backup file?')).toBeNull();
  });

  test('is confirmed after a Retry that succeeds', async () => {
    await pressControl('Retry');
    expect(await screen.findByText('Did you save the backup file?')).toBeOnTheScreen();
  });
});

test('a library that cannot be listed gives the cause, and loads on Retry', async () => {
  const services = createMemoryServices();
  jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('database is locked'));
  render(<App services={services} />);
  await screen.findByText(/database is locked/);
  await pressControl('Retry');
  expect(await screen.findByText('No productions yet')).toBeOnTheScreen();
});
