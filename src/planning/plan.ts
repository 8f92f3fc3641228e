import { intersection, union } from 'es-toolkit/array';
import { patchChanges, type ChangePatch } from '../edits/changes';
import type { EditContext } from '../edits/edit';
import { saveRecord } from '../edits/recordEdits';
import { replaceTeam } from '../edits/teams';
import { isSameTeam } from '../production/changeFields';
import type { Production } from '../production/schema';
import { improvePlan } from './search/annealing';
import { buildModel } from './search/buildModel';
import { constructPlan } from './search/construction';
import { isContested, type Model, type Task } from './search/model';
import { tidyPlan } from './search/tidying';

export type PlanOptions = {
  /** Dressers to plan without, besides those who are already marked out. */
  absentIds?: string[];
  /** Sets turns only, and leaves in conflict what turns cannot clear. */
  keepsTeams?: boolean;
};

export type Plan = {
  /** The new turns and teams, in cue order. */
  patches: ChangePatch[];
  absentIds: string[];
  /** True when every change costs what it would with no competition, so that no plan can be cheaper. */
  isProvenBest: boolean;
};

function createPatch(
  model: Model,
  { booking: { change }, placement }: Task,
  waitSec: number | null,
): ChangePatch | null {
  const plannedIds = model.keepsTeams
    ? change.dresserIds
    : placement.team.map((dresser) => model.dresserIds[dresser]);
  if (isSameTeam(plannedIds, change.dresserIds))
    return waitSec === change.waitSec ? null : { id: change.id, waitSec };
  return { ...replaceTeam(change, union(intersection(change.dresserIds, plannedIds), plannedIds)), waitSec };
}

/**
 * Looks for the cheapest turns and teams under PLAN_COSTS. It yields its progress, from 0 to 1, after
 * every few milliseconds of work, so the caller can keep the screen live or abandon it.
 */
export function* searchPlan(
  production: Production,
  { absentIds = [], keepsTeams = false }: PlanOptions = {},
): Generator<number, Plan> {
  const model = yield* buildModel(production, absentIds, keepsTeams);
  yield* constructPlan(model);
  yield* improvePlan(model);
  const isProvenBest = !model.tasks.some(isContested);
  const waitsSec = yield* tidyPlan(model);
  const patches = [...model.tasks]
    .sort((first, second) => first.booking.change.cueOrder - second.booking.change.cueOrder)
    .flatMap((task) => createPatch(model, task, waitsSec[task.index]) ?? []);
  return { patches, absentIds, isProvenBest };
}

/** Also marks the absent dressers out, which takes them off the changes that have no window. */
export function applyPlan(production: Production, plan: Plan, context: EditContext): Production {
  return production.dressers
    .filter((dresser) => plan.absentIds.includes(dresser.id))
    .reduce(
      (next, dresser) => saveRecord(next, 'dresser', { ...dresser, isOut: true }, context),
      patchChanges(production, plan.patches, context),
    );
}
