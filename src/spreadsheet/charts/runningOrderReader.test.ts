import { listLookChanges, proposeFromSheet } from '../../../test/support/charts';

const EXPECTED = ['Kit: Sailors > Snow', 'Tom: Sailors > Robots'];

test.each([
  ['other headings', 'SONG|DANCERS\nSailors|Kit, Tom\nRobots|Tom, Ada\nSnow|Kit'],
  ['a running number', 'No.|Title|Who\n1|Sailors|Kit & Tom\n2|Robots|Tom and Ada\n3|Snow|Kit'],
  ['a numeric Number column', 'Number|Name|Performers\n1|Sailors|Kit; Tom\n2|Robots|Tom / Ada\n3|Snow|Kit'],
  ['an unknown title heading', 'Tableau|Cast\nSailors|Kit¶Tom\nRobots|Tom¶Ada\nSnow|Kit'],
  ['an unknown cast heading', 'Routine|Taking part tonight\nSailors|Kit, Tom\nRobots|Tom, Ada\nSnow|Kit'],
  ['acts as numbers', 'Act|Cast\nSailors|Kit, Tom\nRobots|Tom, Ada\nSnow|Kit'],
  ['pieces as numbers', 'Piece|Choreographer|Students\nSailors|Jo|Kit, Tom\nRobots|Jo|Tom\nSnow|Al|Kit'],
  ['the cast first', 'Cast|Dance\nKit, Tom|Sailors\nTom|Robots\nKit|Snow'],
  ['a name in each column', 'Number|Dancer 1|Dancer 2\nSailors|Kit|Tom\nRobots|Tom|Ada\nSnow|Kit'],
  ['names in unheaded columns', 'Number|Cast\nSailors|Kit|Tom|Bo|Cy|Di\nRobots|Tom|Ada\nSnow|Kit'],
  [
    'titles, halves and a total',
    'Spring show\n\nNumber|Length|Cast\nFirst half\nSailors|2:00|Kit, Tom\nSecond half\nRobots|1:00|Tom\nSnow|3:00|Kit\nTotal|6:00',
  ],
  ['remarks and letter case', 'Number|Cast\nSailors|Kit (solo, tap), Tom\nRobots|TOM\nSnow|kit*'],
  ['a costume column', 'Number|Cast|Costume\nSailors|Kit, Tom|Whites\nRobots|Tom, Ada|Foil\nSnow|Kit|Whites'],
  ['a row for each dancer', 'Number|Dancer\nSailors|Kit\nSailors|Tom\nRobots|Tom\nSnow|Kit'],
  ['an entrance column', 'Number|Cast|Enter from\nSailors|Kit, Tom|SL\nRobots|Tom, Ada|SR\nSnow|Kit|SL'],
])('a running order may have %s', (_name, sheet) => {
  expect(listLookChanges(proposeFromSheet(sheet))).toEqual(EXPECTED);
});

test.each(['All', 'EVERYONE', 'Full company', 'Whole cast'])('"%s" is every performer', (cast) => {
  const proposal = proposeFromSheet(`Number|Cast\nSailors|Kit, Tom\nBows|${cast}`);
  expect(listLookChanges(proposal)).toEqual(['Kit: Sailors > Bows', 'Tom: Sailors > Bows']);
});

test('"All except" leaves out the performers that it names', () => {
  const proposal = proposeFromSheet('Number|Cast\nSailors|Kit, Tom, Ada\nBows|All except Tom, Ada');
  expect(listLookChanges(proposal)).toEqual(['Kit: Sailors > Bows']);
});

test.each(['|Interval|15:00', 'INTERMISSION (15 min)', '|15-minute break', '|Interval|15 mins|-'])(
  'the row "%s" adds 15 minutes to a window',
  (row) => {
    const { content } = proposeFromSheet(
      `#|Number|Length|Cast\n1|Sailors|2:00|Kit, Tom\n${row}\n2|Snow|3:00|Kit`,
    );
    expect(content.changes).toMatchObject([
      { windowStartSec: 120, windowLengthSec: 900, isBackToBack: false },
    ]);
  },
);

