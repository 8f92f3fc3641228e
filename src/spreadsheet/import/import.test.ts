import { strFromU8, unzipSync, zipSync } from 'fflate';
import { writeXlsx } from 'hucre';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { describeProduction } from '../../../scripts/describeProduction';
import { importProduction } from '../../../scripts/importProduction';
import { buildProduction, context } from '../../../test/support/builders';
import { getSamplePath, importSample, readExpected } from '../../../test/support/samples';
import { buildBoard } from '../../schedule/conflictBoard';
import { applyImport, findLikelyDuplicates } from './applyImport';
import { readSpreadsheetText } from './importFile';
import { guessInterpretation } from './interpretation';
import { createSampleProduction } from './sampleProduction';

async function importContent(content) {
  const { production, problems } = await importProduction(Buffer.from(content), 'Imported');
  return { ...describeProduction(production), problems };
}

describe('samples', () => {
  test.each(['farce.csv', 'musical.csv'])('%s has the expected buffers and conflicts', async (fileName) => {
    const { changes, conflicts } = describeProduction(await importSample(fileName));
    expect(changes.map((change) => change.bufferSec)).toEqual(readExpected(fileName).bufferSec);
    expect(conflicts).toEqual(readExpected(fileName).conflicts);
  });

  test.each(['no-clock.csv', 'steps-below.csv', 'excel-times.xlsx'])(
    '%s has the expected values',
    async (fileName) => {
      const { changes } = describeProduction(await importSample(fileName));
      expect(changes.map((change) => ({ ...change, dressers: [...change.dressers].sort() }))).toMatchObject(
        readExpected(fileName),
      );
    },
  );

  test('the sample show has one conflict, one overrun and nothing else to fix', () => {
    expect(
      Object.values(buildBoard(createSampleProduction(context))).map((section) => section.count),
    ).toEqual([1, 1, 0, 0]);
  });
});

describe.each(['farce.csv', 'steps-below.csv'])('%s reads the same', (fileName) => {
  const [header, ...rows] = Papa.parse(readFileSync(getSamplePath(fileName), 'utf8').trim()).data;
  test.each([
    ['with tabs', [header, ...rows], { delimiter: '\t' }],
    ['with semicolons', [header, ...rows], { delimiter: ';' }],
    ['with LF', [header, ...rows], { newline: '\n' }],
    ['with CR', [header, ...rows], { newline: '\r' }],
    ['with upper-case headings', [header.map((cell) => cell.toUpperCase()), ...rows], {}],
    ['with title rows', [['Plot, version 3; final'], [], header, ...rows], { delimiter: '\t' }],
    ['with empty rows', [header, ...rows.flatMap((row) => [row, row.map(() => '')])], {}],
    ['with headings and a repeated header', [header, ['ACT ONE'], rows[0], header, ...rows.slice(1)], {}],
    ['with an empty first column', [header, ...rows].map((row) => ['', ...row]), {}],
    ['with padded cells', [header, ...rows].map((row) => row.map((cell) => ` ${cell} `)), {}],
  ])('%s', async (_, table, options) => {
    expect(await importContent(Papa.unparse(table, options))).toEqual({
      ...describeProduction(await importSample(fileName)),
      problems: [],
    });
  });
});

test.each([
  ['exit with entrance', 'Cue,Exit,Entrance\nA1,10:00,10:45', [{ windowStartSec: 600, windowLengthSec: 45 }]],
  ['From and To as times', 'Cue,From,To\nA1,10:00,10:45', [{ windowStartSec: 600, windowLengthSec: 45 }]],
  ['a row of units', 'Cue,Length\n-,(min)\nA1,2', [{ windowLengthSec: 120 }]],
  ['hours and minutes in the heading', 'Cue,Start (h:mm)\nA1,1:15', [{ windowStartSec: 4500 }]],
  [
    'full-width text',
    'Cue,Start,Dresser\nA1,１０：００,Kim/Ｋｉｍ',
    [{ windowStartSec: 600, dressers: ['Kim'] }],
  ],
  [
    'longer headings',
    'Cue,Actor,No. of dressers,Dresser notes,Assigned dressers\nA1,Ada,1,Quiet,Kim',
    [{ dressers: ['Kim'], notes: 'Quiet\nNo. of dressers: 1' }],
  ],
  ['a row of totals', 'Cue,Length\nA1,45\nTotal,45', [{ cueLabel: 'A1' }]],
  ['looks under Change', 'Actor,Change\nAda,Maid to Queen', [{ fromLook: 'Maid', toLook: 'Queen' }]],
  ['a unit in the heading', 'Cue,Length (min)\nA1,1.5', [{ windowLengthSec: 90 }]],
  ['Time beside a start column', 'Cue,Start,Time\nA1,10:00,0:45', [{ windowLengthSec: 45 }]],
  [
    'several dresser columns',
    'Cue,Dresser 1,Dresser 2\nA1,Kim and Sam,kim + Zoë',
    [{ dressers: ['Kim', 'Sam', 'Zoë'] }],
  ],
  [
    'an ensemble on one cue',
    'Cue,Actor,Step\nA1,Ada,Hat\nA1,Ada,Coat\nA1,Bo,Hat',
    [{ performer: 'Ada', steps: [{}, {}] }, { performer: 'Bo' }],
  ],
  [
    'steps in one cell',
    'Cue,Steps\nA1,Hat (8s); Coat (red)',
    [
      {
        steps: [
          { description: 'Hat', durationSec: 8 },
          { description: 'Coat (red)', durationSec: null },
        ],
      },
    ],
  ],
  [
    'step times in the length column',
    'Cue,Length,Action\nA1,45,\n,8,Hat',
    [{ windowLengthSec: 45, totalSec: 8 }],
  ],
  ['unmapped columns', 'Cue,Notes,Wig\nA1,Quiet,Red', [{ notes: 'Quiet\nWig: Red' }]],
  ['rows out of cue order', 'Order,Cue\n5,B1\n2,A1', [{ cueOrder: 2, cueLabel: 'A1' }, { cueOrder: 5 }]],
])('reads %s', async (_, text, expected) => {
  expect((await importContent(text)).changes).toMatchObject(expected);
});

