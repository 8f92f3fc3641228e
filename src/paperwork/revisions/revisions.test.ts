import * as v from 'valibot';
import {
  approveAll,
  buildProduction,
  context,
  editChange,
  getRecordId,
  setVenue,
} from '../../../test/support/builders';
import { setStatus } from '../../edits/approval';
import { deleteChanges } from '../../edits/changes';
import { moveChange } from '../../edits/cueOrder';
import { buildSheet } from '../sheet';
import { getSheetScope } from '../sheetScope';
import { advanceLog } from './advanceLog';
import { confirmIssue, recordExport } from './issues';
import { revisionLogSchema } from './revisionLog';
import { listAffectedSheets, listDifferences } from './revisionSummary';

const original = setVenue(
  approveAll(
    buildProduction([
      { performer: 'Ada', fromLook: 'Maid', toLook: 'Queen', exitArea: 'Left' },
      { performer: 'Bo', dressers: ['Sam'] },
      { performer: 'Cy', dressers: ['Kim', 'Sam'] },
      { performer: 'Ada', fromLook: 'Queen', toLook: 'Maid', dressers: ['Lee'] },
    ]),
  ),
  { stations: { SR: { area: 'Right' }, SL: { area: 'Left' } }, walks: { 'Left|Right': 14 } },
);
const getDresserId = (name) => getRecordId(original, 'dresser', name);
const kimFilter = { type: 'dresser', id: getDresserId('Kim') };

/** Exports sheets as the export screen does, keeping the log as stored JSON in between. */
function createPrinter(firstType = 'tracks') {
  let storedLog = null;
  function exportSheet(
    production,
    { type = firstType, filter = null, isConfirmed = false, isChangedOnly = false } = {},
  ) {
    const log = advanceLog(storedLog, production);
    const sheet = buildSheet(production, getSheetScope(production, filter), type, new Date(), {
      log,
      isChangedOnly,
    });
    const copyKeys = sheet.parts.map((part) => part.copyKey);
    const recorded = recordExport(log, copyKeys);
    const nextLog = isConfirmed ? confirmIssue(recorded, copyKeys, filter === null) : recorded;
    storedLog = v.parse(revisionLogSchema, JSON.parse(JSON.stringify(nextLog)));
    return sheet;
  }
  exportSheet(original);
  return {
    exportSheet,
    listMarks: (production, options?) => listDifferences(exportSheet(production, options)),
    listAffected: (production) => listAffectedSheets(production, advanceLog(storedLog, production)),
  };
}

function updateRecord(listName, name, fields) {
  return {
    ...original,
    [listName]: original[listName].map((record) =>
      record.name === name ? { ...record, ...fields } : record,
    ),
  };
}

const withNote = editChange(original, 2, { notes: 'Mind the wig' });
const NOTE_MARKS = ['Kim: QC 3 (Cy) at 14:00 · Changed: Notes', 'Sam: QC 3 (Cy) at 14:00 · Changed: Notes'];
const withTwoNotes = editChange(withNote, 3, { notes: 'Mind the hem' });
const SECOND_NOTE_MARK = 'Lee: QC 4 (Ada) at 16:00 · Changed: Notes';

describe('the revision number', () => {
  test('stays the same while nothing printed differs', () => {
    expect(createPrinter().exportSheet({ ...original }, { type: 'plot' }).revision).toBe(1);
  });

  test('goes up once for any number of edits', () => {
    expect(createPrinter().exportSheet(withTwoNotes).revision).toBe(2);
  });
});

describe.each([{ title: 'Hamlet' }, { venue: 'The Studio' }])('after a rename to %j', (details) => {
  const renamed = { ...original, ...details };

  test('the revision number goes up', () => {
    expect(createPrinter().exportSheet(renamed).revision).toBe(2);
  });

  test('the difference is listed once', () => {
    expect(createPrinter().listMarks(renamed)).toEqual(['Title or venue · Changed']);
  });

  test('no track is affected', () => {
    expect(createPrinter().listAffected(renamed)).toEqual([]);
  });
});

