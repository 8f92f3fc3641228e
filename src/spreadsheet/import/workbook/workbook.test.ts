import { strFromU8, unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { getSamplePath } from '../../../../test/support/samples';
import { buildWorkbook, inspectContent, readChanges, splitRows } from '../../../../test/support/spreadsheets';

const PLOT = 'Cue,Actor,Length\nQ3,Orla,45';
const strikeText = (value) => ({ value, style: { font: { strikethrough: true } } });
const formatNumber = (value, numFmt) => ({ value, style: { numFmt } });

function editPart(bytes, path, edit) {
  const parts = unzipSync(bytes);
  return zipSync({ ...parts, [path]: Buffer.from(edit(strFromU8(parts[path]))) }, { level: 1 });
}

test.each([
  ['Cue', 112.1, '0.00', { cueLabel: '112.10' }],
  ['Cue', 7, '"LX "0', { cueLabel: 'LX 7' }],
  ['Cue', 46_024, 'm/d', { cueLabel: '1/2' }],
  ['Length', 2, '0" min"', { windowLengthSec: 120 }],
  ['Length', 45 / 1440, 'h:mm', { windowLengthSec: 45 }],
  ['Length', 45 / 1440, 'hh:mm:ss', { windowLengthSec: 45 }],
  ['Length', 45 / 1440, 'mm:ss', { windowLengthSec: 45 }],
  ['Length', 45 / 1440, 'h:mm AM/PM', { windowLengthSec: 45 }],
  ['Length', 45 / 86_400, '[$-F400]h:mm:ss AM/PM', { windowLengthSec: 45 }],
  ['Exit', 46_024 + 1182 / 1440, 'm/d/yy h:mm', { windowStartSec: 720 }],
])('a %s of %d in the format %s is read as shown', async (heading, value, numFmt, expected) => {
  const rows = [
    ['Actor', 'Dresser', heading],
    ['Orla', 'Pim', formatNumber(value, numFmt)],
  ];
  expect(await readChanges(buildWorkbook({ Plot: { rows } }))).toMatchObject([expected]);
});

test('a merged cell applies to each of its rows', async () => {
  const sheet = {
    rows: splitRows('Cue,Actor\nQ3,Orla\nQ8,'),
    merges: [{ startRow: 1, endRow: 2, startCol: 1, endCol: 1 }],
  };
  expect((await readChanges(buildWorkbook({ Plot: sheet })))[1].performer).toBe('Orla');
});

describe('struck-through text', () => {
  const HEADER = ['Cue', 'Actor', 'Dresser', 'Step', 'Secs'];
  const readRows = (...rows) =>
    readChanges(buildWorkbook({ Plot: { rows: [HEADER, ['Q3', 'Orla', 'Pim', 'Wig', 8], ...rows] } }));

  test('in a cue leaves out the change and its steps', async () => {
    expect(
      await readRows([strikeText('Q4'), 'Tavi', 'Pim', 'Hat', 5], [null, null, null, 'Coat', 9]),
    ).toMatchObject([{ cueLabel: 'Q3', totalSec: 8 }]);
  });

  test('in a step leaves out that step', async () => {
    expect(await readRows([null, null, null, strikeText('Coat'), 9])).toMatchObject([{ totalSec: 8 }]);
  });

  test('takes the arrow to its correction with it', async () => {
    const richText = [{ text: 'Pim', font: { strikethrough: true } }, { text: ' → Wren' }];
    expect((await readRows(['Q4', 'Tavi', { richText }]))[1].dressers).toEqual(['Wren']);
  });

  test('in a dresser leaves out only the dresser', async () => {
    expect((await readRows(['Q4', 'Tavi', strikeText('Pim')]))[1]).toMatchObject({
      performer: 'Tavi',
      dressers: [],
    });
  });
});

test('a hidden row is read and questioned', async () => {
  const sheet = { rows: splitRows(`${PLOT}\nQ8,Tavi,30`), rowDefs: new Map([[2, { hidden: true }]]) };
  expect(await inspectContent(buildWorkbook({ Plot: sheet }))).toMatchObject({
    changes: [{}, {}],
    problems: ['Row 3 is hidden. Import it? Chosen: Include.'],
  });
});

test('a formula without a stored value is reported', async () => {
  const rows = [
    ['Cue', 'Actor', 'Length'],
    ['Q3', 'Orla', { formula: 'D2-E2' }],
  ];
  expect((await inspectContent(buildWorkbook({ Plot: { rows } }))).problems).toEqual([
    expect.stringMatching(/^Row 2, Length: .* formula without a value/),
  ]);
});

test('a formatted empty cell in the last row and column is ignored', async () => {
  const bytes = editPart(await buildWorkbook({ Plot: PLOT }), 'xl/worksheets/sheet1.xml', (xml) =>
    xml.replace('</sheetData>', '<row r="1048576"><c r="XFD1048576" s="1"/></row></sheetData>'),
  );
  expect(await inspectContent(bytes)).toMatchObject({ changes: [{ cueLabel: 'Q3' }], problems: [] });
});

test.each([
  ['rows', '<row r="1048576"><c r="A1048576"><v>1</v></c></row>'],
  ['columns', '<row r="9"><c r="XFD9"><v>1</v></c></row>'],
  ['filled rows', '<row><c><v>1</v></c></row>'.repeat(60_000)],
  ['cells', `<row>${'<c><v>1</v></c>'.repeat(401)}</row>`.repeat(1000)],
])('a sheet with too many %s does not refuse the others', async (_, rowsXml) => {
  const bytes = editPart(
    await buildWorkbook({ Plot: PLOT, Stock: 'Hats' }),
    'xl/worksheets/sheet2.xml',
    (xml) => xml.replace('</sheetData>', `${rowsXml}</sheetData>`),
  );
  expect(await inspectContent(bytes)).toMatchObject({
    changes: [{ cueLabel: 'Q3' }],
    problems: [expect.stringContaining('Stock: This sheet is left out. A sheet can have at most')],
  });
});

test.each([
  [
    'rows in a group',
    (xml) =>
      xml.replace(
        /<table:table-row .*<\/table:table-row>/s,
        '<table:table-row-group>$&</table:table-row-group>',
      ),
  ],
  [
    'formatting down to the last row',
    (xml) =>
      xml.replace(
        '</table:table>',
        '<table:table-row table:number-rows-repeated="1048574"><table:table-cell table:style-name="ce1" table:number-columns-repeated="1024"/></table:table-row></table:table>',
      ),
  ],
])('an ODS file can have %s', async (_, edit) => {
  const bytes = editPart(readFileSync(getSamplePath('reported/open-document.ods')), 'content.xml', edit);
  expect(await readChanges(bytes)).toMatchObject([{ cueLabel: 'Q3', performer: 'Orla' }]);
});

describe('an ODS file saved by LibreOffice', () => {
  const inspectFixture = () => inspectContent(readFileSync('test/fixtures/libreoffice/formatting.ods'));

  test('loses its struck rows and words', async () => {
    expect((await inspectFixture()).changes).toMatchObject([
      { cueLabel: 'Q3', dressers: ['Wren'] },
      { cueLabel: 'Q8' },
    ]);
  });

  test.each(['Cuts: This hidden sheet is left out.', 'Plot: Row 6 is hidden. Import it? Chosen: Include.'])(
    'reports %p',
    async (problem) => {
      expect((await inspectFixture()).problems).toContain(problem);
    },
  );
});
