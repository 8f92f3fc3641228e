import { SCHEMA_VERSION } from '../schema';
import { migrateToVersion2 } from './toVersion2';

/** `MIGRATIONS[n]` turns a document of version n - 1 into one of version n. */
const MIGRATIONS: Record<number, (json: unknown) => object> = { 2: migrateToVersion2 };

/** Brings `json` from `fromVersion` to SCHEMA_VERSION. Throws ValiError if it is not of that version. */
export function migrateDocument(json: unknown, fromVersion: number): unknown {
  let migrated = json;
  for (let version = fromVersion + 1; version <= SCHEMA_VERSION; version += 1)
    migrated = MIGRATIONS[version](migrated);
  return migrated;
}
