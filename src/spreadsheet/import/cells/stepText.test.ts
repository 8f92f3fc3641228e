import { buildColumnCsv, inspectContent, readChanges } from '../../../../test/support/spreadsheets';

async function readSteps(csv) {
  const [change] = await readChanges(csv);
  return change.steps.map((step) => [step.description, step.durationSec]);
}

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

test('a number in brackets ends a step', async () => {
  expect(await readSteps(buildColumnCsv('Steps', 'Wig (8) Boots (5)'))).toEqual(WIG_AND_BOOTS);
});

test('"then" does not split a step that has no times', async () => {
  expect(await readSteps(buildColumnCsv('Steps', 'Wig off then hat on'))).toEqual([
    ['Wig off then hat on', null],
  ]);
});
