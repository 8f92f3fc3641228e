import { zipSync } from 'fflate';
import { readdirSync, readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { describeProduction } from '../../../scripts/describeProduction';
import { updateProduction } from '../../../scripts/inspect/updateProduction';
import { getSamplePath, importSample, readExpected } from '../../../test/support/samples';
import { inspectContent, readChanges } from '../../../test/support/spreadsheets';
import { SHEET_EXAMPLES } from './examples';

function listSamples(directory) {
  return readdirSync(getSamplePath(directory))
    .filter((name) => !name.endsWith('.json'))
    .map((name) => `${directory}/${name}`);
}

describe('samples', () => {
  test.each(['farce.csv', 'musical.csv'])('%s has the expected buffers and conflicts', async (fileName) => {
    const { changes, conflicts } = describeProduction(await importSample(fileName));
    expect(changes.map((change) => change.bufferSec)).toEqual(readExpected(fileName).bufferSec);
    expect(conflicts).toEqual(readExpected(fileName).conflicts);
  });

  test.each(['no-clock.csv', 'steps-below.csv', 'excel-times.xlsx', ...listSamples('reported')])(
    '%s has the expected changes',
    async (fileName) => {
      expect(describeProduction(await importSample(fileName)).changes).toMatchObject(readExpected(fileName));
    },
  );

  test.each(listSamples('charts'))('%s has the expected changes, in any order', async (fileName) => {
    const expected = readExpected(fileName);
    const listSorted = (changes) =>
      changes.map((change) => JSON.stringify(change, Object.keys(expected[0]))).sort();
    expect(listSorted(describeProduction(await importSample(fileName)).changes)).toEqual(
      listSorted(expected),
    );
  });

  describe.each(['plays/dream', 'plays/antony'])('%s', (name) => {
    test('has the expected changes, conflicts and carries, and no problem', async () => {
      const { changes, conflicts, carries } = readExpected(`${name}.xlsx`);
      expect(await inspectContent(readFileSync(getSamplePath(`${name}.xlsx`)))).toMatchObject({
        changes,
        conflicts,
        carries,
        problems: [],
      });
    });

    test('is updated from its revision', async () => {
      const revision = readFileSync(getSamplePath(`${name}-revised.xlsx`));
      const { production, update } = await updateProduction(await importSample(`${name}.xlsx`), revision);
      expect(update).toEqual({ added: 1, changed: 8, removed: 2 });
      expect(describeProduction(production)).toMatchObject(readExpected(`${name}-revised.xlsx`));
    });
  });
});

test.each(SHEET_EXAMPLES)('the example $title gives changes and no problem', async ({ rows }) => {
  const { changes, problems } = await inspectContent(Papa.unparse(rows));
  expect(changes.length).toBeGreaterThan(0);
  expect(problems).toEqual([]);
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
    ['with a repeated header', [header, rows[0], header, ...rows.slice(1)], {}],
    ['with an empty first column', [header, ...rows].map((row) => ['', ...row]), {}],
    ['with padded cells', [header, ...rows].map((row) => row.map((cell) => ` ${cell} `)), {}],
  ])('%s', async (_, table, options) => {
    expect(await readChanges(Papa.unparse(table, options))).toEqual(
      describeProduction(await importSample(fileName)).changes,
    );
  });
});

