import { CHANGE_FIELD_NAMES, CHANGE_FIELDS } from './changeFields';
import type { ChangeFields, RecordType } from './schema';
import { mapStepOwners } from './steps';

const REFERENCE_FIELDS = CHANGE_FIELD_NAMES.flatMap((field) => {
  const { recordType } = CHANGE_FIELDS[field];
  return recordType ? [{ field, recordType }] : [];
});

type Reference = string | string[] | null;

/** Lists the ids of the records of `type` that `change` uses. */
export function listReferencedIds(change: ChangeFields, type: RecordType): string[] {
  let ids: string[] = [];
  for (const { field, recordType } of REFERENCE_FIELDS) {
    if (recordType === type) ids = ids.concat((change[field] as Reference) ?? []);
  }
  return ids;
}

/** Replaces every record id in `change`, step owners included. An id that maps to null is removed. */
export function mapReferences<Change extends ChangeFields>(
  change: Change,
  mapId: (id: string) => string | null,
): Change {
  const mapReference = (reference: Reference): Reference => {
    if (Array.isArray(reference)) return [...new Set(reference.flatMap((id) => mapId(id) ?? []))];
    return reference === null ? null : mapId(reference);
  };
  return {
    ...change,
    ...Object.fromEntries(
      REFERENCE_FIELDS.map(({ field }) => [field, mapReference(change[field] as Reference)]),
    ),
    steps: mapStepOwners(change.steps, mapId),
  };
}
