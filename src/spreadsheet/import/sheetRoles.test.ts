import { importProduction } from '../../../scripts/importProduction';
import { buildWorkbook, inspectContent, readChanges, splitRows } from '../../../test/support/spreadsheets';

const PLOT = 'Cue,Actor,Length\nQ3,Orla,45';
const LATER_PLOT = 'Cue,Actor,Length\nQ8,Tavi,30';
const CHART = 'Actor,1.1,1.2,1.3\nOrla,Maid,,Queen\nTavi,Cook,Cook,';

test.each([
  [
    'Inventory',
    'Scene,Actor,Character,Costume,Description,Location,Size,Notes\n1,Orla,Bess,Apron,Linen,Rack 1,M,Hem',
  ],
  ['Props', 'Scene,Page,Who,Prop,Where,Notes\n1,4,Orla,Letter,SL,Sealed'],
  ['Fittings', 'Date,Start,End,Actor,Location\nMonday,10:00,10:30,Orla,Wardrobe'],
  ['Sheet2', 'Cue,Page,Action,Notes\nLX 1,4,Fade up,Slow'],
  ['Scenes', CHART],
  ['Timings', 'Scene,Length\n1,5:00\n2,4:00'],
  ['Mic swaps', 'Scene,Time,Where\n1,2 min,SL'],
  ['OLD plot', LATER_PLOT],
  ['Pim', 'Cue,Actor\nQ3,Orla'],
])('the sheet %s beside a plot is left out and reported', async (name, text) => {
  expect(await inspectContent(buildWorkbook({ [name]: text, Sheet1: PLOT }))).toMatchObject({
    changes: [{ cueLabel: 'Q3', windowLengthSec: 45 }],
    problems: [`${name}: This sheet is left out.`],
  });
});

test('a hidden sheet is left out and reported', async () => {
  const workbook = buildWorkbook({ Plot: PLOT, Cuts: { hidden: true, rows: splitRows(LATER_PLOT) } });
  expect(await inspectContent(workbook)).toMatchObject({
    changes: [{}],
    problems: ['Cuts: This hidden sheet is left out.'],
  });
});

test('a view of one dresser is left out in favor of the whole plot', async () => {
  expect(await readChanges(buildWorkbook({ Pim: PLOT, Everyone: `${PLOT}\nQ8,Tavi,30` }))).toHaveLength(2);
});

test.each([
  ['Act I', 'Act II', LATER_PLOT],
  ['First half', 'Second half', 'Dresser,Performer,Q,Time available\nPim,Tavi,Q8,30'],
  ['Sheet1', 'Sheet2', LATER_PLOT],
  ['QC 1', 'QC 2', 'Cue,Actor,Length,Where\nQ8,Tavi,30,SL'],
])('the sheets %s and %s are one show', async (firstName, secondName, secondText) => {
  expect(await readChanges(buildWorkbook({ [firstName]: PLOT, [secondName]: secondText }))).toMatchObject([
    { performer: 'Orla' },
    { performer: 'Tavi', windowLengthSec: 30 },
  ]);
});

test('a sheet can be named after its performer', async () => {
  const workbook = buildWorkbook({ Orla: 'Cue,From,To\nQ3,Maid,Queen', Tavi: 'Cue,From,To\nQ8,Cook,Ghost' });
  expect(await readChanges(workbook)).toMatchObject([{ performer: 'Orla' }, { performer: 'Tavi' }]);
});

test('a chart is preferred to a sheet that only resembles a plot', async () => {
  const workbook = buildWorkbook({ Props: 'Scene,Who,Prop,Where\n1,Orla,Letter,SL', Scenes: CHART });
  expect(await readChanges(workbook)).toMatchObject([{ fromLook: 'Maid', toLook: 'Queen' }]);
});

test('a chart is preferred to a list of scene lengths', async () => {
  const workbook = buildWorkbook({ Timings: 'Scene,Length\n1.1,5:00', Scenes: CHART });
  expect(await readChanges(workbook)).toMatchObject([{ fromLook: 'Maid', toLook: 'Queen' }]);
});

test.each(['Character,Actor\nMaid,Orla\nQueen,Orla', 'Actor,Roles\nOrla,Maid / Queen'])(
  'the cast list %p says who plays whom in a chart',
  async (castList) => {
    const workbook = buildWorkbook({ Scenes: 'Character,1,2\nMaid,x,\nQueen,,x', Cast: castList });
    expect(await readChanges(workbook)).toMatchObject([
      { performer: 'Orla', fromLook: 'Maid', toLook: 'Queen' },
    ]);
  },
);

test('a costume plot can have a sheet for each performer', async () => {
  const workbook = buildWorkbook({
    Orla: 'Scene,Costume\n1,Maid\n2,Queen',
    Tavi: 'Scene,Costume\n1,Cook\n3,Ghost',
  });
  expect(await readChanges(workbook)).toMatchObject([
    { performer: 'Orla', fromLook: 'Maid', toLook: 'Queen' },
    { performer: 'Tavi', fromLook: 'Cook', toLook: 'Ghost' },
  ]);
});

test('a look that is merged across scenes is worn until the last of them', async () => {
  const rows = splitRows('Actor,1,2,3,4\nLength,1:00,2:00,3:00,4:00\nOrla,Maid,,,Queen');
  expect(await readChanges(buildWorkbook({ Scenes: { rows, merges: ['B3:C3'] } }))).toMatchObject([
    { cueLabel: '2', windowLengthSec: 180 },
  ]);
});

describe('a sheet of records', () => {
  test('can give a look one row for each piece', async () => {
    const workbook = await buildWorkbook({
      Plot: PLOT,
      Costumes: 'Performer,Costume,Item\nOrla,Maid,Apron\n,,Cap',
    });
    expect((await importProduction(workbook, 'Show')).production.looks).toMatchObject([
      { name: 'Maid', garmentNotes: 'Apron\nCap' },
    ]);
  });

  test('has an invalid value reported', async () => {
    const { problems } = await inspectContent(
      buildWorkbook({ Plot: PLOT, Stations: 'Station,Holds\nSL booth,lots' }),
    );
    expect(problems).toEqual([
      'Stations, Row 2, Holds: “lots” is left out. Use a whole number from 1 to 99.',
    ]);
  });
});
