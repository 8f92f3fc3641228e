import { screen } from '@testing-library/react-native';
import { buildSmallShow, launchApp, pressControl, readStoredProduction } from './phoneDriver';

test.each([[[/^LX 8, /, 'Rehearse']], [['Production menu', 'Time a run-through', 'Start the clock']]])(
  'the stopwatch reached by %s acquires a wake lock',
  async (names) => {
    const services = await launchApp(buildSmallShow());
    for (const name of names) await pressControl(name);
    expect(services.acquireWakeLock).toHaveBeenCalledTimes(1);
  },
);

test('a try is recorded by one tap for each step', async () => {
  const services = await launchApp(buildSmallShow());
  for (const name of [/^LX 8, /, 'Rehearse', 'Start a try', 'Step done']) await pressControl(name);
  expect(readStoredProduction(services).changes[0].attempts).toHaveLength(1);
});

test('a run-through leads from the next exit to its review', async () => {
  await launchApp(buildSmallShow());
  for (const name of ['Production menu', 'Time a run-through', 'Start the clock', /^Next exit/, 'Finish'])
    await pressControl(name);
  expect(await screen.findByRole('button', { name: 'Apply 1 window' })).toBeEnabled();
});
