import { lruMemoize } from 'reselect';
import { formatClock } from '../format/showClock';
import { formatCount, joinParts } from '../format/text';
import { getOwnerName, resolveNames, type ChangeNames } from '../production/changeNames';
import { MAX_TEAM_SIZE } from '../production/limits';
import { memoizeByIdentity } from '../production/memoize';
import { findRecord } from '../production/records';
import { SELF_OWNER_ID, type Production, type QuickChange, type Step } from '../production/schema';
import { describeMissingTimes, listChangeMarks, type ChangeMark } from '../schedule/changeIssues';
import { describeChangeConflicts } from '../schedule/conflictText';
import { listPieces } from '../schedule/costumes';
import { getBooking, getTiming } from '../schedule/schedule';
import type { Timing } from '../schedule/timing';
import { describeTurn } from '../schedule/turns';

/** `cumulativeSec` is null from the first untimed step onward. */
type NumberedStep = Step & { number: number; cumulativeSec: number | null };

/** `ownerName` is empty for a step that names nobody. */
export type SheetStep = NumberedStep & { ownerName: string };

/** One change with its references resolved, as every sheet shows it. */
export type SheetEntry = ChangeNames & {
  change: QuickChange;
  timing: Timing;
  steps: SheetStep[];
  stationLocation: string;
  /** Who goes first, the wait, and when the steps start. Empty if nobody waits. */
  turnText: string;
  marks: ChangeMark[];
  /** These two hold sentences. */
  conflicts: string[];
  missingTimes: string[];
  /** The pieces of the to-look. */
  pieces: string[];
};

const DRAFT_MARK: ChangeMark = { text: 'Not approved', severity: 'warning' };

/** A station and a full team. Only a team stored by format 1 can have more conflicts. */
const MAX_CONFLICT_SENTENCE_COUNT = MAX_TEAM_SIZE + 1;

export function numberSteps(steps: readonly Step[], { stepSpans }: Timing): NumberedStep[] {
  return steps.map((step, index) => ({
    ...step,
    number: index + 1,
    cumulativeSec: stepSpans[index].isEndKnown ? stepSpans[index].endSec : null,
  }));
}

function listConflictSentences(production: Production, change: QuickChange): string[] {
  const sentences = describeChangeConflicts(production, change);
  const omittedCount = sentences.length - MAX_CONFLICT_SENTENCE_COUNT;
  if (omittedCount <= 0) return sentences;
  return [
    ...sentences.slice(0, MAX_CONFLICT_SENTENCE_COUNT),
    `And ${formatCount(omittedCount, 'more conflict')}`,
  ];
}

function buildSheetEntry(production: Production, change: QuickChange): SheetEntry {
  const names = resolveNames(production, change);
  const timing = getTiming(production, change);
  const turn = change.waitSec && timing.walkInSec !== null ? getBooking(production, change) : null;
  const marks = listChangeMarks(production, change);
  return {
    ...names,
    change,
    timing,
    steps: numberSteps(change.steps, timing).map((step) => ({
      ...step,
      ownerName:
        (step.ownerId === SELF_OWNER_ID && names.performer) || getOwnerName(production, step.ownerId),
    })),
    stationLocation: findRecord(production, 'station', change.stationId)?.locationNote ?? '',
    turnText: joinParts(
      [describeTurn(production, change), turn && `until ${formatClock(turn.startSec)}`],
      ', ',
    ),
    marks: change.status === 'draft' ? [DRAFT_MARK, ...marks] : marks,
    conflicts: listConflictSentences(production, change),
    missingTimes: describeMissingTimes(production, change),
    pieces: listPieces(findRecord(production, 'look', change.toLookId)),
  };
}

const getEntryCache = lruMemoize((production: Production) =>
  memoizeByIdentity((change: QuickChange) => buildSheetEntry(production, change)),
);

/** Entries are built on demand and cached, so a list costs only the rows that it shows, once. */
export function getSheetEntry(production: Production, change: QuickChange): SheetEntry {
  return getEntryCache(production)(change);
}
