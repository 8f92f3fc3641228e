import { isInRange, WINDOW_LENGTH_RANGE, WINDOW_START_RANGE } from '../production/limits';
import { findChange } from '../production/records';
import type { Production, QuickChange } from '../production/schema';
import { copyPlannedWindow, indexMarks, type ChangeMarks } from './runMarks';
import type { ClockFault, Mark, PlannedWindow, RunThrough } from './runThrough';
import { roundToSeconds } from './stopwatch';
import { createUnplannedDraft, listUnappliedChanges } from './unplannedChanges';

/** `lengthSec` is null when no entrance was tapped. */
export type MarkedTimes = { startSec: number; lengthSec: number | null };

/** Why a window is not selected by default. "editedSince" means that applying it would undo a later edit. */
export type WindowWarning = ClockFault | 'editedSince' | 'outOfRange';

export type MeasuredWindow = MarkedTimes & {
  change: QuickChange;
  /** `change` with the measured times. Without an entrance it keeps its planned length. */
  measuredChange: QuickChange;
  marks: ChangeMarks;
  isUnplanned: boolean;
  isAlreadyPlanned: boolean;
  warning: WindowWarning | null;
  isSelectable: boolean;
  isSelected: boolean;
};

export function getMarkedTimes(exit: Mark, entrance: Mark | undefined): MarkedTimes {
  const startSec = roundToSeconds(exit.showMs);
  // Rounding both ends, not the difference, cannot make two consecutive windows overlap.
  return { startSec, lengthSec: entrance ? roundToSeconds(entrance.showMs) - startSec : null };
}

function isWindowInRange({ startSec, lengthSec }: MarkedTimes): boolean {
  return (
    isInRange(startSec, WINDOW_START_RANGE) &&
    (lengthSec === null || isInRange(lengthSec, WINDOW_LENGTH_RANGE))
  );
}

/** A `planned` of null was not recorded, and differs from nothing. */
function hasDifferentWindow(change: QuickChange, planned: PlannedWindow | null): boolean {
  return (
    planned !== null &&
    (planned.windowStartSec !== change.windowStartSec || planned.windowLengthSec !== change.windowLengthSec)
  );
}

/** Undo restores `updatedAt`, so it is false again once the application is undone. */
function isUpdatedSinceApplied({ updatedAt }: Pick<QuickChange, 'updatedAt'>, run: RunThrough): boolean {
  return run.appliedAtMs !== null && Date.parse(updatedAt) >= run.appliedAtMs;
}

function findWarning(
  change: QuickChange,
  run: RunThrough,
  { exit, entrance }: ChangeMarks & { exit: Mark },
): WindowWarning | null {
  if (!isWindowInRange(getMarkedTimes(exit, entrance))) return 'outOfRange';
  if (hasDifferentWindow(change, exit.plannedWindow) || isUpdatedSinceApplied(change, run))
    return 'editedSince';
  return exit.clockFault ?? entrance?.clockFault ?? null;
}

/** Lists the unplanned changes, then the others in cue order. Skipped and deleted changes are omitted. */
export function listMeasuredWindows(production: Production, run: RunThrough): MeasuredWindow[] {
  const marksByChangeId = indexMarks(run.marks);
  const choicesByChangeId = new Map(run.choices.map((choice) => [choice.changeId, choice]));
  const drafts = listUnappliedChanges(production, run).map((item) => createUnplannedDraft(production, item));
  return [...drafts, ...production.changes].flatMap((change) => {
    const { exit, entrance, skip } = marksByChangeId.get(change.id) ?? {};
    if (!exit || skip) return [];
    const times = getMarkedTimes(exit, entrance);
    const measuredChange = {
      ...change,
      windowStartSec: times.startSec,
      windowLengthSec: times.lengthSec ?? change.windowLengthSec,
    };
    const isAlreadyPlanned = !hasDifferentWindow(change, measuredChange);
    const warning = isAlreadyPlanned ? null : findWarning(change, run, { exit, entrance });
    const isSelectable = !isAlreadyPlanned && warning !== 'outOfRange';
    const choice = choicesByChangeId.get(change.id);
    const isChosen = choice
      ? choice.isSelected && !hasDifferentWindow(change, choice.plannedWindow)
      : !warning;
    return {
      ...times,
      change,
      measuredChange,
      marks: { exit, entrance },
      isUnplanned: !findChange(production, change.id),
      isAlreadyPlanned,
      warning,
      isSelectable,
      isSelected: isSelectable && isChosen,
    };
  });
}

/** Records the user's choice for `windows`. A selection lapses when the planned window is edited. */
export function selectWindows(
  run: RunThrough,
  windows: readonly MeasuredWindow[],
  isSelected: boolean,
): RunThrough {
  const changeIds = new Set(windows.map(({ change }) => change.id));
  const choices = [
    ...run.choices.filter(({ changeId }) => !changeIds.has(changeId)),
    ...windows.map(({ change }) => ({
      changeId: change.id,
      isSelected,
      plannedWindow: copyPlannedWindow(change),
    })),
  ];
  return { ...run, choices };
}

/** Returns when `run` was applied to `production`, or null if it was not or that edit was undone. */
export function getAppliedAtMs(production: Production, run: RunThrough): number | null {
  const marksByChangeId = indexMarks(run.marks);
  const isApplied = production.changes.some(
    (change) => marksByChangeId.has(change.id) && isUpdatedSinceApplied(change, run),
  );
  return isApplied ? run.appliedAtMs : null;
}
