import { listLookChanges, parseSheet, proposeFromSheet } from '../../../test/support/charts';

const EXPECTED = ['Kit: Puck > Snug', 'Kit: Snug > Puck', 'Tom: Flute > Mote'];

function transposeSheet(text) {
  const rows = parseSheet(text);
  const columnCount = Math.max(...rows.map((row) => row.length));
  return Array.from({ length: columnCount }, (_, index) =>
    rows.map((row) => (row[index] ?? '').replaceAll('\n', '¶')).join('|'),
  ).join('\n');
}

function buildMarksSheet({
  scenes = '1.1|1.2|2.1|2.2',
  on = 'X',
  off = '',
  heading = 'Character|Actor',
  formatPart = (character, actor) => `${character}|${actor}`,
}) {
  return `${heading}|${scenes}
    ${formatPart('Puck', 'Kit')}|${on}|${off}|${off}|${on}
    ${formatPart('Snug', 'Kit')}|${off}|${on}|${off}|${off}
    ${formatPart('Flute', 'Tom')}|${on}|${on}|${off}|${off}
    ${formatPart('Mote', 'Tom')}|${off}|${off}|${on}|${on}`;
}

describe.each([
  ['scenes across', (text) => text],
  ['scenes down', transposeSheet],
])('with %s', (_, orient) => {
  const propose = (text, answers) => proposeFromSheet(orient(text), answers);

  const SCENE_NAMES = [
    '1|2|3|4',
    'I.i|I.ii|II.i|II.ii',
    'Act 1 Sc 1|Act 1 Sc 2|Act 2 Sc 1|Act 2 Sc 2',
    'SCENE ONE|SCENE TWO|SCENE THREE|SCENE FOUR',
    'Act I|Act II|Act III|Act IV',
    'Prologue|1a|1b|Epilogue',
    'p. 1-4|p. 5-9|p. 10|p. 11-20',
    'A1S1|A1S2|A2S1|A2S2',
    'Into the Woods|On My Own|Time Warp|I Feel Pretty',
    'The palace|A wood|The bower|Dawn',
  ];

  test.each(SCENE_NAMES)('marks are read under the scenes %s', (scenes) => {
    expect(listLookChanges(propose(buildMarksSheet({ scenes })))).toEqual(EXPECTED);
  });

  test.each(
    SCENE_NAMES.flatMap((scenes) =>
      ['Actor', 'NAME', '', 'Scene', 'Performer / Scene'].map((corner) => [corner, scenes]),
    ),
  )('looks are read under the corner "%s" and the scenes %s', (corner, scenes) => {
    const sheet = `${corner}|${scenes}\nKit|Puck|Snug||Puck\nTom|Flute|Flute|Mote|Mote`;
    expect(listLookChanges(propose(sheet))).toEqual(EXPECTED);
  });

  test.each([
    ['x', ''],
    ['✓', ''],
    ['✔️', '-'],
    ['•', ''],
    ['●', '○'],
    ['✓', '✗'],
    ['1', ''],
    ['1', '0'],
    ['Y', 'N'],
    ['yes', 'no'],
    ['TRUE', 'FALSE'],
    ['12', ''],
    ['3-7', ''],
    ['p. 14', '–'],
    ['ON', 'off'],
    ['(x)', ''],
    ['X (p. 4)', ''],
    ['on stage', ''],
  ])('"%s" is on and "%s" is off', (on, off) => {
    expect(listLookChanges(propose(buildMarksSheet({ on, off })))).toEqual(EXPECTED);
  });

  test.each([
    ['ROLE|PLAYED BY', '$character|$actor'],
    ['Actor name|Part(s)', '$actor|$character'],
    ['Name|Role', '$actor|$character'],
    ['|', '$character|$actor'],
    ['|', '$actor|$character'],
    ['Rolle|Besetzung', '$character|$actor'],
    ['Scene|Actor', '$character|$actor'],
    ['Character', '$character ($actor)'],
    ['', '$actor ($character)'],
    ['', '$actor – $character'],
    ['Who', '$character - $actor'],
    ['Character / Actor', '$character / $actor'],
    ['Scene', '$actor as $character'],
    ['Cast', '$actor: $character'],
    ['', '$character¶$actor'],
    ['Character|Actor|Dresser|Notes', '$character|$actor|Pim|Wears glasses'],
  ])('parts are read from "%s" as "%s"', (heading, template) => {
    const formatPart = (character, actor) =>
      template.replace('$character', character).replace('$actor', actor);
    expect(listLookChanges(propose(buildMarksSheet({ heading, formatPart })))).toEqual(EXPECTED);
  });

  const MARKS = 'Puck|Kit|x|||x\nSnug|Kit||x||\nFlute|Tom|x|x||\nMote|Tom|||x|x';
  const LOOKS = 'Kit|Puck|Snug||Puck\nTom|Flute|Flute|Mote|Mote';

  test.each([
    ['a headed row of pages', `Character|Actor|1.1|1.2|2.1|2.2\nPages||1-4|5-9|10|11-20\n${MARKS}`],
    ['an unheaded row of pages', `Character|Actor|1.1|1.2|2.1|2.2\n||1|5|10|11\n${MARKS}`],
    ['pages above the scenes', `|Page|1|5|10|11\nCharacter|Actor|1.1|1.2|2.1|2.2\n${MARKS}`],
    ['pages under a merged corner', `Actor|1.1|1.2|2.1|2.2\nActor|p1|p5|p10|p11\n${LOOKS}`],
    ['merged acts', `||ACT ONE||ACT TWO|\nCharacter|Actor|1|2|1|2\n${MARKS}`],
    ['merged acts beside the corner', `Character|Actor|Act 1||Act 2|\n||Sc 1|Sc 2|Sc 1|Sc 2\n${MARKS}`],
    ['an act on every scene', `Act|1|1|2|2\nScene|1|2|1|2\n${LOOKS}`],
    ['locations', `Actor|1.1|1.2|2.1|2.2\nLocation|Palace|Hut|Wood|Wood\n${LOOKS}`],
    ['unheaded locations', `Actor|1.1|1.2|2.1|2.2\n|Palace|Hut|Wood|Wood\n${LOOKS}`],
    ['a line of text among marks', `Character|Actor|1.1|1.2|2.1|2.2\nWeather||Sun|Rain|Fog|Fog\n${MARKS}`],
    [
      'totals',
      'Character|Actor|1|2|3|4|Total\nPuck|Kit|1|||1|2\nSnug|Kit||1|||1\nFlute|Tom|1|1|||2\nMote|Tom|||1|1|2\nTOTAL||2|2|1|2|7',
    ],
    ['lettered scenes', `Character|Actor|N|O|P|Q\n${MARKS}`],
    [
      'a count of scenes',
      'Actor|Hut|Wood|Ball|Road|Scenes\nKit|Puck|Snug||Puck|3\nTom|Flute|Flute|Mote|Mote|4',
    ],
    [
      'flags between the scenes',
      'Actor|1.1|QC|1.2|2.1|2.2\nKit|Puck|Y|Snug||Puck\nTom|Flute||Flute|Mote|Mote',
    ],
    ['numbers called Dance and Company', `Actor|Opening|Dance|Company|Finale\n${LOOKS}`],
    ['unheaded totals', `Actor|1.1|1.2|2.1|2.2\n${LOOKS}\n|2|2|1|2`],
    [
      'counts under other headings',
      'Actor|1.1|1.2|2.1|2.2|Outfits needed\nKit|Puck|Snug||Puck|2\nTom|Flute|Flute|Mote|Mote|2\nBodies|2|2|1|2',
    ],
    [
      'numbered parts',
      '#|Character|Actor|1|2|3|4\n1|Puck|Kit|x|||x\n2|Snug|Kit||x\n3|Flute|Tom|x|x\n4|Mote|Tom|||x|x',
    ],
    [
      'an actor written once',
      'Actor|Character|1|2|3|4\nKit|Puck|x|||x\n|Snug||x\nTom|Flute|x|x\n"|Mote|||x|x',
    ],
    [
      'an actor above their characters',
      'Actor|Character|1|2|3|4\nKit\n|Puck|x|||x\n|Snug||x\nTom\n|Flute|x|x\n|Mote|||x|x',
    ],
    [
      'actors last',
      'Character|1|2|3|4|Actor\nPuck|x|||x|Kit\nSnug||x|||Kit\nFlute|x|x|||Tom\nMote|||x|x|Tom',
    ],
    ['mixed letter case', 'actor|1|2|3|4\nKit|Puck|Snug|SNUG|puck\nTom|Flute|flute |Mote|MOTE'],
    ['dittos and dashes', 'Actor|1|2|3|4\nKit|Puck|Snug|-|Puck\nTom|Flute|"|Mote|same'],
    ['blank lines', 'Actor|1|2||3|4\n\nKit|Puck|Snug|||Puck\n\nTom|Flute|Flute||Mote|Mote'],
    [
      'an interval written in the cells',
      'Actor|1|2||3|4\nKit|Puck|Snug|INTERVAL||Puck\nTom|Flute|Flute|INTERVAL|Mote|Mote',
    ],
    [
      'a remark in place of a mark',
      `Character|Actor|1.1|1.2|2.1|2.2\n${MARKS.replace('Kit|x', 'Kit|asleep')}`,
    ],
  ])('a chart may have %s', (_name, sheet) => {
    const proposal = propose(sheet);
    expect(listLookChanges(proposal)).toEqual(EXPECTED);
    expect(proposal.problems.join()).not.toContain('Nobody plays');
  });

  test.each([
    'Page',
    'Time',
    'Count',
    'Prologue',
    'Dancer',
    'Player',
    'Assistant',
    'First Fairy',
    '1st Lord',
  ])('%s can be a character', (name) => {
    const proposal = propose(buildMarksSheet({}).replace('Puck', name));
    expect(listLookChanges(proposal)).toContain(`Kit: ${name} > Snug`);
  });

  test.each(['Min', 'Page', 'Vi', 'Day'])('%s can be a performer', (name) => {
    const proposal = propose(`Actor|1.1|1.2|2.1|2.2\n${LOOKS.replace('Kit', name)}`);
    expect(listLookChanges(proposal)).toContain(`${name}: Puck > Snug`);
  });

  test.each(['Oberon / Theseus', 'Oberon/Theseus', 'Oberon → Theseus', 'Oberon, then Theseus'])(
    '"%s" is a change within the scene',
    (cell) => {
      const { content } = propose(`Actor|4.1|5.1\nKit|${cell}|Theseus\nTom|Mote|Mote`);
      expect(content.changes).toMatchObject([
        { cueLabel: '4.1', fromLook: 'Oberon', toLook: 'Theseus', isBackToBack: true },
      ]);
    },
  );

  test('the slash of "w/" does not split a look', () => {
    expect(listLookChanges(propose('Actor|1|2\nKit|Dress w/ apron|3/4 coat\nTom||Mote'))).toEqual([
      'Kit: Dress w/ apron > 3/4 coat',
    ]);
  });

  test('costume numbers are looks', () => {
    expect(listLookChanges(propose('Actor|1.1|1.2|1.3\nKit|1|1|2\nTom|1||1'))).toEqual(['Kit: 1 > 2']);
  });

  test('marks may stand against costumes', () => {
    const sheet = 'Actor|Costume|1|2|3\nKit|Rags|x|x|\n|Gown|||x\nTom|Suit|x||x';
    expect(listLookChanges(propose(sheet))).toEqual(['Kit: Rags > Gown']);
  });

  test('several performers may share a character', () => {
    const sheet = 'Character|Actor|1|2\nPuck|Kit|x|\nMote|Tom|x|\nFairies|Kit & Tom||x';
    expect(listLookChanges(propose(sheet))).toEqual(['Kit: Puck > Fairies', 'Tom: Mote > Fairies']);
  });

  test('scene numbers that restart are named with their act', () => {
    const { content } = propose(`||Act 1||Act 2|\nCharacter|Actor|1|2|1|2\n${MARKS}`);
    expect(content.changes.at(-1)).toMatchObject({
      cueLabel: 'Act 1 Sc 2',
      section: 'Act 1',
      notes: 'Next on in Act 2 Sc 2, after 1 scene off.',
    });
  });

  test.each([
    ['Length', '2:00|3:00|1:30|4:00'],
    ['Running time', '0:02:00|0:03:00|0:01:30|0:04:00'],
    ['Duration', '2:00:00|3:00:00|1:30:00|4:00:00'],
    ['Mins', '2|3|1.5|4'],
    ['Scene length (s)', '120|180|90|240'],
    ['Approx. time', "2 min|3 mins|1m30|4'"],
    ['TIME', '2.00|3.00|1.30|4.00'],
    ['Length', '2|3|1.5|4'],
    ['', '2:00|3:00|1:30|4:00'],
    ['Plays for', '2:00|3:00|1:30|4:00'],
    ['Starts', '0:00|2:00|5:00|6:30'],
  ])('lengths headed "%s" may be %s', (heading, lengths) => {
    const { content } = propose(`Actor|1.1|1.2|2.1|2.2\n${LOOKS}\n${heading}|${lengths}`);
    expect(content.changes.map((change) => [change.windowStartSec, change.windowLengthSec])).toEqual([
      [120, null],
      [300, null],
      [300, 90],
    ]);
  });
});

