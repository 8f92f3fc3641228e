import { normalizeName } from '../format/text';
import { memoizeByIdentity, memoizeByLists } from './memoize';
import { listReferencedIds } from './references';
import type { Dresser, NamedRecord, Production, QuickChange, RecordOfType, RecordType } from './schema';

export const RECORD_TYPES: readonly RecordType[] = ['performer', 'look', 'station', 'dresser', 'area'];
export const RECORD_LISTS = ['performers', 'looks', 'stations', 'dressers', 'areas'] as const;
export type RecordLists<Type extends RecordType = RecordType> = Pick<Production, `${Type}s`>;

/** What the user reads. */
export const RECORD_NOUNS: Record<RecordType, string> = {
  performer: 'performer',
  look: 'look',
  station: 'station',
  dresser: 'dresser',
  area: 'side',
};

export function getRecords<Type extends RecordType>(
  production: RecordLists<Type>,
  type: Type,
): RecordOfType<Type>[] {
  return production[`${type}s`];
}

const indexRecordsById = memoizeByIdentity(
  (records: readonly NamedRecord[]) => new Map(records.map((record) => [record.id, record])),
);

export function findRecord<Type extends RecordType>(
  production: RecordLists<Type>,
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
export function getRecordName<Type extends RecordType>(
  production: RecordLists<Type>,
  type: Type,
  id: string | null,
): string {
  return findRecord(production, type, id)?.name ?? '';
}

export const indexChangesById = memoizeByLists(['changes'], ({ changes }) => {
  const changesById = new Map<string, QuickChange>();
  for (const change of changes) changesById.set(change.id, change);
  return changesById;
});

export function findChange(
  production: Production,
  changeId: string | null | undefined,
): QuickChange | undefined {
  return changeId ? indexChangesById(production).get(changeId) : undefined;
}

export function listPresentDressers(production: Production): Dresser[] {
  return production.dressers.filter((dresser) => !dresser.isOut);
}

export function listAbsentDresserNames(production: Production): string[] {
  return production.dressers.filter((dresser) => dresser.isOut).map((dresser) => dresser.name);
}

export function listChangesUsing(production: Production, type: RecordType, id: string): QuickChange[] {
  return production.changes.filter((change) => listReferencedIds(change, type).includes(id));
}

/** Returns the key that is unique among records of one type. Looks are unique per performer. */
export function getUniqueNameKey(record: NamedRecord): string {
  return `${'performerId' in record ? record.performerId : ''}:${normalizeName(record.name)}`;
}
