import { buildProduction } from '../../test/support/builders';
import { createShiftForm, parseShiftForm } from './shiftForm';

const production = buildProduction([
  { windowStartSec: null },
  { windowStartSec: 900 },
  { windowStartSec: 600 },
]);
const parseValues = (values) =>
  parseShiftForm(production, { ...createShiftForm(production), amountText: '2:00', ...values });

test.each([
  ['time added before the earliest cue', {}, { pointSec: 600, offsetSec: 120 }],
  ['a cut that ends at a cue', { direction: 'earlier' }, { pointSec: 480, offsetSec: -120 }],
  [
    'a cut that begins at a typed time',
    { direction: 'earlier', pointType: 'time', pointText: '1:00:00' },
    { pointSec: 3600, offsetSec: -120 },
  ],
  ['a selection', { direction: 'earlier', selectedIds: ['a'] }, { changeIds: ['a'], offsetSec: -120 }],
])('parses %s', (_, values, shift) => {
  expect(parseValues(values)).toEqual({ shift });
});

test.each([
  [{ amountText: '45' }, { amountError: 'Use minutes:seconds' }],
  [{ amountText: '0:00' }, { amountError: 'Use 0:01 to 9:59:59' }],
  [{ pointType: 'time', pointText: '10:00:00' }, { pointError: 'Use 0:00 to 9:59:59' }],
  [
    { direction: 'earlier', amountText: '10:01' },
    { pointError: 'Only 10:00 of the show comes before this cue' },
  ],
  [{ changeId: production.changes[0].id }, { pointError: 'Choose a cue that has a time' }],
])('rejects %j', (values, errors) => {
  expect(parseValues(values)).toEqual({ shift: null, ...errors });
});
