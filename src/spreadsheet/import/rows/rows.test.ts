import { inspectContent, proposeWithAnswer, readChanges } from '../../../../test/support/spreadsheets';

async function readNames(csv) {
  return (await readChanges(csv)).map((change) => `${change.cueLabel} ${change.performer}`);
}

test.each(['"', '”', "''", '〃', 'ditto', 'Ditto.', 'do.', 'same', 'Same as above', 'as above', '^', '-"-'])(
  '%p repeats the cell above',
  async (mark) => {
    const [, second] = await readChanges(
      `Cue\tActor\tWhere\tLength\nQ3\tOrla\tSL\t45\nQ8\t${mark}\t${mark}\t${mark}`,
    );
    expect(second).toMatchObject({ performer: 'Orla', station: 'SL', windowLengthSec: 45 });
  },
);

test.each([
  'INTERMISSION,15 min,',
  'Interval (20 mins),,',
  '--- INTERVAL ---,,',
  ',,Interval',
  '15 minute interval,,',
  'Interval,,20 minutes',
  ',20:00,INTERVAL',
  'ACT TWO,,',
  'Act 2,55:00,',
  'END OF ACT ONE,,',
  'Updated 3/4/26,,',
  'Last revised:,3 April,Jo',
  'Page 1 of 2,,',
  'v3,,',
  'Wardrobe Supervisor,,Jo',
  '2 changes,75,',
  'Interval,15 min,ALL',
  '3/4/2026,,',
  '* Timed at the dress rehearsal,,',
  'QC = quick change,,',
  'Prepared by Jo,,Page 1',
  ',,Updated 3/4/26',
  'Ask wardrobe before you change anything.,,',
  'Total,75,',
  'Cue,Length,Actor',
  ',0:00,',
  ',#N/A,#N/A',
  'Dinner break,1 hr,',
  'ACT BREAK,15 min,',
  'Twenty minute interval,,',
  'House opens,30 min,',
  'Amended 4 March,,',
  '```,,',
])('the row %p is not a change', async (row) => {
  expect(await readChanges(`Cue,Length,Actor\nQ3,45,Orla\n${row}\nQ8,30,Tavi\n${row}`)).toMatchObject([
    { cueLabel: 'Q3', performer: 'Orla', windowLengthSec: 45 },
    { cueLabel: 'Q8', performer: 'Tavi', windowLengthSec: 30 },
  ]);
});

test.each([
  'Interval',
  'Act 2 opening',
  'End of Act 1',
  'Scene 3',
  'Page 12',
  'Finale',
  'Total Eclipse',
  'Please Stay',
  'Spare',
])('the cue %p with a performer is a change', async (cue) => {
  expect(await readNames(`Cue,Length,Actor\nQ3,45,Orla\n${cue},30,Tavi`)).toEqual(['Q3 Orla', `${cue} Tavi`]);
});

test.each(['Subject to change', 'March 2026', '\nConfidential', 'Part B', 'Epilogue (10 min)'])(
  '%p below a first column of performers is not a performer',
  async (text) => {
    expect(await readNames(`Actor,Cue,Length\nOrla,Q3,45\n${text},,`)).toEqual(['Q3 Orla']);
  },
);

test('a name below a first column of performers shares the cue above', async () => {
  expect(await readNames('Actor,Cue,Length\nOrla,Q3,45\nTavi,,')).toEqual(['Q3 Orla', 'Q3 Tavi']);
});

describe('a last step that is the sum of the others', () => {
  const CSV = 'Cue,Actor,Step,Secs\nQ3,Orla,Wig,10\n,,Gown,20\n,,The lot,30';

  test('is kept and questioned in one change', async () => {
    expect(await inspectContent(CSV)).toMatchObject({
      changes: [{ totalSec: 60 }],
      problems: ['Row 4 is the sum of the steps above. Import it? Chosen: Include.'],
    });
  });

  test('is left out if every change ends with it', async () => {
    expect(await readChanges(`${CSV}\nQ8,Tavi,Hat,4\n,,Coat,5\n,,The lot,9`)).toMatchObject([
      { totalSec: 30 },
      { totalSec: 9 },
    ]);
  });
});

test.each([
  'Track: Orla',
  'Orla track',
  '[Orla]',
  'Actor 1: Orla',
  'Actor’s name: Orla',
  'Quick changes - Orla',
  'Orla (2 changes)',
  'Actor: Orla,,,Tall',
])('the heading %p names the performer', async (heading) => {
  expect(await readNames(`Cue,From,To,Notes\n${heading}\nQ3,Maid,Queen`)).toEqual(['Q3 Orla']);
});

