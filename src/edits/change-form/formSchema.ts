import * as v from 'valibot';
import { fieldSchemas } from '../../production/fieldSchemas';
import { hasDistinctLooks, SAME_LOOK_MESSAGE } from '../../production/looks';
import { changeFieldsSchema, stepSchema, type ChangeFields } from '../../production/schema';
import { integerText, timeTextSchemas, trimmedText } from '../forms';

const stepFormSchema = v.object({
  ...v.required(stepSchema).entries,
  description: v.pipe(trimmedText, fieldSchemas.stepDescription),
  durationSec: timeTextSchemas.durationSec,
});

/** The stored fields, with text piped into those that are typed. */
const timedFormSchema = v.object({
  ...v.required(changeFieldsSchema).entries,
  cueLabel: v.pipe(trimmedText, fieldSchemas.cueLabel),
  cueOrder: v.pipe(integerText, fieldSchemas.cueOrder),
  section: v.pipe(trimmedText, fieldSchemas.section),
  windowStartSec: timeTextSchemas.windowStartSec,
  windowLengthSec: timeTextSchemas.windowLengthSec,
  waitSec: v.nullable(timeTextSchemas.waitSec),
  notes: v.pipe(trimmedText, fieldSchemas.notes),
  steps: v.array(stepFormSchema),
});

export type StepFormFields = v.InferInput<typeof stepFormSchema>;
export type ChangeFormFields = v.InferInput<typeof timedFormSchema>;

function allowEmpty(schema: v.GenericSchema<string, number>): v.GenericSchema<string, number | null> {
  const emptyTime = v.pipe(
    v.string(),
    v.transform(() => null),
  );
  return v.lazy((text) => (String(text).trim() === '' ? emptyTime : schema));
}

const untimedFormSchema = v.object({
  ...timedFormSchema.entries,
  windowStartSec: allowEmpty(timeTextSchemas.windowStartSec),
  windowLengthSec: allowEmpty(timeTextSchemas.windowLengthSec),
  steps: v.array(
    v.object({ ...stepFormSchema.entries, durationSec: allowEmpty(timeTextSchemas.durationSec) }),
  ),
});

type ChangeFormSchema = v.GenericSchema<ChangeFormFields, ChangeFields>;

/** With `isUntimed`, an empty time parses to null. Without it, an empty time is an error. */
export function getChangeFormSchema({ isUntimed }: { isUntimed: boolean }): ChangeFormSchema {
  const fieldsSchema: ChangeFormSchema = isUntimed ? untimedFormSchema : timedFormSchema;
  return v.pipe(
    fieldsSchema,
    v.forward(
      v.partialCheck([['fromLookId'], ['toLookId']], (looks) => hasDistinctLooks(looks), SAME_LOOK_MESSAGE),
      ['toLookId'],
    ),
  );
}
