import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import {
  CHANGE_FIELD_NAMES,
  CHANGE_FIELDS,
  diffChange,
  type ChangeField,
} from '../../production/changeFields';
import { findRecord, RECORD_TYPES } from '../../production/records';
import { mapReferences } from '../../production/references';
import type { ChangeFields } from '../../production/schema';
import { mapStepOwners } from '../../production/steps';
import type { ChangeFormFields } from './formSchema';
import {
  hasEmptyTime,
  toFormValues,
  toPreviewChange,
  type ChangeFormValues,
  type FormEdit,
} from './formValues';

/** Fields that are valid only together, so they are all taken from the same version. */
const LINKED_FIELDS: ChangeField[][] = [
  ['performerId', 'fromLookId', 'toLookId'],
  ['dresserIds', 'teamSize', 'isSelfChange'],
];

export function listEditedFields(base: ChangeFormFields, values: ChangeFormFields): ChangeField[] {
  return CHANGE_FIELD_NAMES.filter((field) => !isEqual(base[field], values[field]));
}

/** Merges the stored version `next` into the form. Fields that the user has edited since `previous` are kept. */
export function rebaseValues(
  values: ChangeFormValues,
  previous: ChangeFields,
  next: ChangeFields,
): ChangeFormValues {
  if (diffChange(previous, next).length === 0) return values;
  const nextValues = toFormValues(next);
  const keptFields = listEditedFields(toFormValues(previous), values).flatMap(
    (field) => LINKED_FIELDS.find((fields) => fields.includes(field)) ?? field,
  );
  const merged = { ...nextValues, ...pick(values, keptFields) };
  return { ...merged, isUntimed: (values.isUntimed || nextValues.isUntimed) && hasEmptyTime(merged) };
}

/** Removes the records that an edit outside the form has deleted, marked out or given to another performer. */
export const dropStaleReferences: FormEdit = (values, production) => {
  const keepUsableId = (id: string): string | null => {
    const [record] = RECORD_TYPES.flatMap((type) => findRecord(production, type, id) ?? []);
    if (!record || ('isOut' in record && record.isOut)) return null;
    return 'performerId' in record && record.performerId !== values.performerId ? null : id;
  };
  const change = toPreviewChange(values);
  const usable = mapReferences(change, keepUsableId);
  return {
    ...values,
    ...pick(
      toFormValues(usable),
      CHANGE_FIELD_NAMES.filter((field) => CHANGE_FIELDS[field].recordType),
    ),
    steps: mapStepOwners(values.steps, (id) => (usable.dresserIds.includes(id) ? id : null)),
  };
};
