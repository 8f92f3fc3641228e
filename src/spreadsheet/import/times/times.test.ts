import {
  buildColumnCsv,
  inspectContent,
  proposeWithAnswer,
  readChanges,
} from '../../../../test/support/spreadsheets';
import { DEFAULT_CHOICES, setAnswer } from '../importChoices';
import { readSpreadsheetText } from '../importFile';
import { buildProposal } from '../proposal';

async function readLengths(heading, texts) {
  return (await readChanges(buildColumnCsv(heading, ...texts))).map((change) => change.windowLengthSec);
}

async function readStarts(csv) {
  return (await readChanges(csv)).map((change) => change.windowStartSec);
}

describe('a length', () => {
  test.each([
    ['1 1/2 min', 90],
    ['1½ minutes', 90],
    ['1/2 min', 30],
    ['half a minute', 30],
    ['a minute and a half', 90],
    ['two minutes', 120],
    ['forty-five seconds', 45],
    ['0:45 (QC)', 45],
    ['20 sec!!', 20],
    ['45?', 45],
    ['45*', 45],
    ['45 (tight)', 45],
    ['30s - very tight', 30],
    ['only 20 secs', 20],
    ['FAST 0:25', 25],
    ['2 min+', 120],
    ['40s (was 60s)', 40],
    ['2 pages (about 90s)', 90],
    ['30-45s', 30],
    ['45 sec/1 page', 45],
    ['1 to 2 min', 60],
    ['45 sec approx.', 45],
    ['1 min-ish', 60],
    ['1 min 30 (ish)', 90],
  ])('of %p is %i s', async (text, expected) => {
    expect(await readLengths('Length', [text])).toEqual([expected]);
  });

  test.each([
    '2 pages',
    '16 bars',
    '<1 min',
    'under a minute',
    '1 song',
    'all of scene 2',
    '2 x 30s',
    '0',
    '1 page + 20s',
  ])('of %p is not timed', async (text) => {
    expect(await inspectContent(buildColumnCsv('Length', text))).toMatchObject({
      changes: [{ windowLengthSec: null, notes: `Length: ${text}` }],
      problems: [expect.stringContaining(`Row 2, Length: “${text}”`)],
    });
  });
});

describe('a column of lengths', () => {
  test.each([
    [
      ['0:45:00', '1:15:00'],
      [45, 75],
    ],
    [
      ['00:20:00', '00:30:00'],
      [20, 30],
    ],
    [
      ['0:45:00', '0:01:05'],
      [45, 65],
    ],
    [
      ['45:00', '30:00'],
      [45, 30],
    ],
    [
      ['12:45:00 AM', '01:15:00 AM'],
      [45, 75],
    ],
    [
      ['2', '3', '10'],
      [120, 180, 600],
    ],
    [
      ['2.00', '1.30', '0.45'],
      [120, 90, 45],
    ],
    [
      ['2', '1.3', '0.45'],
      [120, 90, 45],
    ],
    [
      ['1.5', '0.75', '2'],
      [90, 45, 120],
    ],
    [
      ['45', '1.30'],
      [45, 90],
    ],
    [
      ['45', '2', '30'],
      [45, 2, 30],
    ],
  ])('of %j is questioned and read as %j', async (texts, expected) => {
    const { changes, problems } = await inspectContent(buildColumnCsv('Length', ...texts));
    expect(changes.map((change) => change.windowLengthSec)).toEqual(expected);
    expect(problems[0]).toMatch(/^In the column “Length”, how long is/);
  });

  test.each([
    ['Length', ['1:00', '2:00', '20:00'], [60, 120, 1200]],
    ['Length', ['0:00:45', '0:15:00'], [45, 900]],
    ['Length', ['45.0', '30.0'], [45, 30]],
    ['Length (min)', ['2', '15'], [120, 900]],
    ['Length (sec)', ['6', '8'], [6, 8]],
  ])('headed %p of %j is read as %j with no question', async (heading, texts, expected) => {
    const { changes, problems } = await inspectContent(buildColumnCsv(heading, ...texts));
    expect([changes.map((change) => change.windowLengthSec), problems]).toEqual([expected, []]);
  });

  test('takes the other reading as a whole', () => {
    const { content } = proposeWithAnswer(buildColumnCsv('Length', '45:00', '30:00'), '45 minutes');
    expect(content.changes).toMatchObject([{ windowLengthSec: 2700 }, { windowLengthSec: 1800 }]);
  });
});

