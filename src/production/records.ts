import { lruMemoize, weakMapMemoize } from 'reselect';
import { joinParts, normalizeName } from '../format/text';
import type { NamedRecord, Production, QuickChange, RecordOfType, RecordType } from './schema';

export const RECORD_TYPES: readonly RecordType[] = ['performer', 'look', 'station', 'dresser'];

export function getRecords<Type extends RecordType>(
  production: Production,
  type: Type,
): RecordOfType<Type>[] {
  return production[`${type}s`];
}

const indexRecordsById = weakMapMemoize(
  (records: readonly NamedRecord[]) => new Map(records.map((record) => [record.id, record])),
);

export function findRecord<Type extends RecordType>(
  production: Production,
  type: Type,
  id: string | null,
): RecordOfType<Type> | undefined {
  return id === null ? undefined : indexRecordsById(getRecords(production, type)).get(id);
}

export function findRecordByName<Item extends NamedRecord>(
  records: readonly Item[],
  name: string,
): Item | undefined {
  const key = normalizeName(name);
  return records.find((record) => normalizeName(record.name) === key);
}

/** Returns an empty string when `id` is null. */
export function getRecordName(production: Production, type: RecordType, id: string | null): string {
  return findRecord(production, type, id)?.name ?? '';
}

/** Formats the fields of `record` other than its name as one line. */
export function describeRecord(production: Production, record: NamedRecord): string {
  if ('role' in record) return record.role;
  if ('locationNote' in record) return record.locationNote;
  if (!('performerId' in record)) return '';
  return joinParts([
    getRecordName(production, 'performer', record.performerId),
    ...record.garmentNotes.split('\n'),
  ]);
}

/**
 * Memoizes a value derived from all changes. The cache is bounded, where a weak one would retain a
 * result for every undo snapshot. Three entries cover the previous, current and previewed state.
 */
export function memoizeByChanges<Value>(
  derive: (changes: readonly QuickChange[]) => Value,
): (production: { changes: readonly QuickChange[] }) => Value {
  const getCachedValue = lruMemoize(derive, { maxSize: 3 });
  return (production) => getCachedValue(production.changes);
}

export const indexChangesById = memoizeByChanges(
  (changes) => new Map(changes.map((change) => [change.id, change])),
);

export function findChange(
  production: Production,
  changeId: string | null | undefined,
): QuickChange | undefined {
  return changeId ? indexChangesById(production).get(changeId) : undefined;
}

export type ChangeNames = {
  performer: string;
  fromLook: string;
  toLook: string;
  station: string;
  dressers: string[];
};

export function resolveNames(production: Production, change: QuickChange): ChangeNames {
  return {
    performer: getRecordName(production, 'performer', change.performerId),
    fromLook: getRecordName(production, 'look', change.fromLookId),
    toLook: getRecordName(production, 'look', change.toLookId),
    station: getRecordName(production, 'station', change.stationId),
    dressers: change.dresserIds.map((id) => getRecordName(production, 'dresser', id)),
  };
}
