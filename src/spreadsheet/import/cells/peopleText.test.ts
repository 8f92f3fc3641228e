import { buildColumnCsv, proposeWithAnswer, readChanges } from '../../../../test/support/spreadsheets';

async function readPerformers(...texts) {
  const rows = texts.map((text, index) => `Q${index},"${text}",45`);
  return (await readChanges(['Cue,Actor,Length', ...rows].join('\n'))).map((change) => change.performer);
}

describe('dressers', () => {
  test.each([
    'Pim (wig, hat), Wren',
    'Pim [wig & hat] + Wren [boots]',
    'Pim (wig; hat) / Wren (boots/coat)',
    'Wren w/ Pim',
    'Wren with Pim',
    'Pim (wig) Wren (boots)',
    'Pim - wig, Wren - boots',
    'Pim: wig, hat; Wren: boots and coat',
    'Pim: Wig, Hat\nWren: Boots',
    'Pim on wig, Wren on boots',
    'Pim, Wren?',
    'Pim wig & Wren boots',
    'Pim, then Wren',
    'Pim, and Wren',
    'Self + Pim & Wren',
    'Wig: Pim, Boots: Wren',
    'Wren w/Pim',
    'Pim (with Wren)',
    'Pim (wig (red), hat) & Wren {boots}',
  ])('%p is Pim and Wren', async (text) => {
    expect(await readChanges(buildColumnCsv('Dresser', text))).toMatchObject([
      { dressers: ['Pim', 'Wren'], isSelfChange: false },
    ]);
  });

  test('duties go to the notes', async () => {
    expect(await readChanges(buildColumnCsv('Dresser', 'Pim (wig, hat)'))).toMatchObject([
      { notes: 'Dresser: Pim (wig, hat)' },
    ]);
  });

  test.each([
    'Self',
    'SELF',
    '(self)',
    'Self-change',
    'Dresses self',
    'herself',
    'On her own',
    'Unassisted',
    'Does own change',
    'None - self',
    'Self (no dresser)',
    'Orla',
    'Actor does it',
    'No dresser needed',
  ])('%p is a self-change', async (text) => {
    expect(await readChanges(buildColumnCsv('Dresser', text))).toMatchObject([
      { dressers: [], isSelfChange: true },
    ]);
  });

  test.each([
    'TBC',
    'tbd?',
    'T.B.A.',
    '???',
    '—',
    'N/A',
    'None',
    'No dresser',
    'Nobody yet',
    '#REF!',
    'No',
    'Yes',
    'NEED ONE',
  ])('%p is no dresser', async (text) => {
    const [change] = await readChanges(buildColumnCsv('Dresser', text, 'Pim'));
    expect(change).toMatchObject({ dressers: [], isSelfChange: false });
  });
});

describe('performers', () => {
  test.each([
    'Orla & Tavi',
    'Orla and Tavi',
    'Orla + Tavi',
    'Orla/Tavi',
    'Orla; Tavi',
    'Orla\nTavi',
    'Orla, Tavi',
    'Orla (Bess) & Tavi (Tom)',
  ])('%p gives a change for each', async (text) => {
    expect(await readPerformers('Bex', text)).toEqual(['Bex', 'Orla', 'Tavi']);
  });

  test('several performers can each have their own looks', async () => {
    expect(await readChanges('Cue,Actor,From,To\nQ3,Orla / Tavi,Maid / Cook,Ghost')).toMatchObject([
      { performer: 'Orla', fromLook: 'Maid', toLook: 'Ghost' },
      { performer: 'Tavi', fromLook: 'Cook', toLook: 'Ghost' },
    ]);
  });

  test('a column of surnames first is not split', async () => {
    expect(await readPerformers('Venn, Orla', 'Roe, Tavi')).toEqual(['Venn, Orla', 'Roe, Tavi']);
  });

  test('a role after the name does not make another performer', async () => {
    expect(await readPerformers('Orla (Bess)', 'Orla as Queen')).toEqual(['Orla', 'Orla']);
  });

  test('a list can be kept as one name', () => {
    const { content } = proposeWithAnswer('Cue,Actor\nQ3,Lords & Ladies', 'No, one name');
    expect(content.changes).toMatchObject([{ performer: 'Lords & Ladies' }]);
  });
});
