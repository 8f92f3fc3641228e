import { formatCount, formatList } from '../format/text';
import type { Production } from '../production/schema';
import { findNewProblems } from './problemDiff';

/** Counts what the edit from `previous` to `next` gains: "1 overrun and 2 conflicts". Empty if nothing. */
export function summarizeNewProblems(previous: Production, next: Production): string {
  const { overruns, pairCount, understaffed, warnings } = findNewProblems(previous, next);
  const counts = [
    overruns.length > 0 && formatCount(overruns.length, 'overrun'),
    pairCount > 0 && formatCount(pairCount, 'conflict'),
    understaffed.length > 0 && formatCount(understaffed.length, 'short team'),
    warnings.length > 0 && formatCount(warnings.length, 'warning'),
  ];
  return formatList(counts.filter(Boolean));
}
