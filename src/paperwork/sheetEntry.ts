import { describeMissingTimes } from '../edits/approval';
import { formatClock, formatOptionalClock } from '../format/showClock';
import { splitParts } from '../format/text';
import { findRecord, resolveNames, type ChangeNames } from '../production/records';
import type { Production, QuickChange, Step } from '../production/schema';
import { describeChangeConflicts } from '../schedule/conflicts';
import { getTiming, type Timing, type TimingInput } from '../schedule/timing';

/** `cumulativeSec` is null from the first untimed step onward. */
export type NumberedStep = Step & { number: number; cumulativeSec: number | null };

/** One change with its references resolved, as every sheet shows it. */
export type SheetEntry = ChangeNames & {
  change: QuickChange;
  timing: Timing;
  steps: NumberedStep[];
  stationLocation: string;
  /** Conflicts and missing times, as sentences. */
  alerts: string[];
  /** The lines of the to-look's garment notes. */
  presets: string[];
};

export const NO_DRESSER = 'No dresser';

export function numberSteps(steps: readonly Step[]): NumberedStep[] {
  let cumulativeSec: number | null = 0;
  return steps.map(({ id, description, durationSec }, index) => {
    cumulativeSec = cumulativeSec === null || durationSec === null ? null : cumulativeSec + durationSec;
    return { id, description, durationSec, number: index + 1, cumulativeSec };
  });
}

export function buildSheetEntry(production: Production, change: QuickChange): SheetEntry {
  const garmentNotes = findRecord(production, 'look', change.toLookId)?.garmentNotes ?? '';
  return {
    ...resolveNames(production, change),
    change,
    timing: getTiming(change),
    steps: numberSteps(change.steps),
    stationLocation: findRecord(production, 'station', change.stationId)?.locationNote ?? '',
    alerts: [...describeChangeConflicts(production, change), ...describeMissingTimes(change)],
    presets: splitParts(garmentNotes, '\n'),
  };
}

export function describeStation({ station, stationLocation }: SheetEntry): string {
  if (station === '') return 'No station';
  return stationLocation ? `${station} (${stationLocation})` : station;
}

export function describeTeam(dresserNames: readonly string[]): string {
  return dresserNames.join(', ') || NO_DRESSER;
}

export function describeTotals(change: TimingInput): string {
  return `Total ${formatClock(getTiming(change).totalSec)} · Window ${formatOptionalClock(change.windowLengthSec, 'not timed')}`;
}
