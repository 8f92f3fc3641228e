import { isSameTeam } from '../../production/changeFields';
import { replaceTeam } from '../teams';
import { toPreviewChange, type ChangeFormValues, type FormEdit, type TeamSnapshot } from './formValues';

function takeTeamSnapshot({ dresserIds, teamSize, steps }: ChangeFormValues): TeamSnapshot {
  const ownerIdsByStepId = Object.fromEntries(steps.map((step) => [step.id, step.ownerId]));
  return { dresserIds, teamSize, ownerIdsByStepId };
}

/**
 * Sets the team and its planned size. Dressers are ticked one at a time, so the team is compared with
 * `previousTeam`: a replacement inherits steps in either order of taps, and the same team loses nothing.
 */
export function setTeam(dresserIds: string[]): FormEdit {
  return (values) => {
    const previousTeam = values.previousTeam ?? takeTeamSnapshot(values);
    const previous = toPreviewChange({
      ...values,
      dresserIds: previousTeam.dresserIds,
      steps: values.steps.map((step) => ({
        ...step,
        ownerId: previousTeam.ownerIdsByStepId[step.id] ?? step.ownerId,
      })),
    });
    const { steps } = replaceTeam(previous, dresserIds);
    const isRestored = isSameTeam(dresserIds, previousTeam.dresserIds);
    return {
      ...values,
      previousTeam,
      dresserIds: isRestored ? previousTeam.dresserIds : dresserIds,
      teamSize: isRestored || dresserIds.length === 0 ? previousTeam.teamSize : dresserIds.length,
      isSelfChange: false,
      steps: values.steps.map((step, index) => ({ ...step, ownerId: steps[index].ownerId })),
    };
  };
}

/** Turning it on empties the team, and turning it off brings that team back. */
export function setSelfChange(isSelfChange: boolean): FormEdit {
  return (values, production) => {
    if (!isSelfChange) return setTeam(values.previousTeam?.dresserIds ?? [])(values, production);
    return { ...setTeam([])({ ...values, previousTeam: null }, production), isSelfChange, teamSize: 0 };
  };
}

/** Makes the present team the planned one, so that the change is no longer short-handed. */
export const acceptSmallerTeam: FormEdit = (values) => ({
  ...values,
  teamSize: values.dresserIds.length,
  previousTeam: null,
});
