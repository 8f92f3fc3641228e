import * as v from 'valibot';
import { pauseStopwatch, startStopwatch, stopwatchSchema } from './stopwatch';

const MAX_DATE_MS = 8.64e15;

const epochMs = v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_DATE_MS));
const optionalNumber = v.nullish(v.number(), null);

/** Why the show clock may be wrong: it was resumed late after a hold, or the device's clock was set back. */
const clockFaultSchema = v.picklist(['lateResume', 'setBack']);

/** A copy of a change's window, by which a later edit of the plan is detected. */
const plannedWindowSchema = v.object({ windowStartSec: optionalNumber, windowLengthSec: optionalNumber });

const markSchema = v.object({
  changeId: v.string(),
  type: v.picklist(['exit', 'entrance', 'skip']),
  showMs: v.number(),
  /** Shared by the marks of one tap. Null in format 1, where a tap made one mark. */
  tapId: optionalNumber,
  clockFault: v.nullish(clockFaultSchema, null),
  /** Set on an exit, except in format 1. */
  plannedWindow: v.nullish(plannedWindowSchema, null),
});

/** The user's decision whether to apply a measured window. */
const choiceSchema = v.object({
  changeId: v.string(),
  isSelected: v.optional(v.boolean(), false),
  plannedWindow: v.nullish(plannedWindowSchema, null),
});

/** A change that was noted during the run. Applying it creates a change whose id is `changeId`. */
const unplannedChangeSchema = v.object({
  changeId: v.string(),
  cueLabel: v.string(),
  performerName: v.optional(v.string(), ''),
  /** Where its row is inserted in the list. */
  rowIndex: v.number(),
});

const currentSchema = v.object({
  /** The show clock. Its timestamps and `lastTapAtMs` are readings of the steady clock. */
  stopwatch: stopwatchSchema,
  lastTapAtMs: v.number(),
  /** The offset of the steady clock that those timestamps include. */
  clockOffsetMs: v.number(),
  /** Every new mark inherits it. */
  clockFault: v.nullish(clockFaultSchema, null),
  /** Null for a format 1 run that was paused. */
  startedAtMs: v.nullish(epochMs, null),
  appliedAtMs: v.nullish(epochMs, null),
  /** The show clock at the start. */
  startSec: v.number(),
  /** Null when the run starts at the top of the show. */
  firstChangeId: v.nullish(v.string(), null),
  /** In tap order. A change has at most one mark of each type. */
  marks: v.optional(v.array(markSchema), () => []),
  unplannedChanges: v.optional(v.array(unplannedChangeSchema), () => []),
  choices: v.optional(v.array(choiceSchema), () => []),
  isFinished: v.optional(v.boolean(), false),
});

const version1Schema = v.strictObject(
  v.pick(currentSchema, ['stopwatch', 'firstChangeId', 'marks', 'isFinished']).entries,
);

export type RunThrough = v.InferOutput<typeof currentSchema>;
export type Mark = v.InferOutput<typeof markSchema>;
export type MarkType = Mark['type'];
export type ClockFault = v.InferOutput<typeof clockFaultSchema>;
export type PlannedWindow = v.InferOutput<typeof plannedWindowSchema>;
export type UnplannedChange = v.InferOutput<typeof unplannedChangeSchema>;

export function startRunThrough(
  firstChangeId: string | null,
  startSec: number,
  nowMs: number,
  clockOffsetMs = 0,
): RunThrough {
  return {
    stopwatch: startStopwatch(nowMs, startSec * 1000),
    lastTapAtMs: nowMs,
    clockOffsetMs,
    clockFault: null,
    startedAtMs: nowMs - clockOffsetMs,
    appliedAtMs: null,
    startSec,
    firstChangeId,
    marks: [],
    unplannedChanges: [],
    choices: [],
    isFinished: false,
  };
}

function migrateVersion1(source: v.InferOutput<typeof version1Schema>): RunThrough {
  const { accumulatedMs, runningSinceMs } = source.stopwatch;
  const lastShowMs = Math.max(accumulatedMs, source.marks.at(-1)?.showMs ?? 0);
  const lastTapAtMs = (runningSinceMs ?? 0) + lastShowMs - accumulatedMs;
  const run = { ...startRunThrough(null, 0, lastTapAtMs), ...source, startedAtMs: runningSinceMs };
  if (!run.isFinished) return run;
  // Format 1 did not record whether a run was applied, so none of its windows is selected.
  const choices = run.marks
    .filter(({ type }) => type === 'exit')
    .map(({ changeId }) => ({ changeId, isSelected: false, plannedWindow: null }));
  return { ...run, stopwatch: pauseStopwatch(run.stopwatch, lastTapAtMs), choices };
}

export const runThroughSchema = v.union([
  currentSchema,
  v.pipe(version1Schema, v.transform(migrateVersion1)),
]);
