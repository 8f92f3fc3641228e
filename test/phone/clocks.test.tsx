import { buildSmallShow, launchApp, pressControl } from './phoneDriver';

test.each([[[/^LX 8, /, 'Rehearse']], [['Production menu', 'Time a run-through', 'Start the clock']]])(
  'the stopwatch reached by %s acquires a wake lock',
  async (names) => {
    const services = await launchApp(buildSmallShow());
    for (const name of names) await pressControl(name);
    expect(services.acquireWakeLock).toHaveBeenCalledTimes(1);
  },
);
