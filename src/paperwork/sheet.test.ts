import { approveAll, buildProduction, getRecordId, listLabels } from '../../test/support/builders';
import { getDefaultPaper } from './paper';
import { buildSheet } from './sheet';
import { renderSheetHtml } from './sheetHtml';
import { getSheetScope, SAFETY_REMINDER } from './sheetScope';

const approved = approveAll(
  buildProduction([
    { performer: 'Ada', toLook: 'Queen', dressers: ['Kim', 'Sam'], notes: 'Mind the train', steps: [65] },
    { performer: 'Bo', station: 'SL', windowStartSec: 650 },
    { performer: 'Ada', dressers: [] },
    { performer: 'Bo', dressers: ['Sam'], windowStartSec: null },
  ]),
);
const production = {
  ...approved,
  looks: approved.looks.map((look) => ({ ...look, garmentNotes: 'Crown\n\n Gloves ' })),
  stations: approved.stations.map((station) => ({ ...station, locationNote: 'By the desk' })),
};
const kimFilter = { type: 'dresser', id: getRecordId(production, 'dresser', 'Kim') };

const createSheet = (type, filter = null) =>
  buildSheet(production, getSheetScope(production, filter), type, new Date(2027, 0, 8, 19, 5));
const renderHtml = (type, filter?) =>
  renderSheetHtml(createSheet(type, filter), { paper: 'A4', hasCssMargins: true });

test.each([
  ['run', null, [': QC 1,QC 2,QC 4']],
  ['cards', kimFilter, [': QC 1,QC 2']],
  ['tracks', null, ['Kim: QC 1,QC 2', 'Sam: QC 1,QC 4', 'No dresser: QC 3']],
  ['tracks', kimFilter, ['Kim: QC 1,QC 2', 'No dresser: QC 3']],
  ['performers', null, ['Ada: QC 1', 'Bo: QC 2,QC 4', 'No dresser: QC 3']],
  ['stations', null, ['SR: QC 1,QC 4', 'SL: QC 2', 'No dresser: QC 3']],
])('the sections of %s under filter %j', (type, filter, expected) => {
  expect(
    createSheet(type, filter).sections.map(({ heading, changes }) => `${heading}: ${listLabels(changes)}`),
  ).toEqual(expected);
});

test.each([
  'Window 1:00',
  'SR (By the desk)',
  'Mind the train',
  '3 approved, 1 still draft',
  'Printed 2027-01-08 19:05',
  SAFETY_REMINDER,
  'Everyone',
  '−0:05 Overrun',
  'Conflict: dresser Kim is shared with QC 2 (Bo) for 0:10',
  'Start not timed: conflicts not checked',
])('the run sheet prints %p', (text) => {
  expect(renderHtml('run')).toContain(text);
});

test('a filtered sheet names its scope', () => {
  expect(renderHtml('run', kimFilter)).toContain('Dresser: Kim');
});

test('a track gives the gap and the move to the next change', () => {
  const sheet = createSheet('tracks');
  expect(sheet.getItem(sheet.sections[0], 0).transition).toEqual({
    gapText: 'Next change: starts 0:10 before this one ends',
    moveText: 'Move to SL',
  });
});

test('a station sheet has a checkbox for each line of garment notes', () => {
  expect(renderHtml('stations').match(/(?<=class="checkbox"><\/span>)\w+/g)).toEqual(['Crown', 'Gloves']);
});

test.each([
  ['US', 'Letter'],
  ['CA', 'Letter'],
  ['GB', 'A4'],
  [null, 'A4'],
])('region %p prints on %s', (regionCode, expected) => {
  expect(getDefaultPaper(regionCode)).toBe(expected);
});
