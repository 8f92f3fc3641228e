import { runInSlices } from '../../src/commands/runInSlices';

const STEP_MS = 5;
const STEP_COUNT = 30;

let nowMs = 0;

beforeEach(() => {
  jest.useFakeTimers();
  nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
});

/** Reports the time that it has worked as its progress. */
function* simulateWork() {
  for (let index = 0; index < STEP_COUNT; index += 1) yield (nowMs += STEP_MS);
  return 'result';
}

test('the thread is handed back after the step that ends a slice', async () => {
  const onProgress = jest.fn();
  runInSlices(simulateWork(), { onDone: jest.fn(), onProgress });
  await jest.runAllTimersAsync();
  expect(onProgress.mock.calls.slice(0, 3).flat()).toEqual([15, 30, 45]);
});

test('the result is delivered once', async () => {
  const onDone = jest.fn();
  runInSlices(simulateWork(), { onDone });
  await jest.runAllTimersAsync();
  expect(onDone.mock.calls).toEqual([['result']]);
});

test('a cancelled task does no more work', async () => {
  const cancel = runInSlices(simulateWork(), { onDone: jest.fn(), onProgress: () => cancel() });
  await jest.runAllTimersAsync();
  expect(nowMs).toBe(15);
});
