import { splitParts } from '../format/text';
import { resolveNames, type ChangeNames } from '../production/changeNames';
import { findRecord } from '../production/records';
import type { Production, QuickChange, Step } from '../production/schema';
import { describeMissingTimes } from '../schedule/changeIssues';
import { describeChangeConflicts } from '../schedule/conflictText';
import { getTiming } from '../schedule/schedule';
import type { Timing } from '../schedule/timing';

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

export function numberSteps(steps: readonly Step[], { stepSpans }: Timing): NumberedStep[] {
  return steps.map((step, index) => ({
    ...step,
    number: index + 1,
    cumulativeSec: stepSpans[index].isEndKnown ? stepSpans[index].endSec : null,
  }));
}

export function buildSheetEntry(production: Production, change: QuickChange): SheetEntry {
  const garmentNotes = findRecord(production, 'look', change.toLookId)?.garmentNotes ?? '';
  const timing = getTiming(production, change);
  return {
    ...resolveNames(production, change),
    change,
    timing,
    steps: numberSteps(change.steps, timing),
    stationLocation: findRecord(production, 'station', change.stationId)?.locationNote ?? '',
    alerts: [...describeChangeConflicts(production, change), ...describeMissingTimes(production, change)],
    presets: splitParts(garmentNotes, '\n'),
  };
}

export function describeStation({ station, stationLocation }: SheetEntry): string {
  if (station === '') return 'No station';
  return stationLocation ? `${station} (${stationLocation})` : station;
}