test.each([
  ['a quoted word that starts a pasted cell', 'Cue\tActor\n"Reel" ends\tOrla\nQ8\tTavi', '"Reel" ends'],
  ['a quoted word that starts a CSV cell', 'Cue,Actor\n"Reel" ends,Orla\nQ8,Tavi', '"Reel" ends'],
  [
    'an unclosed quotation in a pasted cell',
    'Cue\tActor\tLength\n"O Romeo\tOrla\t45"\nQ8\tTavi\t30"',
    '"O Romeo',
  ],
  ['a pasted cell of two lines', 'Cue\tActor\n"Reel\nends"\tOrla\nQ8\tTavi', 'Reel\nends'],
  ['unescaped ditto marks in a CSV', 'Cue,Where,Actor\nQ3,",Orla\nQ8,",Tavi', 'Q3'],
  ['a space before a quoted cell', 'Actor, Cue\nOrla, "Reel, end"\nTavi, Q8', 'Reel, end'],
  [
    'Markdown with emphasis and alignment',
    '# Plot\n| **Cue** | **Actor** |\n|:--|--:|\n| `Q3` | Orla |\n| Q8 | *Tavi* |',
    'Q3',
  ],
  ['Markdown without outer pipes', 'Cue | Actor\n--- | ---\nA \\| B | Orla\nQ8 | Tavi', 'A | B'],
  ['big-endian UTF-16', Buffer.from('\uFEFFCue,Actor\nQ3,Orla\nQ8,Tavi', 'utf16le').swap16(), 'Q3'],
])('reads %s', async (_, content, cueLabel) => {
  expect(await readChanges(content)).toMatchObject([
    { cueLabel, performer: 'Orla' },
    { cueLabel: 'Q8', performer: 'Tavi' },
  ]);
});

test.each([
  ['Start', '45', { windowStartSec: null }],
  ['Start', '600:00', { windowStartSec: null }],
  ['Entrance', '10:45', { windowLengthSec: null }],
  ['Dresser', 'TBC', { dressers: [] }],
  ['Station', 'x'.repeat(41), { station: null }],
  ['Into', 'Queen', { toLook: null }],
])('the rejected %s value %p is reported and kept in the notes', async (heading, text, expected) => {
  expect(await inspectContent(`Cue,${heading}\nA1,${text}`)).toMatchObject({
    changes: [{ ...expected, notes: `${heading}: ${text}` }],
    problems: [expect.stringContaining(`Row 2, ${heading}: “${text}”`)],
  });
});

const buildLongSheet = (changeCount) =>
  `Cue,Actor\n${Array.from({ length: changeCount }, (_, index) => `${index},Ada`).join('\n')}`;

test.each([
  ['1,000 changes', buildLongSheet(1000), 1000],
  ['exactly 5 MB', buildLongSheet(1).padEnd(5_000_000), 1],
])('accepts %s', async (_, content, changeCount) => {
  expect((await inspectContent(content)).changes).toHaveLength(changeCount);
});

test.each([
  ['an empty file', '', 'every cell is empty'],
  ['no header', 'a,b\nc,d', 'No header row was found'],
  ['an unclosed quote', 'Cue,Actor\nA1,"Ada\nA2,Bo', 'Row 2 has a cell that starts with a quotation mark'],
  ['Latin-1 text', Buffer.from('Cue,Actor\nA1,Zoë', 'latin1'), 'Save it as CSV UTF-8'],
  ['notes that do not fit', `Cue,Actor,Wig\nA1,Ada,${'x'.repeat(996)}`, 'Leave a column out'],
  [
    '21 dressers',
    `Cue,Dressers\nA1,${Array.from({ length: 21 }, (_, index) => `Dresser ${index}`).join(' & ')}`,
    'Row 2, Dressers: A change takes at most 20 dressers',
  ],
  ['51 steps', `Cue,Step\n${'A1,Hat\n'.repeat(51)}`, 'at most 50 steps'],
  ['1,001 changes', buildLongSheet(1001), 'at most 1,000 changes'],
  ['one byte over 5 MB', buildLongSheet(1).padEnd(5_000_001), 'larger than 5 MB'],
  ['a zip that is not a workbook', zipSync({ 'a.xml': Buffer.from('<a/>') }), 'is not a workbook'],
  [
    'a zip that unpacks huge',
    zipSync({ 'xl/a.xml': new Uint8Array(15_000_001) }, { level: 1 }),
    'unpacks to more than 15 MB',
  ],
])('rejects %s with its cause', async (_, content, message) => {
  await expect(inspectContent(content)).rejects.toThrow(message);
});
