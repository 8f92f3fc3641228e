import * as v from 'valibot';
import { formatCount } from '../format/text';
import type { Production } from '../production/schema';
import { getConflicts } from './conflicts';
import { getSchedule } from './schedule';
import { getWarnings } from './warnings';

export const readinessSchema = v.object({
  approvedCount: v.number(),
  conflictCount: v.number(),
  overrunCount: v.number(),
  understaffedCount: v.number(),
  warningCount: v.number(),
  uncheckedCount: v.number(),
  unrehearsedCount: v.number(),
});

/** The counts that say how far a production is from being ready to perform. */
export type Readiness = v.InferOutput<typeof readinessSchema>;
export type ReadinessMark = { text: string; severity: 'danger' | 'warning' | 'success' };

export function measureReadiness(production: Production): Readiness {
  const { overruns, understaffed, unchecked } = getSchedule(production);
  return {
    approvedCount: production.changes.filter((change) => change.status === 'approved').length,
    conflictCount: getConflicts(production).pairCount,
    overrunCount: overruns.length,
    understaffedCount: understaffed.length,
    warningCount: getWarnings(production).length,
    uncheckedCount: unchecked.length,
    unrehearsedCount: production.changes.filter((change) => change.isUnrehearsed).length,
  };
}

type ProblemDefinition = { key: keyof Readiness; severity: 'danger' | 'warning'; nouns: [string, string] };

const PROBLEMS: ProblemDefinition[] = [
  { key: 'conflictCount', severity: 'danger', nouns: ['conflict', 'conflicts'] },
  { key: 'overrunCount', severity: 'danger', nouns: ['overrun', 'overruns'] },
  { key: 'understaffedCount', severity: 'danger', nouns: ['needs a dresser', 'need a dresser'] },
  { key: 'warningCount', severity: 'warning', nouns: ['warning', 'warnings'] },
  { key: 'uncheckedCount', severity: 'warning', nouns: ['not fully checked', 'not fully checked'] },
  { key: 'unrehearsedCount', severity: 'warning', nouns: ['not rehearsed', 'not rehearsed'] },
];

/** Lists the problems that remain. "Ready" requires that there are none, and that every change is approved. */
export function listReadinessMarks(readiness: Readiness, changeCount: number): ReadinessMark[] {
  const marks = PROBLEMS.filter(({ key }) => readiness[key] > 0).map(({ key, severity, nouns }) => ({
    text: formatCount(readiness[key], ...nouns),
    severity,
  }));
  const isReady = marks.length === 0 && changeCount > 0 && readiness.approvedCount === changeCount;
  return isReady ? [{ text: 'Ready', severity: 'success' }] : marks;
}
