import { buildProduction } from '../../test/support/builders';
import { buildRun } from '../../test/support/runBuilder';
import { listRunRows } from './runRows';
import { describeLastTap } from './runText';

const production = buildProduction([{ performer: 'Ada' }, {}]);

test.each([
  ['Last tap: Exit QC 1 (Ada)', [0], production],
  ['Last tap: Exit 2 together', [0, 1], production],
  ['Last tap: Exit of a deleted change', [0], { ...production, changes: [] }],
])('%s', (expected, indexes, current) => {
  const run = buildRun(production, [[5, 'exit', ...indexes]]);
  expect(describeLastTap(listRunRows(current, run), current, run)).toBe(expected);
});
