import { buildProduction, getRecordId, listLabels, setVenue } from '../../../test/support/builders';
import { buildTrack } from './track';
import { describeGap, describeMove } from './transition';

function buildOwnTrack(production, type = 'dresser', name = 'Kim') {
  return buildTrack(production, { type, id: getRecordId(production, type, name) });
}

const listStopLabels = (track) => listLabels(track.stops.map((stop) => stop.change));

describe('order', () => {
  test('follows turns, not cue order', () => {
    const production = buildProduction([
      { windowStartSec: 0, waitSec: 30 },
      { windowStartSec: 5, waitSec: 0 },
    ]);
    expect(listStopLabels(buildOwnTrack(production))).toEqual(['QC 2', 'QC 1']);
  });

  test('keeps an untimed change at its index', () => {
    const production = buildProduction([
      { windowStartSec: 900 },
      { windowStartSec: null },
      { windowStartSec: 0 },
    ]);
    expect(listStopLabels(buildOwnTrack(production))).toEqual(['QC 3', 'QC 2', 'QC 1']);
  });
});

describe('the gap', () => {
  test.each([
    ['runs between whole windows', {}, {}, '1:00 after this one'],
    ['starts when a turn ends', { waitSec: 10 }, {}, '1:30 after this one'],
    ['ends when a turn starts', {}, { waitSec: 15 }, '1:15 after this one'],
    ['is shortened by an overrun', { steps: [75] }, {}, '0:45 after this one'],
    ['can be zero', {}, { windowStartSec: 660 }, 'straight after this one'],
    ['can be negative', {}, { windowStartSec: 650 }, 'overlaps this one by 0:10'],
    ['needs the length of the first', { windowLengthSec: null }, {}, 'gap not timed'],
    ['needs the start of the second', {}, { windowStartSec: null }, 'gap not timed'],
    ['does not need the length of the second', {}, { windowLengthSec: null }, '1:00 after this one'],
  ])('%s', (_, first, second, expected) => {
    const production = buildProduction([first, second]);
    expect(describeGap(production, buildOwnTrack(production).stops[0].transition)).toBe(expected);
  });

  test('is unknown before a turn that follows an untimed walk', () => {
    const production = setVenue(buildProduction([{}, { waitSec: 5, exitArea: 'Left' }]), {
      stations: { SR: { area: 'Right' } },
    });
    expect(buildOwnTrack(production).stops[0].transition.gapSec).toBeNull();
  });

  test('names an earlier change that runs on into it', () => {
    const production = buildProduction([{ windowLengthSec: 600, performer: 'Ada' }, {}, {}]);
    expect(describeGap(production, buildOwnTrack(production).stops[1].transition)).toBe(
      '1:00 after this one, but QC 1 (Ada) is not over',
    );
  });

  test('of a performer counts a walk that makes them late', () => {
    const production = setVenue(
      buildProduction([{ performer: 'Ada', steps: [55], entranceArea: 'Left' }, { performer: 'Ada' }]),
      { stations: { SR: { area: 'Right' } }, walks: { 'Left|Right': 20 } },
    );
    expect(buildOwnTrack(production, 'performer', 'Ada').stops[0].transition.gapSec).toBe(45);
  });
});

test.each([
  [720, 'Move to SL: leave by 11:46 (0:14 walk)'],
  [674, 'Move to SL at once (0:14 walk)'],
  [670, 'Move to SL at once (0:14 walk, 0:04 late)'],
  [null, 'Move to SL (0:14 walk)'],
])('the move to a change that starts at %p', (windowStartSec, expected) => {
  const production = setVenue(buildProduction([{}, { station: 'SL', windowStartSec }]), {
    stations: { SR: { area: 'Right' }, SL: { area: 'Left' } },
    walks: { 'Left|Right': 14 },
  });
  expect(describeMove(production, buildOwnTrack(production).stops[0].transition)).toBe(expected);
});

test('a dresser who carries a look away has to move back', () => {
  const production = buildProduction([
    { performer: 'Ada', fromLook: 'Maid' },
    {},
    { performer: 'Ada', toLook: 'Maid', station: 'SL', dressers: ['Sam'] },
  ]);
  expect(buildOwnTrack(production).stops[0].transition.walkSec).toBe(10);
});

test('a preset falls to the first dresser, or to a performer who has none', () => {
  const production = buildProduction([
    { performer: 'Ada', toLook: 'Queen', dressers: ['Kim', 'Sam'] },
    { performer: 'Ada', toLook: 'Maid', dressers: [], isSelfChange: true },
  ]);
  const listPresetCues = (type, name) =>
    listLabels(buildOwnTrack(production, type, name).presets.map(({ use }) => use));
  expect([
    listPresetCues('dresser', 'Kim'),
    listPresetCues('dresser', 'Sam'),
    listPresetCues('performer', 'Ada'),
  ]).toEqual([['QC 1'], [], ['QC 2']]);
});
