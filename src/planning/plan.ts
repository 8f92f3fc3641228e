import { difference, intersection, union } from 'es-toolkit/array';
import { patchChanges, type ChangePatch } from '../edits/changes';
import type { EditContext } from '../edits/edit';
import { saveRecord } from '../edits/recordEdits';
import { replaceTeam } from '../edits/teams';
import { isSameTeam } from '../production/changeFields';
import type { Production, QuickChange } from '../production/schema';
import { getWindow } from '../schedule/schedule';
import { improvePlan } from './search/annealing';
import { buildModel } from './search/buildModel';
import { constructPlan } from './search/construction';
import { getWaitSec, isContested, type Model, type Task } from './search/model';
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

/** Lists the changes that lack a dresser, or lose one of `absentIds`, and have no window in which to find another. */
export function listUnplannableChanges(
  production: Production,
  absentIds: readonly string[] = [],
): QuickChange[] {
  return production.changes.filter(
    (change) => !getWindow(change) && difference(change.dresserIds, absentIds).length < change.teamSize,
  );
}

function createPatch(model: Model, task: Task): ChangePatch | null {
  const { change } = task.booking;
  const waitSec = getWaitSec(task);
  const plannedIds = model.keepsTeams
    ? change.dresserIds
    : task.placement.team.map((dresser) => model.dresserIds[dresser]);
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
  const isProvenBest =
    !keepsTeams &&
    !model.tasks.some(isContested) &&
    listUnplannableChanges(production, absentIds).length === 0;
  yield* tidyPlan(model);
  const patches = [...model.tasks]
    .sort((first, second) => first.booking.change.cueOrder - second.booking.change.cueOrder)
    .flatMap((task) => createPatch(model, task) ?? []);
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