test('a row that is left out is reported', async () => {
  expect((await inspectContent('Cue,Actor\nQ3,Orla\nUpdated 3/4/26,')).problems).toEqual([
    'Row 3: “Updated 3/4/26” is left out as a remark.',
  ]);
});

test.each([
  ',,Total,30',
  ',,TOTAL TIME:,30',
  'Q3,Orla,Subtotal,30',
  'Total,,,30',
  ',Total,,30',
  ',,,30',
  ',,Sum,30',
  ',,Spare,15',
  ',,Total (secs),30',
  ',,Total for Orla,30',
  ',,Orla total,30',
  ',,All steps,30',
  ',,Total dressing time,30',
  ',,Remaining,15',
])('the row %p is not a step', async (row) => {
  expect(await readChanges(`Cue,Actor,Step,Secs\nQ3,Orla,Wig,10\n,,Gown,20\n${row}`)).toMatchObject([
    { totalSec: 30 },
  ]);
});

test.each([
  ['labelled headings', 'Cue,From,To\nPerformer - Orla\nQ3,A1,B1\nQ8,B1,C1\nPerformer - Tavi\nQ9,D1,E1'],
  ['headings in two cells', 'Cue,From,To\nName:,Orla\nQ3,A1,B1\nQ8,B1,C1\nName:,Tavi\nQ9,D1,E1'],
  ['headings in words', 'Cue,From,To\nOrla’s changes\nQ3,A1,B1\nQ8,B1,C1\nTrack 2: Tavi\nQ9,D1,E1'],
  [
    'two labels in a cell',
    'Cue,From,To\nActor name: Orla  Dresser: Pim\nQ3,A1,B1\nQ8,B1,C1\nActor name: Tavi\nQ9,D1,E1',
  ],
  ['bare headings', 'Cue,From,To\nOrla\nQ3,A1,B1\nQ8,B1,C1\n\nTavi\nQ9,D1,E1'],
  ['headings with roles', 'Cue,From,To\nOrla (Bess)\nQ3,A1,B1\nQ8,B1,C1\nTavi - Tom\nQ9,D1,E1'],
  ['a header below each heading', 'Orla\nCue,From,To\nQ3,A1,B1\nQ8,B1,C1\nTavi\nCue,From,To\nQ9,D1,E1'],
  [
    'a header below each labelled heading',
    'Actor: Orla,Role: Bess\nCue,From,To\nQ3,A1,B1\nQ8,B1,C1\nActor: Tavi,Role: Tom\nCue,From,To\nQ9,D1,E1',
  ],
  [
    'a heading for the role too',
    'Cue,From,To\nActor: Orla\nRole: Bess\nQ3,A1,B1\nQ8,B1,C1\nActor: Tavi\nRole: Tom\nQ9,D1,E1',
  ],
  ['a row of their own', 'Actor,Cue,Length\nOrla\n,Q3,45\n,Q8,30\nTavi\n,Q9,20'],
  ['the first column, written once', 'Actor,Cue,Length\nOrla,Q3,45\n,Q8,30\nTavi,Q9,20'],
  ['a chain of looks', 'Cue,Actor,From,To\nQ3,Orla,A1,B1\nQ8,,B1,C1\nQ9,Tavi,D1,E1'],
])('performers are read from %s', async (_, csv) => {
  expect(await readNames(csv)).toEqual(['Q3 Orla', 'Q8 Orla', 'Q9 Tavi']);
});

test('one missing dresser in the first column stays missing', async () => {
  expect((await readChanges('Dresser,Cue,Actor\nPim,Q3,Orla\n,Q8,Tavi'))[1].dressers).toEqual([]);
});

describe('one missing performer', () => {
  const CSV = 'Cue,Actor,Length\nQ3,Orla,45\nQ8,,30';

  test('stays missing', async () => {
    expect(await readNames(CSV)).toEqual(['Q3 Orla', 'Q8 null']);
  });

  test('can be made the same as above', () => {
    expect(proposeWithAnswer(CSV, 'Same as above').content.changes[1].performer).toBe('Orla');
  });
});