test.each([
  [
    'titles and a key',
    'A Midsummer Night’s Dream\nScene chart||Updated 3 May\n\nActor|1|2|3|4\nKit|Puck|Snug||Puck\nTom|Flute|Flute|Mote|Mote\n\nKey: blank means off stage',
  ],
  ['a margin', '||Scene chart\n|Actor|1|2|3|4\n|Kit|Puck|Snug||Puck\n|Tom|Flute|Flute|Mote|Mote'],
  [
    'a title as wide as the chart',
    'Show:|Dream|Date:|3 May\nActor|1|2|3|4\nKit|Puck|Snug||Puck\nTom|Flute|Flute|Mote|Mote',
  ],
  [
    'act headings between the rows',
    'Scene|Kit|Tom\nACT 1\n1|Puck|Flute\n2|Snug|Flute\nINTERVAL\nACT 2\n1||Mote\n2|Puck|Mote',
  ],
  [
    'a block for each act',
    'Act 1\nActor|1|2\nKit|Puck|Snug\nTom|Flute|Flute\nAct 2\nActor|1|2\nKit||Puck\nTom|Mote|Mote',
  ],
  [
    'a block with one scene',
    'Actor|1.1|1.2|1.3\nKit|Puck|Snug\nTom|Flute|Flute|Mote\nActor|2.1\nKit|Puck\nTom|Mote',
  ],
  ['a repeated header', 'Actor|1|2|3|4\nKit|Puck|Snug||Puck\nActor|1|2|3|4\nTom|Flute|Flute|Mote|Mote'],
  [
    'merged actors above their characters',
    '|Kit||Tom|\nScene|Puck|Snug|Flute|Mote\n1|x||x\n2||x|x\n3||||x\n4|x|||x',
  ],
])('a sheet may have %s', (_name, sheet) => {
  expect(listLookChanges(proposeFromSheet(sheet))).toEqual(EXPECTED);
});

