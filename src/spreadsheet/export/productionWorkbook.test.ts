import { readXlsx } from 'hucre/xlsx';
import { describeProduction } from '../../../scripts/describeProduction';
import { importProduction } from '../../../scripts/importProduction';
import { updateProduction } from '../../../scripts/inspect/updateProduction';
import { buildProduction } from '../../../test/support/builders';
import { buildWorkbook, readChanges } from '../../../test/support/spreadsheets';
import { SELF_OWNER_ID } from '../../production/schema';
import { renderWorkbook } from './productionWorkbook';

async function readSheets(production) {
  return (await readXlsx(await renderWorkbook(production), { readStyles: true })).sheets;
}

/** Exports `production` and appends a row to its Changes sheet, given by heading. */
async function appendRow(production, cellsByHeading) {
  const sheets = await readSheets(production);
  sheets[0].rows.push(sheets[0].rows[0].map((heading) => cellsByHeading[heading] ?? null));
  return buildWorkbook(Object.fromEntries(sheets.map(({ name, rows }) => [name, { rows }])));
}

test('every sheet has a frozen header', async () => {
  const sheets = await readSheets(buildProduction());
  expect(sheets.map(({ name, freezePane }) => [name, freezePane.rows])).toEqual(
    ['Changes', 'Stations', 'Walks', 'Looks', 'Performers', 'Dressers', 'Sides'].map((name) => [name, 1]),
  );
});

test.each(['112.10', '0:45', '=SUM(A1:A9)', '@cmd', '#N/A'])(
  'the cue %p is written as text',
  async (cueLabel) => {
    const [sheet] = await readSheets(buildProduction([{ cueLabel }]));
    expect(sheet.cells.get('1,0')).toMatchObject({
      type: 'string',
      value: expect.stringContaining(cueLabel),
      style: { numFmt: '@' },
    });
  },
);

test('only a step that import would reinterpret is quoted', async () => {
  const steps = ['Wig', 'Wig (8s)'].map((description) => ({ description, durationSec: null }));
  const [{ rows }] = await readSheets(buildProduction([{ steps }]));
  expect(rows.map((cells) => cells[rows[0].indexOf('Step')])).toEqual(['Step', 'Wig', '‹Wig (8s)›']);
});

test('a row typed into an exported sheet is read as people type', async () => {
  const production = buildProduction();
  const workbook = await appendRow(production, {
    Cue: 'Q9',
    Actor: 'Tavi',
    Length: '45 sec',
    Where: 'TBC',
    Dressers: 'Kim (wig) & Wren',
    Step: 'Wig (8s), Hat (2s)',
  });
  const updated = await updateProduction(production, workbook);
  expect(updated.update).toEqual({ added: 1, changed: 0, removed: 0 });
  expect(describeProduction(updated.production).changes[1]).toMatchObject({
    windowLengthSec: 45,
    station: null,
    dressers: ['Kim', 'Wren'],
    totalSec: 10,
  });
});

test('the empty template can be filled in and imported', async () => {
  const workbook = appendRow(buildProduction([]), {
    Cue: '1.1',
    Actor: 'Orla',
    Exit: '7:42 PM',
    Entrance: '7:44 PM',
    Dressers: 'Self',
  });
  expect(await readChanges(workbook)).toMatchObject([
    { performer: 'Orla', windowLengthSec: 120, isSelfChange: true },
  ]);
});

test('a dresser called Self stays apart from the performer', async () => {
  const steps = [
    { description: 'Wig', durationSec: 8, by: 'Self', isByDresser: true },
    { description: 'Hat', durationSec: 5, by: 'Self' },
  ];
  const workbook = await renderWorkbook(buildProduction([{ dressers: ['Self'], steps }]));
  const { production } = await importProduction(workbook, 'Copy');
  expect(production.changes[0].steps.map((step) => step.ownerId)).toEqual([
    production.dressers[0].id,
    SELF_OWNER_ID,
  ]);
});
