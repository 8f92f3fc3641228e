import { buildProduction } from '../../test/support/builders';
import { describeFieldChange } from './fieldText';

const steps = [
  { description: 'Coat', durationSec: 11, by: 'Kim' },
  { description: 'Hat', durationSec: null, by: 'Self', isWithPrevious: true },
];
const production = buildProduction([
  {},
  { windowStartSec: null, station: '', dressers: ['Kim', 'Sam'], steps, isBackToBack: true },
]);
const [previous, next] = production.changes.map((change) => ({ production, change }));

test.each([
  ['windowStartSec', 'Start: 10:00 → not timed'],
  ['stationId', 'Station: SR → none'],
  ['dresserIds', 'Dressers: Kim → Kim, Sam'],
  ['isBackToBack', 'Back to back: no → yes'],
  ['steps', 'Steps: Action 1 (20 s) → Coat (11 s, Kim) + Hat (not timed, Self)'],
])('a change of %s is put into words', (field, expected) => {
  expect(describeFieldChange(previous, next, field)).toBe(expected);
});
