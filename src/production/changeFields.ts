import { mapValues, pick } from 'es-toolkit/object';
import { stepSchema, type ChangeFields, type RecordType, type Step } from './schema';

export type ChangeField = Exclude<keyof ChangeFields, 'id'>;

type FieldDefinition<Value> = {
  /** What the user reads. */
  label: string;
  emptyValue: Value;
  /** True when editing the field returns an approved change to draft. */
  revertsApproval: boolean;
  /** Set when the field holds one record id, or a list of them. */
  recordType?: RecordType;
  /** Defaults to `===`. */
  isEqual?: (first: Value, second: Value) => boolean;
};

export function isSameTeam(first: readonly string[], second: readonly string[]): boolean {
  return first.length === second.length && first.every((id) => second.includes(id));
}

const STEP_FIELDS = (Object.keys(stepSchema.entries) as (keyof Step)[]).filter((field) => field !== 'id');

function isSameStepList(first: readonly Step[], second: readonly Step[]): boolean {
  return (
    first.length === second.length &&
    first.every((step, index) => STEP_FIELDS.every((field) => step[field] === second[index][field]))
  );
}

/** Every editable field of a change. The compiler rejects a field of the schema that is missing here. */
export const CHANGE_FIELDS: { [Field in ChangeField]: FieldDefinition<ChangeFields[Field]> } = {
  cueLabel: { label: 'Cue', emptyValue: '', revertsApproval: false },
  cueOrder: { label: 'Cue order', emptyValue: 1, revertsApproval: false },
  section: { label: 'Section', emptyValue: '', revertsApproval: false },
  windowStartSec: { label: 'Start', emptyValue: null, revertsApproval: true },
  windowLengthSec: { label: 'Length', emptyValue: null, revertsApproval: true },
  isBackToBack: { label: 'Back to back', emptyValue: false, revertsApproval: false },
  exitAreaId: { label: 'Exit side', emptyValue: null, revertsApproval: true, recordType: 'area' },
  entranceAreaId: { label: 'Entrance side', emptyValue: null, revertsApproval: true, recordType: 'area' },
  waitSec: { label: 'Turn', emptyValue: null, revertsApproval: true },
  performerId: { label: 'Performer', emptyValue: null, revertsApproval: true, recordType: 'performer' },
  fromLookId: { label: 'From look', emptyValue: null, revertsApproval: true, recordType: 'look' },
  toLookId: { label: 'To look', emptyValue: null, revertsApproval: true, recordType: 'look' },
  stationId: { label: 'Station', emptyValue: null, revertsApproval: true, recordType: 'station' },
  dresserIds: {
    label: 'Dressers',
    emptyValue: [],
    revertsApproval: true,
    recordType: 'dresser',
    isEqual: isSameTeam,
  },
  teamSize: { label: 'Team size', emptyValue: 0, revertsApproval: false },
  isSelfChange: { label: 'Dresses self', emptyValue: false, revertsApproval: true },
  isUnrehearsed: { label: 'Not rehearsed', emptyValue: false, revertsApproval: false },
  notes: { label: 'Notes', emptyValue: '', revertsApproval: false },
  steps: { label: 'Steps', emptyValue: [], revertsApproval: true, isEqual: isSameStepList },
};

export const CHANGE_FIELD_NAMES = Object.keys(CHANGE_FIELDS) as ChangeField[];

export const EMPTY_CHANGE_FIELDS = mapValues(CHANGE_FIELDS, ({ emptyValue }) => emptyValue) as Omit<
  ChangeFields,
  'id'
>;

function isFieldEqual<Field extends ChangeField>(
  field: Field,
  first: ChangeFields,
  second: ChangeFields,
): boolean {
  return (
    first[field] === second[field] || (CHANGE_FIELDS[field].isEqual?.(first[field], second[field]) ?? false)
  );
}

/** Lists the fields in which two versions of a change differ. */
export function diffChange(previous: ChangeFields, next: ChangeFields): ChangeField[] {
  if (previous === next) return [];
  return CHANGE_FIELD_NAMES.filter((field) => !isFieldEqual(field, previous, next));
}

export function isApprovalReverted(changedFields: readonly ChangeField[]): boolean {
  return changedFields.some((field) => CHANGE_FIELDS[field].revertsApproval);
}

/** Copies the editable fields of `source`, which may have other properties. */
export function pickChangeFields(source: ChangeFields): ChangeFields {
  return { id: source.id, ...pick(source, CHANGE_FIELD_NAMES) };
}
