import { formatClock, formatOptionalClock } from '../../format/showClock';
import { pickChangeFields } from '../../production/changeFields';
import type { ChangeFields, Production, QuickChange, Step } from '../../production/schema';
import { canTakeTurn } from '../../production/steps';
import { getStaffingProblem } from '../../schedule/staffing';
import { computeTiming, type Timing } from '../../schedule/timing';
import { getPerformerWalks } from '../../schedule/walks';
import { parseTimeField } from '../forms';
import type { ChangeFormFields, StepFormFields } from './formSchema';

export type OfferedField = 'cueOrder' | 'section' | 'fromLookId';
export type LookPair = Pick<ChangeFields, 'fromLookId' | 'toLookId'>;
export type TeamSnapshot = Pick<ChangeFields, 'dresserIds' | 'teamSize'> & {
  ownerIdsByStepId: Partial<Record<string, string | null>>;
};

/** The fields, and state that is never stored. Most of it lets a second tap restore what the first one cleared. */
export type ChangeFormValues = ChangeFormFields & {
  /** The "Not timed yet" switch. */
  isUntimed: boolean;
  /** The fields of a new change that follow its time, because the user has not set them. */
  offeredFields: OfferedField[];
  /** The window that "Not timed yet" emptied. */
  clearedWindow: Pick<ChangeFormFields, 'windowStartSec' | 'windowLengthSec'> | null;
  looksByPerformerId: Partial<Record<string, LookPair>>;
  /** The team before the user began to edit it. */
  previousTeam: TeamSnapshot | null;
};

export type FormEdit = (values: ChangeFormValues, production: Production) => ChangeFormValues;

export function toStepFormFields(step: Step): StepFormFields {
  return { ...step, durationSec: String(step.durationSec ?? '') };
}

export function hasEmptyTime({ windowStartSec, windowLengthSec, steps }: ChangeFormFields): boolean {
  const texts = [windowStartSec, windowLengthSec, ...steps.map((step) => step.durationSec)];
  return texts.some((text) => text.trim() === '');
}

export function toFormValues(change: ChangeFields): ChangeFormValues {
  const fields: ChangeFormFields = {
    ...pickChangeFields(change),
    cueOrder: String(change.cueOrder),
    windowStartSec: formatOptionalClock(change.windowStartSec, ''),
    windowLengthSec: formatOptionalClock(change.windowLengthSec, ''),
    waitSec: change.waitSec === null ? null : formatClock(change.waitSec),
    steps: change.steps.map(toStepFormFields),
  };
  return {
    ...fields,
    isUntimed: hasEmptyTime(fields),
    offeredFields: [],
    clearedWindow: null,
    looksByPerformerId: {},
    previousTeam: null,
  };
}

/** Reads a form that may be invalid, for live figures. An unreadable time is null. The result must not be stored. */
export function toPreviewChange(fields: ChangeFormFields): QuickChange {
  const steps = fields.steps.map((step) => ({
    ...step,
    description: step.description.trim(),
    durationSec: parseTimeField('durationSec', step.durationSec),
  }));
  const parsed = pickChangeFields({
    ...fields,
    cueOrder: Number(fields.cueOrder),
    windowStartSec: parseTimeField('windowStartSec', fields.windowStartSec),
    windowLengthSec: parseTimeField('windowLengthSec', fields.windowLengthSec),
    waitSec:
      fields.waitSec !== null && canTakeTurn({ steps }) ? parseTimeField('waitSec', fields.waitSec) : null,
    steps,
  });
  return { ...parsed, attempts: [], status: 'draft', updatedAt: '' };
}

/** Unlike `getTiming`, this does not count a change that has never had a team as understaffed. */
export function computePreviewTiming(production: Production, change: QuickChange): Timing {
  const isUnderstaffed = change.teamSize > 0 && getStaffingProblem(change) !== null;
  return computeTiming({ ...change, ...getPerformerWalks(production, change), isUnderstaffed });
}
