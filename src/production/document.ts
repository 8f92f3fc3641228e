import * as v from 'valibot';
import { validateProduction } from './integrity';
import { migrateDocument } from './migrations/migrate';
import { SCHEMA_VERSION, type Production } from './schema';
import { ValidationError } from './validationError';

export type DocumentResult =
  { ok: true; production: Production } | { ok: false; reason: 'newerVersion' | 'damaged' };

const versionSchema = v.object({ schemaVersion: v.pipe(v.number(), v.integer(), v.minValue(1)) });

/** Returns undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Migrates and validates the JSON of a stored production or of a backup file. */
export function readDocument(json: unknown): DocumentResult {
  if (!v.is(versionSchema, json)) return { ok: false, reason: 'damaged' };
  if (json.schemaVersion > SCHEMA_VERSION) return { ok: false, reason: 'newerVersion' };
  try {
    return { ok: true, production: validateProduction(migrateDocument(json, json.schemaVersion)) };
  } catch (error) {
    if (error instanceof ValidationError || v.isValiError(error)) return { ok: false, reason: 'damaged' };
    throw error;
  }
}

export function parseDocument(text: string): DocumentResult {
  return readDocument(parseJson(text));
}
