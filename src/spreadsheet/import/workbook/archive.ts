import { sortBy } from 'es-toolkit/array';
import type { Unzipped } from 'fflate';
import { ValidationError } from '../../../production/validationError';
import { loadZipModule } from '../../lazyModules';
import { MAX_CELL_COUNT, MAX_FILLED_ROW_COUNT, MAX_ROW_COUNT } from '../table';
import { markStruckText } from './odsFormatting';

const MAX_WORKSHEET_BYTES = 40_000_000;
/** The limit for all other parts together. hucre parses those into a tree, which takes more memory. */
const MAX_SHARED_BYTES = 15_000_000;
const WORKSHEET_PATH_PATTERN = /worksheets[\\/][^\\/]+\.xml$/i;
const UNUSED_PATH_PATTERN = /pivot|drawing|charts[\\/]|calcChain|externalLink/i;
/** Replaces a worksheet that is too large to parse. Its one cell exceeds the row limit. */
const OVERSIZED_WORKSHEET = `<worksheet><sheetData><row><c r="A${MAX_ROW_COUNT + 1}"><v>1</v></c></row></sheetData></worksheet>`;

/** `odsContent` is the `content.xml` of an ODS file, and null for XLSX. */
type Archive = { bytes: Uint8Array; odsContent: string | null };

/** Unpacks the XML parts. fflate never outputs more than the size that an entry declares. */
function unpackParts(bytes: Uint8Array): Unzipped {
  const { strToU8, unzipSync } = loadZipModule();
  const oversizedParts: Unzipped = {};
  let worksheetByteCount = 0;
  let sharedByteCount = 0;
  const parts = unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      if (!/(\.xml|\.rels|^mimetype)$/i.test(name) || UNUSED_PATH_PATTERN.test(name)) return false;
      const byteCount = Math.max(size, originalSize);
      if (!WORKSHEET_PATH_PATTERN.test(name)) {
        sharedByteCount += byteCount;
      } else if (worksheetByteCount + byteCount <= MAX_WORKSHEET_BYTES) {
        worksheetByteCount += byteCount;
      } else {
        oversizedParts[name] = strToU8(OVERSIZED_WORKSHEET);
        return false;
      }
      if (sharedByteCount > MAX_SHARED_BYTES) {
        throw new ValidationError(
          'This workbook unpacks to more than 15 MB of text, which is too large. Save the one sheet as CSV UTF-8.',
        );
      }
      return originalSize > 0;
    },
  });
  return { ...parts, ...oversizedParts };
}

/** Removes empty cells, which cost memory, and wraps plain text before a rich-text run, which hucre drops. */
function normalizeXlsxPart(xml: string): string {
  return xml
    .replace(/<c r="\w+"[^<>]*(?:\/>|><\/c>)/g, '')
    .replace(/<row r="\d+"[^<>]*(?:\/>|><\/row>)/g, '')
    .replace(/<(si|is)>\s*(<t(?: [^<>]*)?>[^<]*<\/t>)\s*(?=<r>)/g, '<$1><r>$2</r>');
}

/** Removes trailing empty cells, which hucre expands, and unwraps grouped rows, which it skips. */
function normalizeOdsPart(xml: string): string {
  return markStruckText(xml)
    .replace(/(?:<table:table-cell(?: [^<>]*)?\/>)+(<\/table:table-row>)?/g, (cells, rowEnd?: string) =>
      rowEnd && !cells.includes('office:value-type') ? rowEnd : cells,
    )
    .replace(/<\/?table:table-(?:header-rows|row-group|rows)\b[^<>]*>/g, '');
}

function countElements(xml: string, name: string): number {
  const endTagPattern = new RegExp(`</(?:\\w+:)?${name}>`, 'g');
  let count = 0;
  while (endTagPattern.test(xml)) count += 1;
  return count;
}

/** Repacks a zipped workbook so that hucre reads all of its text, at a cost that follows the filled cells. */
export function normalizeArchive(bytes: Uint8Array): Archive {
  const { strFromU8, strToU8, zipSync } = loadZipModule();
  const parts = unpackParts(bytes);
  const normalizePart = 'content.xml' in parts ? normalizeOdsPart : normalizeXlsxPart;
  const normalizedParts: Unzipped = {};
  let odsContent: string | null = null;
  let totalCellCount = 0;
  // Smallest first, so that a large sheet does not use up the limit of the others.
  for (const [path, part] of sortBy(Object.entries(parts), [([, { length }]) => length])) {
    const xml = normalizePart(strFromU8(part));
    const cellCount = WORKSHEET_PATH_PATTERN.test(path) ? countElements(xml, 'c') : 0;
    const isOversized =
      totalCellCount + cellCount > MAX_CELL_COUNT ||
      (cellCount > MAX_FILLED_ROW_COUNT && countElements(xml, 'row') > MAX_FILLED_ROW_COUNT);
    if (!isOversized) totalCellCount += cellCount;
    // Some Windows tools write part names with backslashes.
    normalizedParts[path.replaceAll('\\', '/')] = strToU8(isOversized ? OVERSIZED_WORKSHEET : xml);
    if (path === 'content.xml') odsContent = xml;
  }
  return { bytes: zipSync(normalizedParts, { level: 0 }), odsContent };
}
