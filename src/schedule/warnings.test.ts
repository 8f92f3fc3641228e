import { buildProduction, setVenue } from '../../test/support/builders';
import { getWarnings } from './warnings';
import { describeWarning } from './warningText';

// The first change occupies 10:00 to 11:00.
test.each([
  [
    'a performer in overlapping changes',
    { performer: 'Ada' },
    { performer: 'Ada', windowStartSec: 659 },
    ['Ada is in QC 1 and QC 2, which overlap'],
  ],
  [
    'a performer in two changes of one cue',
    { performer: 'Ada' },
    { performer: 'Ada', cueLabel: 'QC 1', windowStartSec: 659 },
    ['Ada has 2 changes at QC 1, which overlap'],
  ],
  ['a performer in touching changes', { performer: 'Ada' }, { performer: 'Ada', windowStartSec: 660 }, []],
  [
    'an overrun into the next change',
    { steps: [65] },
    { windowStartSec: 662 },
    [
      'QC 1 (Ada) overruns and keeps Kim 3 s into QC 2 (Bo)',
      'QC 1 (Ada) overruns and keeps SR 3 s into QC 2 (Bo)',
    ],
  ],
  ['an overrun that ends as the next change starts', { steps: [65] }, { windowStartSec: 665 }, []],
  [
    '9 s between stations',
    {},
    { windowStartSec: 669, station: 'SL' },
    ['Kim has 9 s for the 10 s walk from QC 1 (Ada) at SR to QC 2 (Bo) at SL'],
  ],
  ['10 s between stations', {}, { windowStartSec: 670, station: 'SL' }, []],
  ['no gap before an unknown station', {}, { windowStartSec: 660, station: '' }, []],
  [
    'a later cue with an earlier start',
    {},
    { windowStartSec: 60 },
    ['QC 2 (Bo) at 1:00 is cued after QC 1 (Ada) at 10:00'],
  ],
  [
    'a from-look that is not the previous to-look',
    { toLook: 'Queen' },
    { performer: 'Ada', fromLook: 'Maid' },
    ['Ada goes into Queen at QC 1, but comes out of Maid at QC 2'],
  ],
  ['an unknown from-look', { toLook: 'Queen' }, { performer: 'Ada' }, []],
])('%s', (_, first, second, expected) => {
  const production = buildProduction([
    { performer: 'Ada', ...first },
    { performer: 'Bo', ...second },
  ]);
  expect(getWarnings(production).map((warning) => describeWarning(production, warning))).toEqual(expected);
});

test.each([
  ['the entered time between two areas', 'Downstairs', ['shortTravel']],
  ['nothing inside one area', 'Stage', []],
])('a dresser’s walk takes %s', (_, area, expected) => {
  const production = setVenue(
    buildProduction([{}, { windowStartSec: area === 'Stage' ? 660 : 690, station: 'Room' }]),
    {
      stations: { SR: { area: 'Stage' }, Room: { area } },
      walks: { 'Stage|Downstairs': 31 },
    },
  );
  expect(getWarnings(production).map((warning) => warning.type)).toEqual(expected);
});

test('an overrun does not hold up a station that has room', () => {
  const changes = [{ steps: [65] }, { windowStartSec: 662, dressers: ['Sam'] }];
  expect(getWarnings(setVenue(buildProduction(changes), { stations: { SR: { capacity: 2 } } }))).toEqual([]);
});
