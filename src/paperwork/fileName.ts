import { format } from 'date-fns/format';
import { countUtf8Bytes } from '../format/text';

const MAX_NAME_LENGTH = 80;
const MAX_FILE_NAME_BYTES = 240;
const LONGEST_EXTENSION = '.json';

type FileExtension = 'pdf' | 'csv' | 'json' | 'xlsx';

function trimEdges(name: string): string {
  return name.replace(/^[.\s]+|[.\s]+$/g, '');
}

function sanitizeName(name: string): string {
  const allowed = name
    // Control characters include the bidirectional overrides, which can disguise an extension.
    .replace(/[/\\:*?"<>|\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069]/g, '')
    // Android's URI parser throws on square brackets.
    .replace(/\[/g, '(')
    .replace(/\]/g, ')');
  return trimEdges(allowed);
}

/** Truncates by code point to at most `maxLength` characters and `maxBytes` UTF-8 bytes. */
function truncateName(name: string, maxLength: number, maxBytes: number): string {
  const characters = Array.from(name).slice(0, maxLength);
  while (countUtf8Bytes(characters.join('')) > maxBytes) characters.pop();
  return trimEdges(characters.join(''));
}

/** Returns "<title> <label> <local date>", truncating `title` so that the date fits. */
export function buildDefaultName(title: string, label: string, date: Date): string {
  const suffix = ` ${label} ${format(date, 'yyyy-MM-dd')}`;
  const maxBytes = MAX_FILE_NAME_BYTES - suffix.length - LONGEST_EXTENSION.length;
  return (truncateName(sanitizeName(title), MAX_NAME_LENGTH - suffix.length, maxBytes) + suffix).trim();
}

/** Turns `typedName` into a safe file name. A blank one falls back to `productionTitle`. */
export function buildFileName(typedName: string, productionTitle: string, extension: FileExtension): string {
  const suffix = `.${extension}`;
  const extensionPattern = new RegExp(`(\\${suffix})+$`, 'i');
  const buildBaseName = (name: string): string =>
    truncateName(
      sanitizeName(name).replace(extensionPattern, ''),
      MAX_NAME_LENGTH,
      MAX_FILE_NAME_BYTES - suffix.length,
    );
  return (
    (buildBaseName(typedName.trim().replace(extensionPattern, '')) ||
      buildBaseName(productionTitle) ||
      'Run Sheet') + suffix
  );
}
