import { memoizeByIdentity } from '../production/memoize';
import type { QuickChange } from '../production/schema';
import type { Mark, MarkType, PlannedWindow, RunThrough } from './runThrough';
import { getElapsedMs, roundToSeconds } from './stopwatch';

export type ChangeMarks = Partial<Record<MarkType, Mark>>;

export const indexMarks = memoizeByIdentity((marks: readonly Mark[]) => {
  const marksByChangeId = new Map<string, ChangeMarks>();
  for (const mark of marks) {
    const changeMarks = marksByChangeId.get(mark.changeId) ?? {};
    changeMarks[mark.type] = mark;
    marksByChangeId.set(mark.changeId, changeMarks);
  }
  return marksByChangeId;
});

export function copyPlannedWindow({ windowStartSec, windowLengthSec }: QuickChange): PlannedWindow {
  return { windowStartSec, windowLengthSec };
}

type ChangeProgress = 'waiting' | 'offstage' | 'measured' | 'skipped';

export function getChangeProgress({ exit, entrance, skip }: ChangeMarks = {}): ChangeProgress {
  if (skip) return 'skipped';
  if (!exit) return 'waiting';
  return entrance ? 'measured' : 'offstage';
}

const ALLOWED_MARK_TYPES: Record<ChangeProgress, MarkType[]> = {
  waiting: ['exit', 'skip'],
  offstage: ['entrance', 'skip'],
  measured: [],
  skipped: [],
};

export function isPending(marks: ChangeMarks | undefined): boolean {
  return ALLOWED_MARK_TYPES[getChangeProgress(marks)].length > 0;
}

function appendMarks(
  run: RunThrough,
  changes: readonly QuickChange[],
  fields: Pick<Mark, 'type' | 'showMs' | 'clockFault'>,
): RunThrough {
  const marksByChangeId = indexMarks(run.marks);
  const tapId = (run.marks.at(-1)?.tapId ?? 0) + 1;
  const addedMarks = changes
    .filter((change) =>
      ALLOWED_MARK_TYPES[getChangeProgress(marksByChangeId.get(change.id))].includes(fields.type),
    )
    .map((change) => ({
      ...fields,
      changeId: change.id,
      tapId,
      plannedWindow: fields.type === 'exit' ? copyPlannedWindow(change) : null,
    }));
  return { ...run, marks: [...run.marks, ...addedMarks] };
}

/** Records one tap for all of `changes`. A repeated mark, or an entrance without an exit, is ignored. */
export function addMarks(
  run: RunThrough,
  changes: readonly QuickChange[],
  type: MarkType,
  nowMs: number,
): RunThrough {
  const showMs = getElapsedMs(run.stopwatch, nowMs);
  return { ...appendMarks(run, changes, { type, showMs, clockFault: run.clockFault }), lastTapAtMs: nowMs };
}

/** A skip has no time, so it can be recorded while the clock is stopped. */
export function skipChanges(run: RunThrough, changes: readonly QuickChange[]): RunThrough {
  return appendMarks(run, changes, { type: 'skip', showMs: 0, clockFault: null });
}

export function listLastTapMarks({ marks }: RunThrough): Mark[] {
  const tapId = marks.at(-1)?.tapId ?? null;
  return tapId === null ? marks.slice(-1) : marks.filter((mark) => mark.tapId === tapId);
}

/** An unplanned change is removed along with its last mark. */
function keepMarks(run: RunThrough, marks: Mark[]): RunThrough {
  const unplannedChanges = run.unplannedChanges.filter(({ changeId }) => indexMarks(marks).has(changeId));
  return { ...run, marks, unplannedChanges };
}

export function undoLastTap(run: RunThrough): RunThrough {
  return keepMarks(run, run.marks.slice(0, run.marks.length - listLastTapMarks(run).length));
}

/** Removes one mark of one change. Removing an exit also removes its entrance. */
export function removeMark(run: RunThrough, changeId: string, type: MarkType): RunThrough {
  const types = type === 'exit' ? ['exit', 'entrance'] : [type];
  return keepMarks(
    run,
    run.marks.filter((mark) => mark.changeId !== changeId || !types.includes(mark.type)),
  );
}

/** Sets a mark to a typed time, which clears its clock fault. A `showSec` of null removes the mark. */
export function setMarkTime(
  run: RunThrough,
  change: QuickChange,
  type: MarkType,
  showSec: number | null,
): RunThrough {
  if (showSec === null) return removeMark(run, change.id, type);
  const fields = { type, showMs: showSec * 1000, clockFault: null };
  const previous = indexMarks(run.marks).get(change.id)?.[type];
  if (!previous) return appendMarks(run, [change], fields);
  if (roundToSeconds(previous.showMs) === showSec) return run;
  return { ...run, marks: run.marks.map((mark) => (mark === previous ? { ...mark, ...fields } : mark)) };
}
