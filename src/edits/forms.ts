import { omit } from 'es-toolkit/object';
import * as v from 'valibot';
import { CLOCK_FORMAT_MESSAGE, formatOptionalClock, parseClock } from '../format/showClock';
import { pickChangeFields } from '../production/changeFields';
import { fieldSchemas } from '../production/fieldSchemas';
import { hasDistinctLooks, SAME_LOOK_MESSAGE } from '../production/looks';
import { changeFieldsSchema, stepSchema, type ChangeFields, type Step } from '../production/schema';

const trimmedText = v.pipe(v.string(), v.trim());
/** Text that is not a whole number becomes NaN, which the next schema rejects with its own message. */
const integerText = v.pipe(
  trimmedText,
  v.transform((text) => (/^\d+$/.test(text) ? Number(text) : NaN)),
);
const clockText = v.pipe(
  v.string(),
  v.transform((text) => parseClock(text) ?? NaN),
  v.number(CLOCK_FORMAT_MESSAGE),
);

export const timeTextSchemas = {
  windowStartSec: v.pipe(clockText, fieldSchemas.windowStartSec),
  windowLengthSec: v.pipe(clockText, fieldSchemas.windowLengthSec),
  durationSec: v.pipe(integerText, fieldSchemas.stepDurationSec),
};

/** Returns the seconds typed in a time field, or null while `text` is not valid for it. */
export function parseTimeField(field: keyof typeof timeTextSchemas, text: string): number | null {
  const result = v.safeParse(timeTextSchemas[field], text);
  return result.success ? result.output : null;
}

export const productionFormSchema = v.object({
  title: v.pipe(trimmedText, fieldSchemas.title),
  venue: v.pipe(trimmedText, fieldSchemas.venue),
});

type StepFormValues = Omit<Step, 'durationSec'> & { durationSec: string };
type NumericField = 'cueOrder' | 'windowStartSec' | 'windowLengthSec';
export type ChangeFormValues = Omit<ChangeFields, NumericField | 'steps'> &
  Record<NumericField, string> & { steps: StepFormValues[]; isUntimed: boolean };

/** With `isUntimed`, an empty time parses to null. Without it, an empty time is an error. */
function defineChangeForm(isUntimed: boolean): v.GenericSchema<ChangeFormValues, ChangeFields> {
  const emptyTime = v.pipe(
    v.string(),
    v.transform(() => null),
  );
  const defineTime = (field: keyof typeof timeTextSchemas): v.GenericSchema<string, number | null> =>
    v.lazy((text) => (isUntimed && String(text).trim() === '' ? emptyTime : timeTextSchemas[field]));
  return v.pipe(
    v.object({
      ...changeFieldsSchema.entries,
      isUntimed: v.boolean(),
      cueLabel: v.pipe(trimmedText, fieldSchemas.cueLabel),
      cueOrder: v.pipe(integerText, fieldSchemas.cueOrder),
      windowStartSec: defineTime('windowStartSec'),
      windowLengthSec: defineTime('windowLengthSec'),
      notes: v.pipe(trimmedText, fieldSchemas.notes),
      steps: v.array(
        v.object({
          ...stepSchema.entries,
          description: v.pipe(trimmedText, fieldSchemas.stepDescription),
          durationSec: defineTime('durationSec'),
        }),
      ),
    }),
    v.forward(
      v.partialCheck([['fromLookId'], ['toLookId']], (looks) => hasDistinctLooks(looks), SAME_LOOK_MESSAGE),
      ['toLookId'],
    ),
    v.transform((values) => omit(values, ['isUntimed'])),
  ) as v.GenericSchema<ChangeFormValues, ChangeFields>;
}

const changeFormSchemas = { timed: defineChangeForm(false), untimed: defineChangeForm(true) };

export function getChangeFormSchema({
  isUntimed,
}: ChangeFormValues): v.GenericSchema<ChangeFormValues, ChangeFields> {
  return isUntimed ? changeFormSchemas.untimed : changeFormSchemas.timed;
}

export function toStepFormValues(step: Step): StepFormValues {
  return { ...step, durationSec: String(step.durationSec ?? '') };
}

export function toChangeFormValues(fields: ChangeFields): ChangeFormValues {
  const times = [
    fields.windowStartSec,
    fields.windowLengthSec,
    ...fields.steps.map((step) => step.durationSec),
  ];
  return {
    ...pickChangeFields(fields),
    isUntimed: times.includes(null),
    cueOrder: String(fields.cueOrder),
    windowStartSec: formatOptionalClock(fields.windowStartSec, ''),
    windowLengthSec: formatOptionalClock(fields.windowLengthSec, ''),
    steps: fields.steps.map(toStepFormValues),
  };
}
