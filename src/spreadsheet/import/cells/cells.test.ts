import {
  buildColumnCsv,
  inspectContent,
  proposeWithAnswer,
  readChanges,
} from '../../../../test/support/spreadsheets';

async function readSteps(csv) {
  const [change] = await readChanges(csv);
  return change.steps.map((step) => [step.description, step.durationSec]);
}

async function readPerformers(...texts) {
  const rows = texts.map((text, index) => `Q${index},"${text}",45`);
  return (await readChanges(['Cue,Actor,Length', ...rows].join('\n'))).map((change) => change.performer);
}

describe('steps', () => {
  const WIG_AND_BOOTS = [
    ['Wig', 8],
    ['Boots', 5],
  ];

  test.each([
    'Wig (8s); Boots (5s)',
    'Wig (8s), Boots (5s)',
    'Wig (8s),Boots (5s).',
    'Wig (8 sec) / Boots (5 sec)',
    'Wig [8s] Boots [5s]',
    'Wig (0:08) + Boots (0:05)',
    'Wig 8s, Boots 5s',
    'Wig: 8 seconds; Boots: 5 seconds',
    'Wig (8s) then Boots (5s)',
    'Wig (8s), and Boots (5s)',
    'Wig (8s) → Boots (5s)',
    'Wig 8s. Boots 5s.',
    '1. Wig - 8s\n2. Boots - 5s',
    '1) Wig – 8 secs 2) Boots – 5 secs',
    '• Wig = 8s\n• Boots = 5s',
    '- Wig (~8s)\n- Boots (about 5s)',
    'a) Wig :08\nb) Boots :05',
    '8s Wig, 5s Boots',
    '8 sec - Wig\n5 sec - Boots',
    'Wig, 8s, Boots, 5s',
    'Wig (8), Boots (5)',
    'Wig - 8\nBoots - 5',
    'Wig 8" | Boots 5"',
    'Wig 8s/Boots 5s',
    'Wig (8s)\nBoots (5s)\nTotal: 13s',
    'Step 1: Wig (8s)\nStep 2: Boots (5s)',
    'Wig...8s\nBoots...5s',
    'Wig(8s)Boots(5s)',
  ])('%p is two timed steps', async (text) => {
    expect(await readSteps(buildColumnCsv('Steps', text))).toEqual(WIG_AND_BOOTS);
  });

  test.each([
    [
      'Wig, pinned (8s), Boots (5s)',
      [
        ['Wig, pinned', 8],
        ['Boots', 5],
      ],
    ],
    ['Wig (red, long) (8s)', [['Wig (red, long)', 8]]],
    ['Wig (Pim, 8s)', [['Wig (Pim)', 8]]],
    ['Gown (1 min 10 sec)', [['Gown', 70]]],
    ['Gown (1 1/2 min)', [['Gown', 90]]],
    ['Gown (1 min, 10 sec)', [['Gown', 70]]],
    ['Gown (10-15s)', [['Gown', 15]]],
    [
      'Wig (8s), Boots, Gown (40s)',
      [
        ['Wig', 8],
        ['Boots', null],
        ['Gown', 40],
      ],
    ],
    [
      'Hat (8s); Coat (red)',
      [
        ['Hat', 8],
        ['Coat (red)', null],
      ],
    ],
    ['3" heels on (5s)', [['3" heels on', 5]]],
    [
      '1920s hat (5s), 60s wig (8s)',
      [
        ['1920s hat', 5],
        ['60s wig', 8],
      ],
    ],
    ['80s jacket on', [['80s jacket on', null]]],
    ['Wig (7.5s)', [['Wig', 8]]],
    ['Pins (4)', [['Pins (4)', null]]],
  ])('%p is %j', async (text, expected) => {
    expect(await readSteps(buildColumnCsv('Steps', text))).toEqual(expected);
  });

  test.each([
    ['a row each', 'Cue,Actor,Step,Time\nQ3,Orla,Wig,8\nQ3,Orla,Boots,5'],
    ['a column each', 'Cue,Actor,Step 1,Time 1,Step 2,Time 2\nQ3,Orla,Wig,8,Boots,5'],
    ['a column of seconds after each', 'Cue,Actor,Step 1,Secs,Step 2,Secs\nQ3,Orla,Wig,8,Boots,5'],
    ['their times in the length column', 'Cue,Length,Action\nQ3,45,\n,8,Wig\n,5,Boots'],
    ['their times before them', 'Cue,Window,Secs,Task\nQ3,45,8,Wig\n,,5,Boots'],
    ['their times as a second list', 'Cue,Length,Steps,Seconds\nQ3,45,"Wig\nBoots","8\n5"'],
    ['numbers out of order', 'Cue,Step,Description,Seconds\nQ3,2,Boots,5\nQ3,1,Wig,8'],
    ['an unknown heading', 'Cue,Actor,Business\nQ3,Orla,Wig (8s); Boots (5s)'],
  ])('can have %s', async (_, csv) => {
    expect(await readSteps(csv)).toEqual(WIG_AND_BOOTS);
  });

  test('a time left inside a step is reported', async () => {
    expect((await inspectContent(buildColumnCsv('Steps', 'Hold 5s for applause'))).problems).toEqual([
      'Row 2, Steps: The time inside “Hold 5s for applause” is not counted.',
    ]);
  });

  test('a time needed that is not the sum of the steps is reported', async () => {
    const { problems } = await inspectContent('Cue,Time needed,Steps\nQ3,50s,Wig (8s)');
    expect(problems).toEqual([expect.stringContaining('“50s” is not the sum of the steps')]);
  });

  test('whoever does a step joins the team', async () => {
    expect(await readChanges('Cue,Actor,Step,Seconds,By\nQ3,Orla,Wig,8,Pim\n,,Boots,5,Orla')).toMatchObject([
      { dressers: ['Pim'], steps: [{ by: 'Pim' }, { by: 'Self' }] },
    ]);
  });
});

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

describe('looks', () => {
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
