import * as fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { readImportContent } from '../../scripts/importProduction';
import { restoreProduction } from '../../src/edits/productions';
import { formatClock, parseClock } from '../../src/format/showClock';
import { parseDocument } from '../../src/production/document';
import { serializeDocument } from '../../src/production/serialization';
import { getValidationMessage } from '../../src/production/validationError';
import { parseTimeText } from '../../src/spreadsheet/import/timeText';
import { applyImportContent } from '../../src/spreadsheet/importContent';
import { readBackupFile } from '../../src/store/backupFile';
import { specialText } from '../support/arbitraries';
import { buildProduction, context } from '../support/builders';
import { getSamplePath } from '../support/samples';
import { buildWorkbook } from '../support/spreadsheets';

async function readSpreadsheet(bytes) {
  const { content } = await readImportContent(bytes);
  return applyImportContent(buildProduction([]), content, context);
}

function readBackup(bytes) {
  return restoreProduction(readBackupFile(bytes), [], context);
}

/** Asserts that `read` either returns a production that loads again or throws a ValidationError. */
function checkReader(read, bytesArbitrary) {
  return fc.assert(
    fc.asyncProperty(bytesArbitrary, async (bytes) => {
      const result = await Promise.resolve(bytes).then(read).catch(getValidationMessage);
      if (typeof result === 'string') expect(result).toMatch(/\w+ \w+.*[.?]/);
      else expect(parseDocument(serializeDocument(result))).toEqual({ ok: true, production: result });
    }),
  );
}

function defineMutation(bytes) {
  const byteArbitrary = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('",;:\n0919{}<>')));
  return fc
    .array(fc.tuple(fc.noBias(fc.nat(bytes.length - 1)), byteArbitrary), { minLength: 1, maxLength: 3 })
    .map((replacements) => {
      const mutated = Uint8Array.from(bytes);
      for (const [index, byte] of replacements) mutated[index] = byte;
      return mutated;
    });
}

const timeText = fc
  .array(
    fc.constantFrom(
      '0',
      '1',
      '45',
      '75',
      '99999',
      ':',
      '.',
      ',',
      ' ',
      "'",
      '"',
      '~',
      '-',
      's',
      'min',
      'h',
      'e',
    ),
    { maxLength: 6 },
  )
  .map((parts) => parts.join(''));
const wardrobeText = fc.constantFrom(
  'Act 2',
  'INTERVAL',
  'Actor: Orla',
  'Total',
  '"',
  'Self',
  'Pim (wig, hat)',
  'Orla & Tavi',
  'Zoe',
  'Zoë.',
  'Wig (8s), Gown - 40s',
  'OFF: Maid\nON: Queen',
  '7:42 PM',
  '19:42',
  '0:45:00',
  '2.00',
  '10:00-10:45',
  '#N/A',
  'SL',
  'yes',
  '2.1',
);
const cellText = fc.oneof(
  fc.constant(''),
  timeText,
  wardrobeText,
  specialText,
  specialText.map((text) => text.repeat(12)),
);

function defineTable(headings) {
  const rows = fc.array(fc.array(cellText, { maxLength: headings.length, size: 'max' }), { maxLength: 8 });
  return fc
    .tuple(fc.shuffledSubarray(headings, { minLength: 2 }), rows)
    .map(([header, body]) => [header, ...body]);
}

const changeTable = defineTable(
  'Cue,Order,Cue order,Act,Start,Length,Entrance,Time,Time needed,Actor,From,To,Costume,Where,Exit side,Crew,Team size,Wait,Step,Step no,Seconds,By,With previous,Notes,Other'.split(
    ',',
  ),
);

test('any time text gives whole non-negative seconds or null', () => {
  fc.assert(
    fc.property(fc.oneof(timeText, fc.string()), fc.constantFrom(1, 60, null), (text, unit) => {
      for (const seconds of [parseTimeText(text, unit), parseClock(text)])
        expect(seconds === null || (Number.isInteger(seconds) && seconds >= 0)).toBe(true);
    }),
    { numRuns: 3000 },
  );
});

test('a formatted time parses to the same seconds', () => {
  fc.assert(
    fc.property(fc.nat(35_999), (seconds) => {
      expect([parseClock(formatClock(seconds)), parseTimeText(formatClock(seconds), null)]).toEqual([
        seconds,
        seconds,
      ]);
    }),
  );
});

test('random cells under known headings', () => {
  const formatRow = (cells) => cells.map((text) => `"${text.replaceAll('"', '""')}"`).join(',');
  return checkReader(
    readSpreadsheet,
    changeTable.map((rows) => Buffer.from(rows.map(formatRow).join('\n'))),
  );
});

test.each(['\t', '|'])('random cells pasted unquoted between %j', (delimiter) =>
  checkReader(
    readSpreadsheet,
    changeTable.map((rows) => Buffer.from(rows.map((cells) => cells.join(delimiter)).join('\n'))),
  ),
);

test('a workbook of random acts and lists of records', () => {
  const defineSheet = (table) => fc.record({ rows: table });
  const sheets = fc.record({
    'Act 1': defineSheet(changeTable),
    'Act 2': defineSheet(changeTable),
    Stations: defineSheet(defineTable(['Station', 'Side', 'Holds', 'Location note'])),
    Walks: defineSheet(defineTable(['From', 'To', 'Seconds'])),
    Looks: defineSheet(defineTable(['Actor', 'Look', 'Pieces'])),
    Performers: defineSheet(defineTable(['Actor', 'Role'])),
    Dressers: defineSheet(defineTable(['Dresser', 'Out'])),
  });
  return checkReader(async (sheetsByName) => readSpreadsheet(await buildWorkbook(sheetsByName)), sheets);
});

test('random bytes as a spreadsheet', () => checkReader(readSpreadsheet, fc.uint8Array()));

test.each([
  'steps-below.csv',
  'excel-times.xlsx',
  'reported/excel-97.xls',
  'reported/open-document.ods',
  'reported/utf-16.txt',
  'reported/markdown-table.txt',
  'charts/marks-by-scene.csv',
  'charts/running-order.csv',
])('a mutated %s', (fileName) =>
  checkReader(readSpreadsheet, defineMutation(readFileSync(getSamplePath(fileName)))),
);

test.each([
  ['excel-times.xlsx', 'xl/worksheets/sheet2.xml'],
  ['reported/two-header-rows.xlsx', 'xl/worksheets/sheet1.xml'],
  ['reported/struck-words.xlsx', 'xl/worksheets/sheet1.xml'],
  ['reported/open-document.ods', 'content.xml'],
])('%s with a mutated %s', (fileName, path) => {
  const parts = unzipSync(readFileSync(getSamplePath(fileName)));
  return checkReader(
    readSpreadsheet,
    defineMutation(parts[path]).map((part) => zipSync({ ...parts, [path]: part })),
  );
});

test('random JSON as a backup', () =>
  checkReader(
    readBackup,
    fc.json().map((text) => Buffer.from(text)),
  ));

test('a mutated backup', () =>
  checkReader(readBackup, defineMutation(readFileSync('test/fixtures/schema-1/backup.json'))));

test('a backup with one value replaced', () => {
  const backup = JSON.parse(readFileSync('test/fixtures/schema-1/backup.json', 'utf8'));
  return checkReader(
    readBackup,
    fc.tuple(fc.noBias(fc.nat(130)), fc.jsonValue()).map(([replacedIndex, replacement]) => {
      let index = 0;
      return Buffer.from(
        JSON.stringify(backup, (_, value) => (index++ === replacedIndex ? replacement : value)),
      );
    }),
  );
});
