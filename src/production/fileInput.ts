import { LIMIT_MESSAGES, MAX_IMPORT_BYTES } from './limits';
import { ValidationError } from './validationError';

export function assertImportSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES) throw new ValidationError(LIMIT_MESSAGES.importBytes);
}

export function decodeUtf8(bytes: Uint8Array, errorMessage: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ValidationError(errorMessage);
  }
}
