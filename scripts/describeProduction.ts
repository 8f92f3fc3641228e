import { sortBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import { getOwnerName, resolveNames } from '../src/production/changeNames';
import { getRecordName } from '../src/production/records';
import type { Production, QuickChange } from '../src/production/schema';
import { getConflicts, listPairs } from '../src/schedule/conflicts';
import { listCarries } from '../src/schedule/costumes';
import { getTiming } from '../src/schedule/schedule';

function describeChange(production: Production, change: QuickChange): object {
  const names = resolveNames(production, change);
  const { totalSec, bufferSec } = getTiming(production, change);
  return {
    cueOrder: change.cueOrder,
    cueLabel: change.cueLabel,
    section: change.section || null,
    status: change.status,
    attemptCount: change.attempts.length,
    windowStartSec: change.windowStartSec,
    windowLengthSec: change.windowLengthSec,
    waitSec: change.waitSec,
    ...mapValues(names, (name) => name || null),
    dressers: [...names.dressers].sort(),
    teamSize: change.teamSize,
    isSelfChange: change.isSelfChange,
    isBackToBack: change.isBackToBack,
    notes: change.notes,
    steps: change.steps.map((step) => ({
      description: step.description,
      durationSec: step.durationSec,
      by: getOwnerName(production, step.ownerId) || null,
      withPrevious: step.isWithPrevious,
    })),
    totalSec,
    bufferSec,
  };
}

/** Describes the changes, conflicts and carries of `production` with names in place of ids. */
export function describeProduction(
  production: Production,
): Record<'changes' | 'conflicts' | 'carries', object[]> {
  const conflicts = listPairs(getConflicts(production).groups).map((pair) => ({
    a: pair.changeA.cueOrder,
    b: pair.changeB.cueOrder,
    resourceType: pair.resourceType,
    resource: getRecordName(production, pair.resourceType, pair.resourceId),
    overlapSec: pair.overlapSec,
  }));
  return {
    changes: production.changes.map((change) => describeChange(production, change)),
    conflicts: sortBy(conflicts, ['a', 'b', (conflict) => conflict.resourceType === 'dresser', 'resource']),
    carries: listCarries(production).map(({ lookId, removal, use }) => ({
      performer: getRecordName(production, 'performer', use.performerId),
      look: getRecordName(production, 'look', lookId),
      from: getRecordName(production, 'station', removal.stationId),
      to: getRecordName(production, 'station', use.stationId),
    })),
  };
}
