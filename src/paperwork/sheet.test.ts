import { range } from 'es-toolkit/math';
import { approveAll, buildProduction, getRecordId, listIds, listLabels } from '../../test/support/builders';
import { buildSheet, SHEET_TYPES } from './sheet';
import { renderSheetHtml } from './sheetHtml';
import { findExportError } from './sheetLimits';
import { getSheetScope, SAFETY_REMINDER } from './sheetScope';

const approved = approveAll(
  buildProduction([
    {
      performer: 'Ada',
      fromLook: 'Maid',
      toLook: 'Queen',
      section: 'Act 1',
      dressers: ['Kim', 'Sam'],
      notes: 'Mind the train',
      steps: [65],
    },
    { performer: 'Bo', station: 'SL', windowStartSec: 650, exitArea: 'Left', isUnrehearsed: true },
    { performer: 'Ada', section: 'Act 2', dressers: [] },
    { performer: 'Bo', dressers: ['Sam'], windowStartSec: null, steps: [null] },
    {
      performer: 'Ada',
      fromLook: 'Queen',
      toLook: 'Maid',
      station: 'SL',
      dressers: [],
      isSelfChange: true,
      windowStartSec: null,
    },
    { performer: '', station: '' },
  ]),
);
const production = {
  ...approved,
  looks: approved.looks.map((look) => ({
    ...look,
    garmentNotes: look.name === 'Queen' ? 'Crown\n\n Gloves ' : '',
  })),
  stations: approved.stations.map((station) => ({ ...station, locationNote: 'By the desk' })),
};
const kimFilter = { type: 'dresser', id: getRecordId(production, 'dresser', 'Kim') };
const adaFilter = { type: 'performer', id: getRecordId(production, 'performer', 'Ada') };

const createSheet = (type, { filter = null, show = production, ...options } = {}) =>
  buildSheet(show, getSheetScope(show, filter), type, new Date(2027, 0, 8, 19, 5), options);
