import { waitForPaint } from '../ui/waitForPaint';

const SLICE_MS = 12;

type Callbacks<Result> = { onDone: (result: Result) => void; onProgress?: (progress: number) => void };

/** Runs `task` after the next paint, in slices between which input is handled. Returns a function that cancels it. */
export function runInSlices<Result>(
  task: Generator<number, Result>,
  { onDone, onProgress }: Callbacks<Result>,
): () => void {
  let isCancelled = false;

  function runSlice(): void {
    if (isCancelled) return;
    const deadlineMs = performance.now() + SLICE_MS;
    let step = task.next();
    while (!step.done && performance.now() < deadlineMs) step = task.next();
    if (step.done) {
      onDone(step.value);
      return;
    }
    onProgress?.(step.value);
    setTimeout(runSlice, 0);
  }

  // The first slice also runs from a timer, because the promise would swallow an error thrown by `task`.
  void waitForPaint().then(() => setTimeout(runSlice, 0));
  return () => {
    isCancelled = true;
  };
}
