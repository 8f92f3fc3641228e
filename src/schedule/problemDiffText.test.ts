import { buildProduction, editChange } from '../../test/support/builders';
import { summarizeNewProblems } from './problemDiffText';

const production = buildProduction([{}, {}]);

test.each([
  ['', { notes: 'Mind the hem' }],
  ['1 overrun and 1 short team', { windowLengthSec: 5, dresserIds: [] }],
  ['2 conflicts', { windowStartSec: 620 }],
])('the summary is "%s" after the edit %j', (expected, fields) => {
  expect(summarizeNewProblems(production, editChange(production, 1, fields))).toBe(expected);
});
