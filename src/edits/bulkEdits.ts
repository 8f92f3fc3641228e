import { findChange } from '../production/records';
import type { QuickChange } from '../production/schema';
import { createStep, WHOLE_CHANGE_DESCRIPTION } from '../production/steps';
import { patchChanges, type ChangePatch } from './changes';
import type { Edit, EditContext } from './edit';
import { replaceTeam } from './teams';

/** The description of the one step of a change whose parts have not been planned. */

/** Returns the fields to set on one of the selected changes. */
export type BulkPatch = (change: QuickChange, context: EditContext) => Omit<ChangePatch, 'id'>;

export function createBulkEdit(changeIds: readonly string[], getPatch: BulkPatch): Edit {
  return (production, context) => {
    const changes = changeIds.flatMap((id) => findChange(production, id) ?? []);
    const patches = changes.map((change) => ({ ...getPatch(change, context), id: change.id }));
    return patchChanges(production, patches, context);
  };
}

/** Sets the team and its planned size. The new dressers inherit the steps of those they replace. */
export function createTeamPatch(dresserIds: string[]): BulkPatch {
  return (change) => ({
    ...replaceTeam(change, dresserIds),
    teamSize: dresserIds.length,
    isSelfChange: false,
  });
}

export const getSelfChangePatch: BulkPatch = () => ({ dresserIds: [], isSelfChange: true });

/** One time cannot be shared among several steps without inventing figures, so such a change keeps its own. */
export function hasSeveralSteps(change: QuickChange): boolean {
  return change.steps.length > 1;
}

/** Gives a change with no steps one step, and times the step of a change with one. */
export function createTimeNeededPatch(durationSec: number): BulkPatch {
  return (change, { createId }) => {
    if (hasSeveralSteps(change)) return {};
    const step =
      change.steps.at(0) ?? createStep({ description: WHOLE_CHANGE_DESCRIPTION, durationSec }, createId);
    return { steps: [{ ...step, durationSec }] };
  };
}