test('a missing length empties only the times that depend on it', () => {
  const { content } = proposeFromSheet(
    'Number|Length|Cast\nSailors|2:00|Kit, Ada\nRobots|TBC|Bo\nSnow|1:00|Kit, Tom\nRain|0:40|Cy\nSun|1:00|Tom',
  );
  expect(content.changes).toMatchObject([
    { performer: 'Kit', windowStartSec: 120, windowLengthSec: null },
    { performer: 'Tom', windowStartSec: null, windowLengthSec: 40 },
  ]);
});

test.each(['7:30|7:34|7:41', '19:30|19:34|19:41', '7:30 PM|7:34 PM|7:41 PM'])(
  'the times of day %s are not lengths',
  (times) => {
    const [first, second, third] = times.split('|');
    const { content, problems } = proposeFromSheet(
      `Time|Number|Cast\n${first}|Sailors|Kit, Ada\n${second}|Robots|Tom\n${third}|Snow|Kit`,
    );
    expect(content.changes).toMatchObject([{ windowStartSec: null, windowLengthSec: null }]);
    expect(problems).toEqual([expect.stringContaining('“Time” is not used')]);
  },
);

test('a list of characters takes their performers from the brackets', () => {
  const proposal = proposeFromSheet(
    'Scene|Characters\n1.1|Puck (Kit), Mote (Tom)\n1.2|Snug (Kit), Mote (Tom)',
  );
  expect(listLookChanges(proposal)).toEqual(['Kit: Puck > Snug']);
});

test.each([
  ['only solos', 'Number|Length|Dancer\nSailors|2:00|Kit\nRobots|3:00|Tom\nSnow|2:30|Kit'],
  ['a row for each dancer', 'Number|Length|Dancer\nSailors|2:00|Tom\n||Kit\nRobots|3:00|Ada\nSnow|2:30|Kit'],
  [
    'classes for titles',
    'Class|Music length|Cast\nSailors|2:00|Kit, Tom\nRobots|3:00|Ada, Jo\nSnow|2:30|Kit',
  ],
  ['an unknown length heading', 'Sketch|Approx|Cast\nSailors|2:00|Kit, Tom\nRobots|3:00|Ada\nSnow|2:30|Kit'],
  [
    'remarks on lengths',
    'Number|Length|Cast\nSailors|2:00 (approx)|Kit, Tom\nRobots|3 min?|Ada\nSnow|2:30|Kit',
  ],
  [
    'lengths shown as times of day',
    'Number|Length|Cast\nSailors|02:00:00 AM|Kit, Tom\nRobots|03:00:00 AM|Ada\nSnow|02:30:00 AM|Kit',
  ],
  ['lengths in the titles', 'Number|Cast\nSailors (2:00)|Kit, Tom\nRobots (3 min)|Ada\nSnow (2:30)|Kit'],
  [
    'cues and entrances',
    'Number|Length|Cast|LX cue|Enter from|Exit to\nSailors|2:00|Kit, Tom|1|SL|SR\nRobots|3:00|Ada, Jo|5|SL|SL\nSnow|2:30|Kit|9|SR|SR',
  ],
])('a running order with %s gives the window', (_name, sheet) => {
  expect(proposeFromSheet(sheet).content.changes).toMatchObject([
    { performer: 'Kit', fromLook: 'Sailors', toLook: 'Snow', windowStartSec: 120, windowLengthSec: 180 },
  ]);
});

test('a ditto mark repeats the cast', () => {
  const proposal = proposeFromSheet('Number|Cast\nSailors|Kit, Tom\nRobots|"\nSnow|Ada, Jo');
  expect(listLookChanges(proposal)).toEqual(['Kit: Sailors > Robots', 'Tom: Sailors > Robots']);
});
