import {
  buildColumnCsv,
  inspectContent,
  proposeWithAnswer,
  readChanges,
} from '../../../../test/support/spreadsheets';
import { parseDelimitedText } from '../delimitedText';
import { chooseColumnField, resolveLayout } from './sheetLayout';

const LOOKS = { fromLook: 'Maid', toLook: 'Queen' };
const WINDOW = { windowStartSec: 730, windowLengthSec: 50 };

test.each([
  'From,To',
  'Changing From,Changing Into',
  'Changes out of,Changes into',
  'Current Costume,Next Costume',
  'Old look,New look',
  'Costume Off,Costume On',
  'Takes off,Puts on',
  'Out,In',
  'OFF,ON',
  'Costume 1,Costume 2',
  'Costume (before),Costume (after)',
  'Exits as,Enters as',
  'Wearing,Change to',
  'Costume,Next costume',
  'Character,Becomes',
  'Remove,Add',
  'Before,After',
  'Outgoing outfit,Incoming outfit',
  'Coming out of,Going into',
  'From Character,To Character',
  'Previous look,Next look',
  'Was,Now',
  'Starts in,Ends in',
  'Top look,Changes to',
  'Previous,Next',
  'Prior look,Following look',
  'Initial costume,Final costume',
  'Exiting as,Entering as',
  'Comes off in,Goes on in',
  'Worn before,Worn after',
  'Was wearing,Now wearing',
  'Switch from,Switch to',
  'Existing,New',
  'Undress,Dress',
  'Strike,Preset',
])('%p are the looks', async (headings) => {
  expect(await readChanges(`Page,Actor,${headings}\n8,Orla,Maid,Queen`)).toMatchObject([
    { cueLabel: '8', ...LOOKS },
  ]);
});

test.each([
  'Exit,Entrance',
  'Exit Time,Enter Time',
  'Time Off,Time On',
  'Off at,Back on at',
  'Out,In',
  'From,To',
  'Leaves,Returns',
  'Start,End',
  'Exits (mm:ss),Re-enters (mm:ss)',
  'Offstage,Onstage',
  'Time of exit,Time of entrance',
  'Exit,Next entrance',
  'Off,Due on',
  'Leaves stage,Return time',
  'Departs,Arrives',
  'Window opens,Window closes',
  'Available from,Available until',
  'Free from,Needed by',
  'Starts,Done by',
  'Start,Stop',
])('%p are the exit and the entrance', async (headings) => {
  expect(await readChanges(`Cue,Actor,${headings}\nQ3,Orla,12:10,13:00`)).toMatchObject([WINDOW]);
});

test.each([
  'Length',
  'Time',
  'Time Allotted',
  'Allowed time',
  'Time avail.',
  'Seconds available',
  'Gap',
  'Time offstage',
  'Time off',
  'Turnaround',
  'How long?',
  'Time to change',
  'Change Time',
  'Length of change',
  'QC time',
  'Time until entrance',
  'Time between scenes',
  'Amount of time',
  'Window (m:ss)',
  'Changeover',
  'Timeframe',
  'Len',
])('%p is the window length', async (heading) => {
  expect(await readChanges(buildColumnCsv(heading, '0:45'))).toMatchObject([
    { windowStartSec: null, windowLengthSec: 45 },
  ]);
});

test.each([
  'Change Time',
  'Time needed',
  'Est. time',
  'Takes',
  'Length',
  'Actual',
  'Time required',
  'Rehearsed time',
  'Average time',
  'Time to dress',
  'Time in rehearsal',
  'Stopwatch',
  'Duration',
  'Time to change',
])('%p beside the time available becomes one step', async (heading) => {
  expect(await readChanges(`Cue,Actor,${heading},Time available\nQ3,Orla,0:50,0:40`)).toMatchObject([
    { windowLengthSec: 40, steps: [{ description: 'Whole change', durationSec: 50 }], bufferSec: -10 },
  ]);
});