const renderHtml = (sheet) => renderSheetHtml(sheet, { paper: 'A4', hasCssMargins: true });
const renderText = (type, options?) =>
  renderHtml(createSheet(type, options))
    .replace(/<style>[^]*<\/style>|<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');

test.each([
  ['run', null, [': QC 1,QC 2,QC 4,QC 5']],
  ['plot', null, [': QC 1,QC 2,QC 3,QC 4,QC 5,QC 6']],
  ['cards', null, [': QC 1,QC 2,QC 3,QC 4,QC 5,QC 6']],
  ['cards', kimFilter, ['Kim: QC 1,QC 2,QC 6']],
  ['tracks', null, ['Kim: QC 1,QC 2,QC 6', 'Sam: QC 1,QC 4', 'No dresser: QC 3']],
  ['tracks', kimFilter, ['Kim: QC 1,QC 2,QC 6', 'No dresser: QC 3']],
  ['tracks', adaFilter, ['Kim: QC 1,QC 2,QC 6', 'Sam: QC 1,QC 4', 'No dresser: QC 3']],
  ['performers', null, ['Ada: QC 1,QC 3,QC 5', 'Bo: QC 2,QC 4', 'No performer: QC 6']],
  ['stations', null, ['SR: QC 1,QC 3,QC 4', 'SL: QC 2,QC 5', 'No station: QC 6']],
])('the parts of %s under filter %j', (type, filter, expected) => {
  const describeChanges = ({ heading, lines }) =>
    `${heading}: ${listLabels(lines.flatMap(({ row }) => row.change ?? []))}`;
  expect(createSheet(type, { filter }).parts.map(describeChanges)).toEqual(expected);
});

test.each([
  ['run', 'Window 1:00'],
  ['run', 'SR (By the desk)'],
  ['run', '4 approved, 2 still draft'],
  ['run', '2 drafts left out: QC 3 (Ada), QC 6'],
  ['run', 'Everyone'],
  ['run', 'Conflict: dresser Kim is shared with QC 2 (Bo) for 0:10'],
  ['run', 'Start not timed: conflicts not checked'],
  ['tracks', 'SR: By the desk'],
  ['tracks', 'with Sam'],
  ['tracks', 'End of sheet · Kim · 3 changes · 1 task'],
  ['tracks', 'Before the show Kim T1 Preset at SR: Ada’s Queen (Crown; Gloves)'],
  ['tracks', 'Next: overlaps this one by 0:15. Move to SL (0:10 walk)'],
  ['tracks', 'Act 2 Sam 2 QC 4'],
  ['tracks', 'Carry Ada’s Maid from SR to SL after QC 1, before QC 5. Nobody carries it yet: not timed.'],
  ['performers', 'Check that Ada’s Maid has come from SR. Nobody carries it yet: not timed.'],
  ['stations', 'Crown Gloves'],
  ['presets', 'Ada wears Maid'],
  ['presets', 'Preset at SR: Ada’s Queen (Crown; Gloves)'],
  ['presets', 'Ada’s Queen Crown Gloves'],
])('%s prints %p', (type, text) => {
  expect(renderText(type)).toContain(text);
});

describe.each(SHEET_TYPES)('%s', (type) => {
  test.each(['Revision 1 · Printed 2027-01-08 19:05', SAFETY_REMINDER])('prints %p', (text) => {
    expect(renderText(type)).toContain(text);
  });

  test('has one end mark for each part', () => {
    expect(renderText(type).match(/End of sheet/g)).toHaveLength(createSheet(type).parts.length);
  });

  test('never prints an untimed total as 0:00', () => {
    expect(renderText(type)).not.toMatch(/\b0:00/);
  });
});

describe.each(SHEET_TYPES.filter((type) => type !== 'presets'))('%s', (type) => {
  test.each(['Act 2', 'Mind the train', '−0:05 Overrun', 'Conflict', 'Not rehearsed', 'off Left'])(
    'prints %p',
    (text) => {
      expect(renderText(type)).toContain(text);
    },
  );
});

test.each(['plot', 'tracks', 'performers', 'stations', 'cards'])('%s marks drafts', (type) => {
  expect(renderText(type)).toContain('Not approved');
});

test.each(['run', 'plot', 'performers', 'stations', 'cards'])('%s says who dresses alone', (type) => {
  expect(renderText(type)).toContain('Dresses self');
});

test('a carry lists the pieces after the look, where they cannot be read as part of the cue', () => {
  const show = { ...production, looks: production.looks.map((look) => ({ ...look, garmentNotes: 'Apron' })) };
  expect(renderText('tracks', { show })).toContain('Carry Ada’s Maid (Apron) from SR to SL');
});

test('a filtered sheet names its scope', () => {
  expect(renderText('run', { filter: kimFilter })).toContain('Dresser: Kim');
});

test('a track has step times only with full steps', () => {
  expect(
    [false, true].map((hasFullSteps) => renderText('tracks', { hasFullSteps }).includes('65 s')),
  ).toEqual([false, true]);
});

test('only the Run Sheet needs an approved change', () => {
  const show = buildProduction([{ toLook: 'Queen' }]);
  expect(SHEET_TYPES.filter((type) => findExportError(createSheet(type, { show })))).toEqual(['run']);
});

test.each(SHEET_TYPES)('%s grows linearly when every change overlaps', (type) => {
  const measureLength = (changeCount) => {
    const show = approveAll(buildProduction(Array(changeCount).fill({ windowStartSec: 0, toLook: 'Queen' })));
    return renderHtml(createSheet(type, { show })).length;
  };
  expect(measureLength(400)).toBeLessThan(2.1 * measureLength(200));
});

describe('a stored team of 3,000', () => {
  const dressers = range(3000).map((index) => ({ id: `d${index}`, name: `Dresser ${index}`, isOut: false }));
  const buildCrowdedShow = (changes) => {
    const show = approveAll(buildProduction(changes));
    const team = { dresserIds: listIds(dressers), teamSize: dressers.length };
    return { ...show, dressers, changes: show.changes.map((change) => ({ ...change, ...team })) };
  };

  test('is abbreviated on each track', () => {
    expect(
      renderText('tracks', { show: buildCrowdedShow([{}]), filter: { type: 'dresser', id: 'd1' } }),
    ).toContain('with Dresser 0, Dresser 2, Dresser 3, Dresser 4, Dresser 5, Dresser 6 and 2993 more');
  });

  test('has its conflicts abbreviated', () => {
    const show = buildCrowdedShow([{ windowStartSec: 0 }, { windowStartSec: 0 }]);
    expect(renderText('run', { show })).toContain('And 2,980 more conflicts');
  });

  test('is refused a file of all tracks when that would repeat too many steps', () => {
    const show = buildCrowdedShow([{ steps: Array(50).fill(1) }]);
    expect(findExportError(createSheet('tracks', { show }))).toMatch(/^One file holds at most 100,000/);
  });
});
