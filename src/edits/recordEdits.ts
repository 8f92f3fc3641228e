import { isEqual } from 'es-toolkit/predicate';
import * as v from 'valibot';
import { formatCount } from '../format/text';
import { listPerformerLooks } from '../production/looks';
import {
  findRecord,
  findRecordByName,
  getRecords,
  listChangesUsing,
  RECORD_NOUNS,
} from '../production/records';
import { mapReferences } from '../production/references';
import {
  recordSchemas,
  type NamedRecord,
  type Production,
  type RecordOfType,
  type RecordType,
} from '../production/schema';
import { ValidationError } from '../production/validationError';
import { patchChanges } from './changes';
import type { EditContext } from './edit';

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
    station: { id, name, locationNote: '', areaId: null, capacity: 1 },
    dresser: { id, name, isOut: false },
    area: { id, name },
  };
  return records[type];
}

/** Lists the records among which the name of `record` is unique. */
export function listSiblings(production: Production, type: RecordType, record: NamedRecord): NamedRecord[] {
  return 'performerId' in record
    ? listPerformerLooks(production, record.performerId)
    : getRecords(production, type);
}

export function findDuplicateNameError(
  production: Production,
  type: RecordType,
  record: NamedRecord,
): string | null {
  const duplicate = findRecordByName(listSiblings(production, type, record), record.name);
  return duplicate && duplicate.id !== record.id
    ? `There is already a ${RECORD_NOUNS[type]} named ${duplicate.name}`
    : null;
}

export function describeUsage(changeCount: number): string {
  return `Used by ${formatCount(changeCount, 'change')}`;
}

function unlinkRecord(
  production: Production,
  type: RecordType,
  id: string,
  context: EditContext,
): Production {
  const removedIds = new Set([id, ...listPerformerLooks(production, id).map((look) => look.id)]);
  const patches = listChangesUsing(production, type, id).map((change) =>
    mapReferences(change, (referencedId) => (removedIds.has(referencedId) ? null : referencedId)),
  );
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

/** Creates or replaces a record. A look that moves to another performer, or a dresser who is out, leaves its changes. */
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
  const unlinked =
    isLookReassigned(production, record) || ('isOut' in record && record.isOut)
      ? unlinkRecord(production, type, record.id, context)
      : production;
  return setRecords(
    unlinked,
    type,
    records.map((other) => (other === previous ? record : other)),
  );
}

/** Deletes a record and removes it from its changes. A performer takes their looks along, and an area its walks. */
export function deleteRecord(
  production: Production,
  type: RecordType,
  id: string,
  context: EditContext,
): Production {
  const remaining = getRecords(production, type).filter((record) => record.id !== id);
  const next = setRecords(unlinkRecord(production, type, id, context), type, remaining);
  if (type === 'performer') return { ...next, looks: next.looks.filter((look) => look.performerId !== id) };
  if (type !== 'area') return next;
  return {
    ...next,
    stations: next.stations.map((station) =>
      station.areaId === id ? { ...station, areaId: null } : station,
    ),
    walks: next.walks.filter((walk) => !walk.areaIds.includes(id)),
  };
}

export function findNameError(type: RecordType, name: string): string | null {
  return v.safeParse(recordSchemas[type].entries.name, name).issues?.[0].message ?? null;
}
