import { buildColumnCsv, readChanges } from '../../../../test/support/spreadsheets';

test.each([
  'Maid → Queen',
  'Maid -> Queen',
  'Maid>Queen',
  'Maid to Queen',
  'Maid into Queen',
  'Maid / Queen',
  'Maid - Queen',
  'From Maid to Queen',
  'from Maid into Queen',
  'Out of Maid, into Queen',
  'OFF: Maid\nON: Queen',
  'Off - Maid / On - Queen',
  'ON: Queen; OFF: Maid',
  'From: Maid To: Queen',
  'Out: Maid, In: Queen',
  'Maid off, Queen on',
  'Remove Maid, add Queen',
  'Takes off Maid and puts on Queen',
  'Changes from Maid to Queen',
  'Maid becomes Queen',
  'Into Queen from Maid',
])('%p is two looks', async (text) => {
  expect(await readChanges(buildColumnCsv('Change', text))).toMatchObject([
    { fromLook: 'Maid', toLook: 'Queen' },
  ]);
});

test.each([
  'Blue dress w/ apron',
  'Coat w/o belt',
  'Black/white suit',
  '3/4 coat',
  'Off-white gown',
  'Gown to the floor',
  'Suit - no tie',
  'Look 2 - Ball gown',
  'Black/White suit',
])('%p is the look put on', async (text) => {
  expect(await readChanges(buildColumnCsv('Costume', text))).toMatchObject([
    { fromLook: null, toLook: text },
  ]);
});

test.each([
  ['Maid/Queen', 'Maid', 'Queen'],
  ['maid into queen', 'maid', 'queen'],
])('%p is two looks under Costume too', async (text, fromLook, toLook) => {
  expect(await readChanges(buildColumnCsv('Costume', text))).toMatchObject([{ fromLook, toLook }]);
});
