import * as fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { restoreProduction } from '../../src/edits/productions';
import { formatClock, parseClock } from '../../src/format/showClock';
import { parseDocument } from '../../src/production/document';
import { serializeDocument } from '../../src/production/serialization';
import { getValidationMessage } from '../../src/production/validationError';
import { applyImport } from '../../src/spreadsheet/import/applyImport';
import { readSpreadsheetFile } from '../../src/spreadsheet/import/importFile';
import { guessInterpretation } from '../../src/spreadsheet/import/interpretation';
import { parseTimeText } from '../../src/spreadsheet/import/timeText';
import { readBackupFile } from '../../src/store/backupFile';
import { specialText } from '../support/arbitraries';
import { buildProduction, context } from '../support/builders';
import { getSamplePath } from '../support/samples';

async function readSpreadsheet(bytes) {
  return applyImport(
    buildProduction([]),
    guessInterpretation(await readSpreadsheetFile(bytes)).proposal,
    context,
  );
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
const workbookBytes = readFileSync(getSamplePath('excel-times.xlsx'));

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
  const headings = [
    'Cue',
    'Order',
    'Start',
    'Length',
    'Entrance',
    'Actor',
    'From',
    'To',
    'Costume',
    'Where',
    'Crew',
    'Step',
    'Step no',
    'Seconds',
    'Notes',
    'Other',
  ];
  const cell = fc.oneof(
    fc.constant(''),
    timeText,
    specialText,
    specialText.map((text) => text.repeat(12)),
  );
  const rows = fc.array(fc.array(cell, { maxLength: headings.length, size: 'max' }), { maxLength: 8 });
  const formatRow = (cells) => cells.map((text) => `"${text.replaceAll('"', '""')}"`).join(',');
  const table = fc.tuple(fc.shuffledSubarray(headings, { minLength: 2 }), rows);
  return checkReader(
    readSpreadsheet,
    table.map(([header, body]) => Buffer.from([header, ...body].map(formatRow).join('\n'))),
  );
});

test('random bytes as a spreadsheet', () => checkReader(readSpreadsheet, fc.uint8Array()));

test('a mutated CSV file', () =>
  checkReader(readSpreadsheet, defineMutation(readFileSync(getSamplePath('steps-below.csv')))));

test('a mutated XLSX archive', () => checkReader(readSpreadsheet, defineMutation(workbookBytes)));

test('an XLSX archive with mutated sheet XML', () => {
  const parts = unzipSync(workbookBytes);
  const path = 'xl/worksheets/sheet2.xml';
  return checkReader(
    readSpreadsheet,
    defineMutation(parts[path]).map((sheet) => zipSync({ ...parts, [path]: sheet })),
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
