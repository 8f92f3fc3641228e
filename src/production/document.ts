import * as v from 'valibot';
import { validateProduction } from './integrity';
import { SCHEMA_VERSION, type Production } from './schema';
import { catchValidationError } from './validationError';

type DocumentResult =
  | { ok: true; production: Production }
  | { ok: false; reason: 'newerVersion' }
  | { ok: false; reason: 'damaged'; detail?: string };

const versionSchema = v.object({ schemaVersion: v.pipe(v.number(), v.integer()) });

/** Returns undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Parses a stored production or a backup file. Both have the same format. */
export function parseDocument(text: string): DocumentResult {
  const json = parseJson(text);
  if (!v.is(versionSchema, json)) return { ok: false, reason: 'damaged' };
  if (json.schemaVersion > SCHEMA_VERSION) return { ok: false, reason: 'newerVersion' };
  const result = catchValidationError(() => validateProduction(json));
  return result.ok
    ? { ok: true, production: result.value }
    : { ok: false, reason: 'damaged', detail: result.message };
}

/** The timestamps come first because `getDocumentFingerprint` reads them from the prefix. */
export function serializeDocument({
  schemaVersion,
  updatedAt,
  lastBackupAt,
  ...content
}: Production): string {
  return JSON.stringify({ schemaVersion, updatedAt, lastBackupAt, ...content });
}

const FINGERPRINT_PREFIX_LENGTH = 100;

/** Identifies a revision of a serialized document without parsing it. */
export function getDocumentFingerprint(text: string): string {
  return `${text.length}:${text.slice(0, FINGERPRINT_PREFIX_LENGTH).replace(/\D/g, '')}`;
}
