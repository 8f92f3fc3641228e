import type { Step } from '../production/schema';
import type { Interval } from './intervals';

export type StepTimeInput = Pick<Step, 'durationSec'> & Partial<Pick<Step, 'ownerId' | 'isWithPrevious'>>;

/** When a step runs, in seconds from the first step. An untimed step counts as 0 s. */
export type StepSpan = Interval & {
  /** False when the end depends on an untimed step, which makes `endSec` a lower bound. */
  isEndKnown: boolean;
};

/** Splits `steps` into the groups that "With previous" joins. Groups run one after another. */
export function groupSteps<Item extends Pick<StepTimeInput, 'isWithPrevious'>>(
  steps: readonly Item[],
): Item[][] {
  const groups: Item[][] = [];
  for (const step of steps) {
    if (step.isWithPrevious && groups.length > 0) groups[groups.length - 1].push(step);
    else groups.push([step]);
  }
  return groups;
}

function createSpanAfter(previous: StepSpan, { durationSec }: StepTimeInput): StepSpan {
  return {
    startSec: previous.endSec,
    endSec: previous.endSec + (durationSec ?? 0),
    isEndKnown: previous.isEndKnown && durationSec !== null,
  };
}

/** Each owner does their steps in order from the end of `previous`. Steps with no owner follow the last owner. */
function timeGroup(
  group: readonly StepTimeInput[],
  previous: StepSpan,
): { spans: StepSpan[]; last: StepSpan } {
  const spans: StepSpan[] = [];
  const lastSpanByOwner = new Map<string, StepSpan>();
  let last = previous;
  group.forEach((step, index) => {
    if (!step.ownerId) return;
    const span = createSpanAfter(lastSpanByOwner.get(step.ownerId) ?? previous, step);
    lastSpanByOwner.set(step.ownerId, span);
    spans[index] = span;
    last = {
      ...span,
      endSec: Math.max(last.endSec, span.endSec),
      isEndKnown: last.isEndKnown && span.isEndKnown,
    };
  });
  group.forEach((step, index) => {
    if (step.ownerId) return;
    last = createSpanAfter(last, step);
    spans[index] = last;
  });
  return { spans, last };
}

/** `stepSpans[i]` belongs to `steps[i]`. */
export function timeSteps(steps: readonly StepTimeInput[]): { stepSpans: StepSpan[]; totalSec: number } {
  const stepSpans: StepSpan[] = [];
  let previous: StepSpan = { startSec: 0, endSec: 0, isEndKnown: true };
  for (const group of groupSteps(steps)) {
    const { spans, last } = timeGroup(group, previous);
    stepSpans.push(...spans);
    previous = last;
  }
  return { stepSpans, totalSec: previous.endSec };
}
