import * as v from 'valibot';
import type { NamedRecords } from '../../../edits/namedRecords';
import { joinParts, normalizeName, truncateText } from '../../../format/text';
import { fieldSchemas } from '../../../production/fieldSchemas';
import { MAX_LENGTH } from '../../../production/limits';
import { isDitto, parseFlag } from '../cellText';
import type { Row } from '../columns/columns';
import { findHeadingUnit } from '../columns/headingText';
import type { ImportLog } from '../importLog';
import { isEmptyRow, type Table } from '../table';
import { extractTime } from '../times/annotatedTime';
import { RecordRowReader } from './recordRowReader';
import type { RecordSheetLayout, RecordSheetType } from './recordSheetLayout';

type RecordList<Type extends RecordSheetType> = NonNullable<NamedRecords[Type]>;

/** Returns a function that joins the texts of all rows so far that have one key: a look can have a row per piece. */
function createTextJoiner(
  column: string,
  separator: string,
  maxLength: number,
): (reader: RecordRowReader, key: string) => string | undefined {
  const textsByKey = new Map<string, string>();
  return (reader, key) => {
    const text = reader.readText(column, maxLength);
    if (text === undefined) return undefined;
    const joinedText = joinParts([textsByKey.get(key), text], separator);
    if (joinedText.length > maxLength)
      reader.reportProblem(column, `With the rows above, this is shortened to ${maxLength} characters.`);
    textsByKey.set(key, truncateText(joinedText, maxLength));
    return textsByKey.get(key);
  };
}

const RECORD_READERS: { [Type in RecordSheetType]: (readers: RecordRowReader[]) => RecordList<Type> } = {
  performers: (readers) => {
    const joinRoles = createTextJoiner('role', ', ', MAX_LENGTH.role);
    return readers.flatMap((reader) => {
      const name = reader.readName('name', 'performer');
      return name ? { name, role: joinRoles(reader, normalizeName(name)) } : [];
    });
  },
  looks: (readers) => {
    const joinPieces = createTextJoiner('pieces', '\n', MAX_LENGTH.garmentNotes);
    return readers.flatMap((reader) => {
      const performer = reader.readName('performer', 'performer');
      const name = reader.readName('name', 'look');
      if (!performer || !name) return [];
      return {
        performer,
        name,
        garmentNotes: joinPieces(reader, [performer, name].map(normalizeName).join('\n')),
      };
    });
  },
  areas: (readers) =>
    readers.flatMap((reader) => reader.readName('name', 'area') ?? []).map((name) => ({ name })),
  stations: (readers) =>
    readers.flatMap((reader) => {
      const name = reader.readName('name', 'station');
      if (!name) return [];
      return {
        name,
        area: reader.readOptionalName('area', 'area'),
        capacity: reader.readValue(
          'capacity',
          (text) => Number.parseFloat(text || '1'),
          fieldSchemas.capacity,
        ),
        locationNote: reader.readText('locationNote', MAX_LENGTH.locationNote),
      };
    }),
  dressers: (readers) =>
    readers.flatMap((reader) => {
      const name = reader.readName('name', 'dresser');
      return name ? { name, isOut: reader.readValue('isOut', parseFlag, v.boolean('Use yes or no')) } : [];
    }),
  walks: (readers) =>
    readers.flatMap((reader) => {
      const from = reader.readName('from', 'area');
      const to = reader.readName('to', 'area');
      const unit = findHeadingUnit(reader.getHeading('duration')) ?? 1;
      const parse = (text: string): number | null | undefined =>
        text === '' ? null : extractTime(text, unit)?.maxSec;
      const durationSec = reader.readValue('duration', parse, v.nullable(fieldSchemas.walkSec));
      return from && to && durationSec !== undefined ? { areas: [from, to], durationSec } : [];
    }),
};

/** Lists the rows below the header. Ditto marks, and a performer or look that is written once, are filled in. */
function listRecordRows(
  table: Table,
  { type, headerRowIndex, columnIndexes }: RecordSheetLayout,
  isExported: boolean,
): Row[] {
  const inheritedIndexes = type === 'looks' ? [columnIndexes.performer, columnIndexes.name] : [];
  const rows: Row[] = [];
  table.rows.forEach((texts, rowIndex) => {
    if (rowIndex <= headerRowIndex || isEmptyRow(texts)) return;
    const cells = texts.map((text, index) => {
      const isInherited = text === '' ? inheritedIndexes.includes(index) : !isExported && isDitto(text);
      return isInherited ? (rows.at(-1)?.cells[index] ?? text) : text;
    });
    rows.push({ number: rowIndex + 1, cells });
  });
  return rows;
}

export function readRecordSheet(
  table: Table,
  layout: RecordSheetLayout,
  isExported: boolean,
  log: ImportLog,
): NamedRecords {
  const { type, columnIndexes } = layout;
  const headings = table.rows[layout.headerRowIndex];
  headings.forEach((heading, index) => {
    if (heading !== '' && !Object.values(columnIndexes).includes(index))
      log.reportProblem({ heading, message: 'This column is left out.' });
  });
  const context = { headings, columnIndexes, isExported, log };
  return {
    [type]: RECORD_READERS[type](
      listRecordRows(table, layout, isExported).map((row) => new RecordRowReader(row, context)),
    ),
  };
}
