import { sumBy } from 'es-toolkit/math';
import type { ChangeFields } from '../production/schema';
import { mapStepOwners } from '../production/steps';

/**
 * Gives `change` the team `dresserIds` and keeps its planned size. Each newcomer inherits the steps of
 * one dresser who leaves, the busiest first. Steps that nobody inherits have no owner.
 */
export function replaceTeam(
  change: ChangeFields,
  dresserIds: string[],
): Pick<ChangeFields, 'id' | 'dresserIds' | 'steps'> {
  const getWorkSec = (id: string): number =>
    sumBy(change.steps, (step) => (step.ownerId === id ? (step.durationSec ?? 0) : 0));
  const newcomerIds = dresserIds.filter((id) => !change.dresserIds.includes(id));
  const leaverIds = change.dresserIds
    .filter((id) => !dresserIds.includes(id))
    .sort(
      (first, second) =>
        getWorkSec(second) - getWorkSec(first) ||
        change.dresserIds.indexOf(first) - change.dresserIds.indexOf(second),
    );
  const steps = mapStepOwners(change.steps, (id) =>
    dresserIds.includes(id) ? id : (newcomerIds[leaverIds.indexOf(id)] ?? null),
  );
  return { id: change.id, dresserIds, steps };
}