describe('exits and entrances', () => {
  test.each([
    ['7:42 PM', '7:44 PM', 720, 120],
    ['7.42pm', '7.44pm', 720, 120],
    ['7:42', '7:44 p.m.', 720, 120],
    ['7:42', '7:44', 720, 120],
    ['19:42', '19:44', 720, 120],
    ['19:42:10', '19:43:00', 730, 50],
    ['11:59 AM', '12:01 PM', 1740, 120],
    ['11:59 PM', '12:01 AM', 1740, 120],
    ['19h42', '19h44', 720, 120],
    ['0:12', '0:14', 720, 120],
    ['12.10', '13.00', 730, 50],
    ['12:10:00', '13:00:00', 730, 50],
    ['45:10:00', '46:00:00', 2710, 50],
    ['12:12:10 AM', '12:13:00 AM', 730, 50],
    ['1:12:00', '1:14:00', 4320, 120],
  ])('%s to %s start at %i s and last %i s', async (exit, entrance, windowStartSec, windowLengthSec) => {
    expect(await readChanges(`Cue,Exit,Entrance\nQ3,${exit},${entrance}`)).toMatchObject([
      { windowStartSec, windowLengthSec },
    ]);
  });

  test('times of day count from a curtain time in the title', async () => {
    expect(await readStarts('Curtain up 7:15\nCue,Exit\nQ3,7:42 PM')).toEqual([1620]);
  });

  test('times of day count from a typed curtain time', () => {
    const choices = setAnswer(DEFAULT_CHOICES, 'curtain', String(7 * 3600 + 35 * 60));
    const { content } = buildProposal(readSpreadsheetText('Cue,Exit\nQ3,7:42 PM'), choices);
    expect(content.changes).toMatchObject([{ windowStartSec: 420 }]);
  });

  test('starts within one evening are times of day', async () => {
    expect(await readStarts(buildColumnCsv('Start', '19:42', '20:15', '21:05'))).toEqual([720, 2700, 5700]);
  });

  test('a heading can state hours and minutes', async () => {
    expect(await readStarts(buildColumnCsv('Start (h:mm)', '1:15'))).toEqual([4500]);
  });

  test('where the times of a row disagree, the shorter window counts', async () => {
    expect(await inspectContent('Cue,Exit,Entrance,Length\nQ3,10:00,10:30,45')).toMatchObject({
      changes: [{ windowLengthSec: 30 }],
      problems: [expect.stringContaining('disagrees')],
    });
  });
});

describe('a clock that restarts', () => {
  const TWO_ACTS = 'Cue,Actor,Start,Length\nAct 1\nQ1,Orla,42:00,45\nAct 2\nQ2,Tavi,3:00,45';

  test.each([
    ['under an act heading', TWO_ACTS],
    ['after the interval', 'Cue,Actor,Start,Length\nQ1,Orla,42:00,45\nINTERVAL\nQ2,Tavi,3:00,45'],
    ['with an Act column', 'Act,Cue,Actor,Start\nI,Q1,Orla,42:00\nII,Q2,Tavi,3:00'],
    ['with the act in the scene number', 'Scene,Actor,Start,Length\n1.6,Orla,42:00,45\n2.1,Tavi,3:00,45'],
  ])('%s continues after the act before', async (_, csv) => {
    expect(await readStarts(csv)).toEqual([2520, 2880]);
  });

  test('with no heading is found where the cue numbers go on', async () => {
    expect(await readStarts(buildColumnCsv('Start', '42:00', '3:00', '9:00'))).toEqual([2520, 2880, 3240]);
  });

  test('can be left as written', () => {
    expect(proposeWithAnswer(TWO_ACTS, 'The clock does not restart').content.changes[1].windowStartSec).toBe(
      180,
    );
  });

  test('is not inferred from a sheet that is sorted by performer', async () => {
    expect(
      await readStarts('Actor,Scene,Start,Length\nOrla,2.1,50:00,45\nTavi,1.2,10:00,45\nTavi,2.3,60:00,45'),
    ).toEqual([3000, 600, 3600]);
  });
});

test('the clock does not restart where a sheet goes on to the next performer', async () => {
  const changes = await readChanges('Cue,Start,Actor\n1,5:00,Orla\n2,50:00,Orla\n3,5:10,Tavi\n4,50:10,Tavi');
  expect(changes.map((change) => change.windowStartSec)).toEqual([300, 3000, 310, 3010]);
});

test('a time of day can have a date', async () => {
  expect(await readChanges('Cue,Exit,Entrance\nQ3,2026-03-04 19:42:00,2026-03-04 19:44:00')).toMatchObject([
    { windowLengthSec: 120 },
  ]);
});

test('lengths that a spreadsheet made hours can be mixed with true ones', async () => {
  expect(await readLengths('Length', ['0:45:00', '0:15:00', '2:00:00', '0:01:05'])).toEqual([
    45, 15, 120, 65,
  ]);
});