test.each([
  ['dancers down', 'Dancer|Sailors|Robots|Snow\nKit|x||x\nTom||x|x', {}],
  ['numbers down', 'Number|Kit|Tom\nSailors|x\nRobots||x\nSnow|x|x', {}],
  ['numbered songs down', '#|Song|Length|Kit|Tom\n1|Sailors|2:00|x\n2|Robots|1:00||x\n3|Snow|3:00|x|x', {}],
  [
    'no headings, once the user has answered',
    '|Kit|Tom\nSailors|x\nRobots||x\nSnow|x|x',
    { isTransposed: true, areNamesSwapped: true },
  ],
])('the number is the look in a recital chart with %s', (_name, sheet, answers) => {
  expect(listLookChanges(proposeFromSheet(sheet, answers))).toEqual([
    'Kit: Sailors > Snow',
    'Tom: Robots > Snow',
  ]);
});

test('numbered scenes across make a chart under any corner cell', () => {
  const proposal = proposeFromSheet('Henry V|Sc 1|Sc 2\nKit|Chorus|Boy\nTom|Nym|Gower');
  expect(listLookChanges(proposal)).toEqual(['Kit: Chorus > Boy', 'Tom: Nym > Gower']);
});

test.each(['Puck (enters late)', 'Puck*', 'QC', 'Changing'])('%p is not another look', (cell) => {
  expect(listLookChanges(proposeFromSheet(`Actor|1|2|3\nKit|Puck|${cell}|Snug`))).toEqual([
    'Kit: Puck > Snug',
  ]);
});

test('a slash before a lowercase word is part of the look', () => {
  expect(listLookChanges(proposeFromSheet('Actor|1|2\nKit|Black/white suit|Snug'))).toEqual([
    'Kit: Black/white suit > Snug',
  ]);
});

test('ditto marks that outnumber the looks are not marks of presence', () => {
  expect(listLookChanges(proposeFromSheet('Actor|1|2|3|4\nKit|Puck|"||Snug\nTom|Flute|"|"|"'))).toEqual([
    'Kit: Puck > Snug',
  ]);
});
