import { approveAll, buildProduction } from '../../test/support/builders';
import { listReadinessMarks, measureReadiness } from './readiness';

const listTexts = (production) =>
  listReadinessMarks(measureReadiness(production), production.changes.length).map(({ text }) => text);

/** Returns an approved show of two changes, with `fields` set on the first. */
function buildApprovedShow(fields) {
  const production = approveAll(buildProduction([{}, { station: 'SL' }]));
  const [first, second] = production.changes;
  return { ...production, changes: [{ ...first, ...fields }, second] };
}

test.each([
  ['no problem', {}, ['Ready']],
  ['a shared dresser', { windowStartSec: 700 }, ['1 conflict']],
  ['a short window', { windowLengthSec: 5 }, ['1 overrun']],
  ['half a team', { teamSize: 2 }, ['1 needs a dresser']],
  ['no time to walk', { windowStartSec: 660 }, ['1 warning']],
  ['no start time', { windowStartSec: null }, ['1 not fully checked']],
  [
    'an untimed step',
    { steps: [{ id: '1', description: 'Wig', durationSec: null }] },
    ['1 not fully checked'],
  ],
  ['a cover', { isUnrehearsed: true }, ['1 not rehearsed']],
  ['a draft', { status: 'draft' }, []],
])('a show with %s has the expected marks', (_, fields, expected) => {
  expect(listTexts(buildApprovedShow(fields))).toEqual(expected);
});

test('a show with no changes is not ready', () => {
  expect(listTexts(buildProduction([]))).toEqual([]);
});