test.each([
  ['Start', '45', { windowStartSec: null }],
  ['Start', '10:00:00', { windowStartSec: null }],
  ['Length', '0', { windowLengthSec: null }],
  ['Length', '2 pages', { windowLengthSec: null }],
  ['Entrance', '10:45', { windowLengthSec: null }],
  ['Dresser', 'TBC', { dressers: [] }],
  ['Station', 'x'.repeat(41), { station: null }],
  ['Into', 'Queen', { toLook: null }],
])('the rejected %s value %p is reported and kept in the notes', async (heading, text, expected) => {
  expect(await importContent(`Cue,${heading}\nA1,${text}`)).toMatchObject({
    changes: [{ ...expected, notes: `${heading}: ${text}` }],
    problems: [expect.stringContaining(`Row 2, ${heading}: “${text}”`)],
  });
});

test('a blank cue is named after its row', async () => {
  expect((await importContent('Cue,Actor\n\n,Ada')).changes[0].cueLabel).toBe('Row 3');
});

test('a workbook keeps padded cue numbers and fills merged cells', async () => {
  const sheet = {
    name: 'Plot',
    rows: [
      ['Cue', 'Actor'],
      [112.1, 'Ada'],
      [113, null],
    ],
    cells: new Map([['1,0', { value: 112.1, style: { numFmt: '0.00' } }]]),
    merges: [{ startRow: 1, endRow: 2, startCol: 1, endCol: 1 }],
  };
  expect((await importContent(await writeXlsx({ sheets: [sheet] }))).changes).toMatchObject([
    { cueLabel: '112.10' },
    { performer: 'Ada' },
  ]);
});

test('a workbook ignores formatted empty rows beyond the row limit', async () => {
  const parts = unzipSync(readFileSync(getSamplePath('excel-times.xlsx')));
  const path = 'xl/worksheets/sheet2.xml';
  const sheet = strFromU8(parts[path]).replace(
    '</sheetData>',
    '<row r="200000"><c r="B200000" s="1"/></row></sheetData>',
  );
  expect((await importContent(zipSync({ ...parts, [path]: Buffer.from(sheet) }))).changes).toHaveLength(3);
});

const buildLongSheet = (changeCount) =>
  `Cue,Actor\n${Array.from({ length: changeCount }, (_, index) => `${index},Ada`).join('\n')}`;

test.each([
  ['1,000 changes', buildLongSheet(1000), 1000],
  ['exactly 5 MB', buildLongSheet(1).padEnd(5_000_000), 1],
])('accepts %s', async (_, content, changeCount) => {
  expect((await importContent(content)).changes).toHaveLength(changeCount);
});

test.each([
  ['an empty file', '', 'every cell is empty'],
  ['no header', 'a,b\nc,d', 'No header row was found'],
  ['an ambiguous Time column', 'Cue,Time\nA1,1:30', 'when each change starts, or how long it lasts'],
  ['Time beside an Exit column of places', 'Cue,Exit,Time\nA1,SL,1:30', 'when each change starts'],
  ['an unclosed quote', 'Cue,Actor\nA1,"Ada\nA2,Bo', 'Row 2 has a cell that starts with a quotation mark'],
  ['Latin-1 text', Buffer.from('Cue,Actor\nA1,Zoë', 'latin1'), 'Save it as CSV UTF-8'],
  ['notes that do not fit', `Cue,Actor,Wig\nA1,Ada,${'x'.repeat(996)}`, 'Leave a column out'],
  ['51 steps', `Cue,Step\n${'A1,Hat\n'.repeat(51)}`, 'at most 50 steps'],
  ['1,001 changes', buildLongSheet(1001), 'at most 1,000 changes'],
  ['one byte over 5 MB', buildLongSheet(1).padEnd(5_000_001), 'larger than 5 MB'],
  ['a zip that is not a workbook', zipSync({ 'a.xml': Buffer.from('<a/>') }), 'not an Excel workbook'],
  [
    'a zip that unpacks huge',
    zipSync({ 'xl/a.xml': new Uint8Array(30_000_001) }, { level: 1 }),
    'unpacks to more than 30 MB',
  ],
])('rejects %s with its cause', async (_, content, message) => {
  await expect(importContent(content)).rejects.toThrow(message);
});

describe('into an open production', () => {
  const production = buildProduction([{ cueOrder: 7, performer: "O'Neill" }]);
  const { proposal } = guessInterpretation(readSpreadsheetText('Cue\tActor\nqc 1\to’neill\nQC 2\tO’NEILL'));

  test('changes follow the last cue and reuse matching records', () => {
    expect(applyImport(production, proposal, context)).toMatchObject({
      performers: production.performers,
      changes: [{ cueOrder: 7 }, { cueOrder: 8 }, { cueOrder: 9 }],
    });
  });

  test('likely duplicates are flagged by row', () => {
    expect(findLikelyDuplicates(production, proposal).map((problem) => problem.rowNumber)).toEqual([2]);
  });
});
