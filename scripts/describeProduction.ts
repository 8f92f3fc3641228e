import { sortBy } from 'es-toolkit/array';
import { getRecordName, resolveNames } from '../src/production/records';
import type { Production } from '../src/production/schema';
import { getConflicts, listPairs } from '../src/schedule/conflicts';
import { getTiming } from '../src/schedule/timing';

/** Describes the changes and conflicts of `production` with names in place of ids. */
export function describeProduction(production: Production): { changes: object[]; conflicts: object[] } {
  const changes = production.changes.map((change) => ({
    cueOrder: change.cueOrder,
    cueLabel: change.cueLabel,
    windowStartSec: change.windowStartSec,
    windowLengthSec: change.windowLengthSec,
    ...Object.fromEntries(
      Object.entries(resolveNames(production, change)).map(([field, name]) => [field, name || null]),
    ),
    notes: change.notes,
    steps: change.steps.map(({ description, durationSec }) => ({ description, durationSec })),
    totalSec: getTiming(change).totalSec,
    bufferSec: getTiming(change).bufferSec,
  }));
  const conflicts = listPairs(getConflicts(production).groups).map((pair) => ({
    a: pair.changeA.cueOrder,
    b: pair.changeB.cueOrder,
    resourceType: pair.resourceType,
    resource: getRecordName(production, pair.resourceType, pair.resourceId),
    overlapSec: pair.overlapSec,
  }));
  return {
    changes,
    conflicts: sortBy(conflicts, ['a', 'b', (conflict) => conflict.resourceType === 'dresser', 'resource']),
  };
}