test.each([
  ['written once', 'Q3,10:00,45,Orla\n,,,Tavi'],
  ['repeated', 'Q3,10:00,45,Orla\nQ3,,,Tavi'],
  ['on a row of its own', 'Q3,10:00,45,\n,,,Orla\n,,,Tavi'],
])('rows under a cue that is %s share its window', async (_, rows) => {
  const shared = { cueLabel: 'Q3', windowStartSec: 600, windowLengthSec: 45 };
  expect(await readChanges(`Cue,Start,Length,Actor\n${rows}`)).toMatchObject([
    { ...shared, performer: 'Orla' },
    { ...shared, performer: 'Tavi' },
  ]);
});

test('a row under a cue keeps its own length', async () => {
  expect((await readChanges('Cue,Start,Length,Actor\nQ3,10:00,45,Orla\n,,90,Tavi'))[1]).toMatchObject({
    windowStartSec: 600,
    windowLengthSec: 90,
  });
});

test('two performers in one scene do not share a window', async () => {
  expect(
    (await readChanges('Scene,Length,Actor,Dresser\n1.2,45,Orla,Pim\n1.2,,Tavi,Pim'))[1].windowLengthSec,
  ).toBeNull();
});

test.each([
  ['looks', 'Scene,Actor,From,To,Step\n1.2,Orla,A1,B1,Wig\n1.2,Orla,B1,A1,Wig'],
  ['lengths', 'Scene,Actor,Length,Steps\n1.2,Orla,45,Wig (8s)\n1.2,Orla,30,Hat (5s)'],
  ['lengths and untimed steps', 'Scene,Actor,Time,Action\n1.2,Orla,45s,Wig on\n1.2,Orla,30s,Wig off'],
  ['stations', 'Scene,Actor,Where,Steps\n1.2,Orla,SL,Wig (8s)\n1.2,Orla,SR,Hat (5s)'],
  ['lists of steps', 'Scene,Actor,Steps\n1.2,Orla,Wig (8s); Hat (5s)\n1.2,Orla,Hat off (2s); Wig off (4s)'],
])('two changes of one actor in one scene stay two, told apart by their %s', async (_, csv) => {
  expect(await readNames(csv)).toEqual(['1.2 Orla', '1.2 Orla']);
});

test.each([
  ['acts', 'Act 1\nCue,Actor\nQ3,Orla\n=== Act 2 ===\nQ8,Tavi', ['Act 1', 'Act 2']],
  [
    'scenes within acts',
    'Cue,Actor\nAct 1\nScene 1\nQ3,Orla\nScene 2\nQ8,Tavi',
    ['Act 1, Scene 1', 'Act 1, Scene 2'],
  ],
  ['titles', 'Cue,Actor\nThe Storm\nQ3,Orla\nThe Ball\nQ8,Tavi', ['The Storm', 'The Ball']],
  ['a column written once', 'Act,Cue,Actor\n1,Q3,Orla\n,Q8,Tavi', ['Act 1', 'Act 1']],
])('sections are read from %s', async (_, csv, expected) => {
  expect((await readChanges(csv)).map((change) => change.section)).toEqual(expected);
});

describe('a repeated row', () => {
  const CSV = 'Cue,Actor,Start\nQ3,Orla,10:00\nQ3,Orla,10:00';

  test('is left out and reported', async () => {
    expect(await inspectContent(CSV)).toMatchObject({
      changes: [{ cueLabel: 'Q3' }],
      problems: expect.arrayContaining([
        'Row 3: “Q3, Orla, 10:00” is left out as the same as an earlier row.',
      ]),
    });
  });

  test('can be included', () => {
    expect(proposeWithAnswer(CSV, 'Include').content.changes).toHaveLength(2);
  });
});

test.each([
  [
    'sorts the rows',
    'Order,Cue\n5,B1\n2,A1',
    [
      [2, 'A1'],
      [5, 'B1'],
    ],
  ],
  [
    'that is missing follows the row above',
    'Order,Cue\n1,A1\n,A2\n2,A3',
    [
      [1, 'A1'],
      [2, 'A2'],
      [3, 'A3'],
    ],
  ],
  [
    'that restarts gives way to the row order',
    'Order,Cue\n1,A1\n2,B1\n1,C1',
    [
      [1, 'A1'],
      [2, 'B1'],
      [3, 'C1'],
    ],
  ],
])('a cue order %s', async (_, csv, expected) => {
  expect((await readChanges(csv)).map((change) => [change.cueOrder, change.cueLabel])).toEqual(expected);
});

test('a change with no cue is named after its row', async () => {
  expect(await readNames('Cue,Actor\n\n,Orla')).toEqual(['Row 3 Orla']);
});
