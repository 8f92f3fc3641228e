import type { Production, QuickChange } from '../../production/schema';
import { getResourceIds, type ResourceType } from '../../schedule/schedule';
import { getStaffingProblem } from '../../schedule/staffing';
import type { SheetScope } from '../sheetScope';
import { assignCarries, type AssignedCarry } from './carryAssignment';

type UnassignedWork = { changes: QuickChange[]; carries: AssignedCarry[] };

/** Finds what needs a resource of `type` and has none. Any dresser may pick up work that has no dresser. */
export function findUnassignedWork(
  production: Production,
  scope: SheetScope,
  type: ResourceType,
): UnassignedWork {
  if (type !== 'dresser')
    return {
      changes: scope.changes.filter((change) => getResourceIds(change, type).length === 0),
      carries: [],
    };
  const candidates = new Set(scope.filter?.type === 'performer' ? scope.changes : production.changes);
  return {
    changes: [...candidates].filter((change) => getStaffingProblem(change) === 'noDresser'),
    carries: assignCarries(production).filter(({ trip, use }) => !trip && candidates.has(use)),
  };
}
