import * as v from 'valibot';
import { buildDefaultName, buildFileName } from '../paperwork/fileName';
import { parseJson, readDocument } from '../production/document';
import { assertImportSize, decodeUtf8 } from '../production/fileInput';
import type { Production } from '../production/schema';
import { serializeDocument } from '../production/serialization';
import { ValidationError } from '../production/validationError';
import type { TextFile } from '../services';
import { parseWorkspaceFields, pickBackupFields, type ParsedWorkspace, type Workspace } from './workspace';

const FAILURE_MESSAGES = {
  damaged: 'This file is damaged or is not a Quick Change backup.',
  newerVersion: 'This backup was made by a newer version of the app. Update the app to open it.',
};
const SIGNATURE_BYTE_COUNT = 64;

/** A backup file is a document with one more key, which format 1 did not have. */
const backupSchema = v.looseObject({ workspace: v.optional(v.looseObject({}), {}) });

export type Backup = ParsedWorkspace & { production: Production };

export function serializeBackup(production: Production, workspace: Workspace): string {
  const documentEntries = serializeDocument(production).slice('{'.length, -'}'.length);
  return `{${documentEntries},"workspace":${JSON.stringify(pickBackupFields(workspace))}}`;
}

/** Returns a file named "<title> <label> <date>.json". */
export function createJsonFile(title: string, label: string, date: Date, text: string): TextFile {
  const fileName = buildFileName(buildDefaultName(title, label, date), title, 'json');
  return { fileName, mimeType: 'application/json', text };
}

/** True if `bytes` start as a JSON object. Mail and chat apps do not keep a file's name or type. */
export function isBackupFile(bytes: Uint8Array): boolean {
  return /^\s*\{\s*"/.test(new TextDecoder().decode(bytes.subarray(0, SIGNATURE_BYTE_COUNT)));
}

/** Throws ValidationError unless the document is valid. A damaged workspace field loses only itself. */
export function readBackup(bytes: Uint8Array): Backup {
  assertImportSize(bytes.length);
  const json = v.safeParse(backupSchema, parseJson(decodeUtf8(bytes, FAILURE_MESSAGES.damaged)));
  if (!json.success) throw new ValidationError(FAILURE_MESSAGES.damaged);
  const { workspace: workspaceJson, ...documentJson } = json.output;
  const result = readDocument(documentJson);
  if (!result.ok) throw new ValidationError(FAILURE_MESSAGES[result.reason]);
  const { workspace, damagedFields } = parseWorkspaceFields(workspaceJson);
  return { production: result.production, workspace: pickBackupFields(workspace), damagedFields };
}

/** Reads only the production of a backup. Throws as `readBackup` does. */
export function readBackupFile(bytes: Uint8Array): Production {
  return readBackup(bytes).production;
}
