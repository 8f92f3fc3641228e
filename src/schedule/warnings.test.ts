import { buildProduction } from '../../test/support/builders';
import { describeWarning, getWarnings } from './warnings';

// The first change occupies 10:00 to 11:00.
test.each([
  [
    'a performer in overlapping changes',
    { performer: 'Ada' },
    { performer: 'Ada', windowStartSec: 659 },
    ['Ada is in QC 1 and QC 2, which overlap'],
  ],
  ['a performer in touching changes', { performer: 'Ada' }, { performer: 'Ada', windowStartSec: 660 }, []],
  [
    'an overrun into the next change',
    { steps: [65] },
    { windowStartSec: 662 },
    ['QC 1 overruns and keeps Kim 3 s into QC 2', 'QC 1 overruns and keeps SR 3 s into QC 2'],
  ],
  ['an overrun that ends as the next change starts', { steps: [65] }, { windowStartSec: 665 }, []],
  [
    '9 s between stations',
    {},
    { windowStartSec: 669, station: 'SL' },
    ['Kim has 9 s to get from SR (QC 1) to SL (QC 2)'],
  ],
  ['10 s between stations', {}, { windowStartSec: 670, station: 'SL' }, []],
  ['no gap before an unknown station', {}, { windowStartSec: 660, station: '' }, []],
  [
    'a later cue with an earlier start',
    {},
    { windowStartSec: 60 },
    ['QC 2 (1:00) is cued after QC 1 (10:00) but starts before it'],
  ],
])('%s', (_, first, second, expected) => {
  const production = buildProduction([first, second]);
  expect(getWarnings(production).map((warning) => describeWarning(production, warning))).toEqual(expected);
});