describe('tracks mark', () => {
  test.each([
    ['an edited field', withNote, NOTE_MARKS],
    [
      'a renamed performer',
      updateRecord('performers', 'Bo', { name: 'Bob' }),
      ['Sam: QC 2 (Bob) at 12:00 · Changed: Performer'],
    ],
    [
      'a longer walk',
      setVenue(original, { walks: { 'Left|Right': 20 } }),
      ['Kim: QC 1 (Ada) at 10:00 · Changed: Walks'],
    ],
    [
      'a new piece in a preset',
      updateRecord('looks', 'Queen', { garmentNotes: 'Crown' }),
      ['Kim: Preset of Ada’s Queen · Changed'],
    ],
    [
      'a withdrawn approval',
      setStatus(original, [original.changes[1].id], 'draft', context),
      ['Sam: QC 2 (Bo) at 12:00 · Changed: Approval'],
    ],
    [
      'a carry caused by another dresser’s change',
      approveAll(editChange(original, 3, { stationId: getRecordId(original, 'station', 'SL') })),
      ['Kim: Carry of Ada’s Maid for QC 4 · New', 'Lee: QC 4 (Ada) at 16:00 · Changed: Station'],
    ],
    [
      'a change that passes to another dresser, and the gap before it',
      approveAll(editChange(original, 3, { dresserIds: [getDresserId('Sam')] })),
      [
        'Sam: QC 3 (Cy) at 14:00 · Changed: What comes next',
        'Sam: QC 4 (Ada) at 16:00 · New',
        'Lee: QC 4 (Ada) at 16:00 · Removed',
      ],
    ],
    ['nothing for a new cue number alone', editChange(original, 3, { cueOrder: 9 }), []],
  ])('%s', (_, edited, expected) => {
    expect(createPrinter().listMarks(edited)).toEqual(expected);
  });
});

test('the plot marks rows that change order', () => {
  expect(createPrinter('plot').listMarks(moveChange(original, 1, 2))).toEqual([
    'QC 3 (Cy) at 14:00 · Changed: Order',
    'QC 2 (Bo) at 12:00 · Changed: Order',
  ]);
});

test('the Run Sheet lists a change that went back to draft as removed', () => {
  expect(createPrinter('run').listMarks(editChange(original, 1, { windowLengthSec: 50 }))).toEqual([
    'QC 2 (Bo) at 12:00, back in draft · Removed',
  ]);
});

describe('marks survive', () => {
  test.each([
    ['a dismissed share', {}],
    ['an export that went out', { isConfirmed: true }],
    ['the export of another sheet', { type: 'plot', isConfirmed: true }],
    ['the export of one track', { filter: kimFilter, isConfirmed: true }],
  ])('%s', (_, options) => {
    const printer = createPrinter();
    printer.exportSheet(withNote, options);
    expect(printer.listMarks(withNote)).toEqual(NOTE_MARKS);
  });
});

describe('the next revision', () => {
  test.each([
    ['keeps the marks of a dismissed share', {}, NOTE_MARKS],
    ['drops the marks that went out', { isConfirmed: true }, []],
    ['keeps marks when only another sheet went out', { type: 'plot', isConfirmed: true }, NOTE_MARKS],
    [
      'keeps the marks of whoever did not get their track',
      { filter: kimFilter, isConfirmed: true },
      [NOTE_MARKS[1]],
    ],
  ])('%s', (_, options, expectedEarlierMarks) => {
    const printer = createPrinter();
    printer.exportSheet(withNote, options);
    expect(printer.listMarks(withTwoNotes)).toEqual([...expectedEarlierMarks, SECOND_NOTE_MARK]);
  });

  test('still lists a removal that has not gone out', () => {
    const printer = createPrinter();
    const shortened = deleteChanges(original, [original.changes[1].id]);
    printer.exportSheet(shortened, { type: 'plot', isConfirmed: true });
    expect(printer.listMarks(editChange(shortened, 0, { notes: 'Later' }))).toContain(
      'Sam: QC 2 (Bo) at 12:00 · Removed',
    );
  });
});

test('only the changed tracks can be exported', () => {
  const { parts } = createPrinter().exportSheet(withNote, { isChangedOnly: true });
  expect(parts.map((part) => part.heading)).toEqual(['Kim', 'Sam']);
});

test('a sheet is affected until it has gone out', () => {
  const printer = createPrinter('run');
  printer.exportSheet(withNote, { type: 'tracks', filter: kimFilter, isConfirmed: true });
  expect(printer.listAffected(withNote)).toEqual([
    { type: 'tracks', headings: ['Sam'] },
    { type: 'performers', headings: ['Cy'] },
    { type: 'stations', headings: ['SR'] },
  ]);
});

test('a sheet that was never exported is not affected once the revision has gone out for everyone', () => {
  const printer = createPrinter('tracks');
  printer.exportSheet(withNote, { isConfirmed: true });
  expect(printer.listAffected(withNote)).toEqual([]);
});

test('a dresser who is out gets no sheet', () => {
  const withoutLee = deleteChanges(updateRecord('dressers', 'Lee', { isOut: true }), [
    original.changes[3].id,
  ]);
  const { parts } = createPrinter().exportSheet(withoutLee);
  expect(parts.map((part) => part.heading)).toEqual(['Kim', 'Sam']);
});