test.each([
  [
    'pages beside times',
    'Actor,Exit Pg,Exit,Entrance Pg,Entrance\nOrla,7,12:10,8,13:00',
    { cueLabel: '7', ...WINDOW },
  ],
  ['an Exit column of pages', 'Actor,Exit,Exit time,Enter,Enter time\nOrla,7,12:10,8,13:00', WINDOW],
  [
    'Exit and Enter as sides',
    'Cue,Actor,Exit,Enter,Time\nQ3,Orla,SL,USR,0:45',
    { exitArea: 'SL', entranceArea: 'USR', windowLengthSec: 45 },
  ],
  [
    'Exit and Entrance as scenes',
    'Actor,Exit,Entrance,Time\nOrla,1.2,1.3,45s',
    { cueLabel: '1.2', windowStartSec: null, windowLengthSec: 45 },
  ],
  ['Time after each page', 'Actor,Exit Page,Time,Entrance Page,Time\nOrla,7,12:10,8,13:00', WINDOW],
  ['sides and pages beside the times', 'Cue,Exit,Entrance\nQ3,SL 12:10,p.8 / 13:00', WINDOW],
  ['an entrance in other words', 'Cue,Must be on by,Has\nQ3,13:00,50', WINDOW],
  ['a flag with a remark', 'Scene,Actor,QC (Y/N),Length\n1.2,Orla,Yes - tight,45', { cueLabel: '1.2' }],
  ['timed steps under Notes', 'Cue,Length,Notes\nQ3,45,Wig (8s); Gown (40s)', { bufferSec: -3 }],
  ['a flag headed Quick change', 'Quick change,Page,Actor,Length\nYes,8,Orla,45', { cueLabel: '8' }],
  ['a tick headed QC', 'QC,Song,Actor,Length\n✓,Finale,Orla,45', { cueLabel: 'Finale' }],
  ['a flag headed Dresser', 'Cue,Actor,Dresser?,Crew\nQ3,Orla,Y,Pim', { dressers: ['Pim'] }],
  ['a number of dressers', 'Cue,Actor,Dressers\nQ3,Orla,2', { dressers: [], teamSize: 2 }],
  [
    'a count beside names',
    'Cue,Actor,No. of dressers,Dresser notes,Assigned dressers\nQ3,Orla,2,Quiet,Pim',
    { dressers: ['Pim'], teamSize: 2, notes: 'Quiet' },
  ],
  ['a superseded column', 'Cue,Actor,Dresser (old),Dresser\nQ3,Orla,Wren,Pim', { dressers: ['Pim'] }],
  ['Wardrobe beside Dresser', 'Cue,Actor,Wardrobe,Dresser\nQ3,Orla,Blue gown,Pim', { dressers: ['Pim'] }],
  [
    'several dresser columns',
    'Cue,Dresser 1,Dresser 2\nQ3,Kim and Sam,kim + Zoë',
    { dressers: ['Kim', 'Sam', 'Zoë'] },
  ],
  ['a cast of a color', 'Cue,Cast,Name,Length\nQ3,Red,Orla,45', { performer: 'Orla' }],
  ['a cast of a letter', 'Cue,Cast,Role,Length\nQ3,B,Clara,45', { performer: 'Clara' }],
  [
    'a character before the actor',
    'Cue,Character,Understudy,Played by,Length\nQ3,Bess,Tavi,Orla,45',
    { performer: 'Orla' },
  ],
  ['Who beside Actor', 'Cue,Who,Actor,Length\nQ3,Pim,Orla,45', { performer: 'Orla', dressers: ['Pim'] }],
  ['a setting before the station', 'Cue,Actor,Where,Place\nQ3,Orla,Forest,SR wing', { station: 'SR wing' }],
  ['a setting alone', 'Cue,Actor,Location,Length\nQ3,Orla,The orchard,45', { station: null }],
  [
    'a preset location',
    'Cue,Actor,Preset location,QC area\nQ3,Orla,SR rack,SL booth',
    { station: 'SL booth' },
  ],
  ['a dressing room beside a side', 'Cue,Actor,Dressing room,Side\nQ3,Orla,4,SL', { station: 'SL' }],
  [
    'the length of a scene',
    'Cue,Actor,Scene length,Time,Dresser\nQ3,Orla,4:00,0:45,Pim',
    { windowLengthSec: 45 },
  ],
  [
    'Change time beside both times',
    'Cue,Exit,Entrance,Change time\nQ3,12:10,13:00,0:30',
    { ...WINDOW, totalSec: 30 },
  ],
  ['Time as the start', 'Cue,Actor,Time,Length\nQ3,Orla,12:10,50', WINDOW],
  ['a window as a range', 'Cue,Actor,Window\nQ3,Orla,12:10 – 13:00', WINDOW],
  ['an entrance and a length', 'Cue,Actor,Back on,Gap\nQ3,Orla,13:00,50s', WINDOW],
  ['first and last names', 'Cue,First name,Last name,Length\nQ3,Orla,Venn,45', { performer: 'Orla Venn' }],
  ['an Act column', 'Act,Scene,Actor,Length\n2,4,Orla,45', { section: 'Act 2', cueLabel: '4' }],
  ['unknown columns', 'Cue,Notes,Wig\nQ3,Quiet,Red', { notes: 'Quiet\nWig: Red' }],
  ['a deadline and a length', 'Cue,Actor,Deadline,Window\nQ3,Orla,13:00,50', WINDOW],
  [
    'costumes beside characters',
    'Cue,Actor,Old role,New role,Old costume,New costume\nQ3,Orla,Bess,Anne,Maid,Queen',
    LOOKS,
  ],
  [
    'Duration beside a step',
    'Cue,Actor,Step,Duration\nQ3,Orla,Wig,8',
    { windowLengthSec: null, totalSec: 8 },
  ],
  [
    'step times that a spreadsheet made hours',
    'Cue,Length,Step,Time\nQ3,0:45:00,Wig,0:08:00\n,,Gown,0:30:00',
    { windowLengthSec: 45, totalSec: 38 },
  ],
  [
    'a time needed beside one step',
    'Cue,Needs,Window,Step\nQ3,50,45,Gown',
    { steps: [{ description: 'Gown', durationSec: 50 }] },
  ],
  ['a sum of step times', 'Cue,Steps,Seconds\nQ3,Wig; Boots,8+5', { totalSec: 13 }],
  ['sides under any heading', 'Cue,Actor,Meet at\nQ3,Orla,SL', { station: 'SL' }],
  ['Help from as dressers', 'Cue,Actor,Help from\nQ3,Orla,Pim', { dressers: ['Pim'], fromLook: null }],
  ['lettered crew', 'Cue,Actor,Crew\nQ3,Orla,A', { dressers: ['A'] }],
  [
    'groups above their last subheading',
    'Cue,,Exit,,Entrance\n,Side,Time,Side,Time\nQ3,SL,12:10,SR,13:00',
    { ...WINDOW, exitArea: 'SL', entranceArea: 'SR' },
  ],
  ['a row of units', 'Cue,Length\n-,(min)\nQ3,2', { windowLengthSec: 120 }],
  [
    'groups above subheadings',
    'Cue,Actor,Off,,On,,Look,\n,,Pg,Time,Pg,Time,Old,New\nQ3,Orla,7,12:10,8,13:00,Maid,Queen',
    { ...WINDOW, ...LOOKS },
  ],
  [
    'groups above a full header',
    ',,Exit,,Entrance,,\nCue,Actor,Time,Side,Time,Side,Dresser\nQ3,Orla,12:10,SL,13:00,SR,Pim',
    { ...WINDOW, exitArea: 'SL', station: null, dressers: ['Pim'] },
  ],
  [
    'Time above its kinds',
    'Cue,Actor,Time,,Dressers,\n,,Needed,Available,Lead,Second\nQ3,Orla,30,50,Pim,Wren',
    { windowLengthSec: 50, totalSec: 30, dressers: ['Pim', 'Wren'] },
  ],
  [
    'Time above Out and In',
    'Cue,Actor,Time,,Costume,\n,,Out,In,Out,In\nQ3,Orla,12:10,13:00,Maid,Queen',
    { ...WINDOW, ...LOOKS },
  ],
  [
    'groups that add nothing',
    'When,,Who,,What,\nCue,Length,Actor,Dresser,From,To\nQ3,50,Orla,Pim,Maid,Queen',
    { performer: 'Orla', ...LOOKS },
  ],
])('reads %s', async (_, text, expected) => {
  expect(await readChanges(text)).toMatchObject([expected]);
});

