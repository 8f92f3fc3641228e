import { isEqual } from 'es-toolkit/predicate';
import * as v from 'valibot';
import { formatCount, normalizeName } from '../format/text';
import { listPerformerLooks } from '../production/looks';
import { findRecord, findRecordByName, getRecords } from '../production/records';
import {
  recordSchemas,
  type EditContext,
  type NamedRecord,
  type Production,
  type QuickChange,
  type RecordOfType,
  type RecordType,
} from '../production/schema';
import { ValidationError } from '../production/validationError';
import { getResourceIds } from '../schedule/schedule';
import { patchChanges, type ChangePatch } from './changes';

/** Creates a record with empty optional fields. `performerId` is used by looks only. */
export function createRecord<Type extends RecordType>(
  type: Type,
  id: string,
  name: string,
  performerId = '',
): RecordOfType<Type> {
  const records: { [Key in RecordType]: RecordOfType<Key> } = {
    performer: { id, name, role: '' },
    look: { id, name, performerId, garmentNotes: '' },
    station: { id, name, locationNote: '' },
    dresser: { id, name },
  };
  return records[type];
}

/** Returns the key that is unique among records of one type. Looks are unique per performer. */
export function getUniqueNameKey(record: NamedRecord): string {
  return `${'performerId' in record ? record.performerId : ''}:${normalizeName(record.name)}`;
}

export function findDuplicateNameError(
  production: Production,
  type: RecordType,
  record: NamedRecord,
): string | null {
  const siblings =
    'performerId' in record
      ? listPerformerLooks(production, record.performerId)
      : getRecords(production, type);
  const duplicate = findRecordByName(siblings, record.name);
  return duplicate && duplicate.id !== record.id
    ? `There is already a ${type} named ${duplicate.name}`
    : null;
}

export function listChangesUsing(production: Production, type: RecordType, id: string): QuickChange[] {
  return production.changes.filter((change) =>
    type === 'look'
      ? change.fromLookId === id || change.toLookId === id
      : getResourceIds(change, type).includes(id),
  );
}

export function describeUsage(changeCount: number): string {
  return `Used by ${formatCount(changeCount, 'change')}`;
}

function createUnlinkPatch(change: QuickChange, type: RecordType, recordId: string): ChangePatch {
  const { id } = change;
  switch (type) {
    case 'performer':
      return { id, performerId: null, fromLookId: null, toLookId: null };
    case 'look':
      return change.fromLookId === recordId ? { id, fromLookId: null } : { id, toLookId: null };
    case 'station':
      return { id, stationId: null };
    case 'dresser':
      return { id, dresserIds: change.dresserIds.filter((dresserId) => dresserId !== recordId) };
  }
}

function unlinkRecord(
  production: Production,
  type: RecordType,
  id: string,
  context: EditContext,
): Production {
  const patches = listChangesUsing(production, type, id).map((change) => createUnlinkPatch(change, type, id));
  return patchChanges(production, patches, context);
}

function setRecords(production: Production, type: RecordType, records: readonly NamedRecord[]): Production {
  return { ...production, [`${type}s`]: records };
}

/** True when `record` is an existing look with a different performer. */
export function isLookReassigned(production: Production, record: NamedRecord): boolean {
  const previous = findRecord(production, 'look', record.id);
  return previous !== undefined && 'performerId' in record && previous.performerId !== record.performerId;
}

/** Creates or replaces a record. A look that moves to another performer is removed from its changes. */
export function saveRecord(
  production: Production,
  type: RecordType,
  record: NamedRecord,
  context: EditContext,
): Production {
  const previous = findRecord(production, type, record.id);
  if (isEqual(previous, record)) return production;
  const nameError = findDuplicateNameError(production, type, record);
  if (nameError) throw new ValidationError(nameError);
  const records = getRecords(production, type);
  if (!previous) return setRecords(production, type, [...records, record]);
  const unlinked = isLookReassigned(production, record)
    ? unlinkRecord(production, type, record.id, context)
    : production;
  return setRecords(
    unlinked,
    type,
    records.map((other) => (other === previous ? record : other)),
  );
}

/** Deletes a record and removes it from its changes. Deleting a performer also deletes their looks. */
export function deleteRecord(
  production: Production,
  type: RecordType,
  id: string,
  context: EditContext,
): Production {
  const remaining = getRecords(production, type).filter((record) => record.id !== id);
  const next = setRecords(unlinkRecord(production, type, id, context), type, remaining);
  return type === 'performer'
    ? { ...next, looks: next.looks.filter((look) => look.performerId !== id) }
    : next;
}

export function findNameError(type: RecordType, name: string): string | null {
  return v.safeParse(recordSchemas[type].entries.name, name).issues?.[0].message ?? null;
}
