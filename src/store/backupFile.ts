import { parseDocument } from '../production/document';
import { assertImportSize, decodeUtf8 } from '../production/fileInput';
import type { Production } from '../production/schema';
import { ValidationError } from '../production/validationError';

const NOT_BACKUP_MESSAGE = 'This file is damaged or is not a Quick Change backup.';

export function readBackupFile(bytes: Uint8Array): Production {
  assertImportSize(bytes.length);
  const result = parseDocument(decodeUtf8(bytes, NOT_BACKUP_MESSAGE));
  if (result.ok) return result.production;
  if (result.reason === 'newerVersion')
    throw new ValidationError(
      'This backup was made by a newer version of the app. Update the app to open it.',
    );
  throw new ValidationError(NOT_BACKUP_MESSAGE);
}