test('two columns are the looks if each change starts in the look that the last one ended in', async () => {
  expect(
    await readChanges('Cue,Actor,Von,Nach,Dresser\nQ3,Orla,Maid,Queen,Pim\nQ8,Orla,Queen,Ghost,Pim'),
  ).toMatchObject([LOOKS, { toLook: 'Ghost' }]);
});

test('a later header can have its columns in another order', async () => {
  const text =
    'Cue,Actor,Dresser,Length\nQ3,Orla,Pim,45\nAct 2\nCue,Length,Dresser,Performer\nQ8,30,Wren,Tavi';
  expect((await readChanges(text))[1]).toMatchObject({
    section: 'Act 2',
    performer: 'Tavi',
    dressers: ['Wren'],
    windowLengthSec: 30,
  });
});

test('a change whose names are also headings is not a header', async () => {
  expect(
    await readChanges('Cue,Actor,From,To\nQ3,Orla,Maid,Queen\nFinale,Child,Student,Dancer'),
  ).toHaveLength(2);
});

test('a column that is not recognized is reported', async () => {
  expect((await inspectContent('Cue,Actor,Pal\nQ3,Orla,Pim')).problems).toEqual([
    expect.stringContaining('“Pal” go to the notes'),
  ]);
});

test('a heading that occurs twice is reported', async () => {
  const { problems } = await inspectContent('Cue,Actor,Length,,Cue,Actor,Length\nQ3,Orla,45,,Q8,Tavi,30');
  expect(problems).toContain('Actor: Two columns have this heading. The second is kept in the notes.');
});

test('a column headed only Time can be made the start', () => {
  const { content } = proposeWithAnswer('Cue,Time\nQ3,1:30', 'When the performer exits');
  expect(content.changes).toMatchObject([{ windowStartSec: 90, windowLengthSec: null }]);
});

describe('a corrected column', () => {
  const table = parseDelimitedText('Cue,Actor,Other\nQ3,Bess,Orla');
  const choices = chooseColumnField({}, 2, 'performer');

  test('displaces the guessed column', () => {
    expect(resolveLayout(table, choices).columns.fields).toEqual(['cueLabel', 'unmapped', 'performer']);
  });

  test('survives choosing the header row', () => {
    expect(resolveLayout(table, { ...choices, headerRowIndex: 0 }).columns.fields[2]).toBe('performer');
  });
});
