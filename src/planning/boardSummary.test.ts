import { buildProduction } from '../../test/support/builders';
import { canPlanHelp, summarizeBoard } from './boardSummary';

const THREE_CONFLICTS = ['Kim', 'Sam', 'Zoe'].map((name) => ({ windowStartSec: 0, dressers: [name] }));

test('a fully checked show with no problem is all clear', () => {
  expect(summarizeBoard(buildProduction(), undefined).isAllClear).toBe(true);
});

test.each([
  ['no changes', []],
  ['nothing timed', [{ windowStartSec: null }]],
  ['an untimed step', [{}, { steps: [null] }]],
  ['a change with no dresser', [{ dressers: [] }]],
  ['a short-handed change', [{ teamSize: 2 }]],
  ['an overrun', [{ steps: [61] }]],
  ['a warning', [{}, { windowStartSec: 660, station: 'SL' }]],
])('a show with %s is not all clear', (_, changes) => {
  expect(summarizeBoard(buildProduction(changes), undefined).isAllClear).toBe(false);
});

test('without conflicts, the title names the other problems', () => {
  expect(summarizeBoard(buildProduction([{ dressers: [] }, { teamSize: 2 }]), undefined).title).toBe(
    'Still to settle: 1 change with no dresser and 1 short-handed change',
  );
});

test.each([
  [0, '3 conflicts need your decision'],
  [1, '1 of 3 conflicts clears if changes take turns'],
  [3, 'All 3 conflicts clear if changes take turns'],
])('with %i cleared, the title is "%s"', (clearedCount, expected) => {
  expect(summarizeBoard(buildProduction(THREE_CONFLICTS), { clearedCount, tightCount: 0 }).title).toBe(
    expected,
  );
});

test('a verdict that clears every conflict still names an overrun', () => {
  const production = buildProduction([...THREE_CONFLICTS, { steps: [61] }]);
  expect(summarizeBoard(production, { clearedCount: 3, tightCount: 0 }).detail).toContain(
    'Also to settle: 1 overrun.',
  );
});

test('no plan is offered for station conflicts that turns do not clear', () => {
  expect(canPlanHelp(buildProduction(THREE_CONFLICTS), { clearedCount: 0 })).toBe(false);
});

test('no plan is offered for a short-handed change that has no time', () => {
  expect(canPlanHelp(buildProduction([{ windowStartSec: null, teamSize: 2 }]), undefined)).toBe(false);
});

test.each([
  [[], 'Nothing is timed yet, so conflicts could not be checked.'],
  [[{}], 'No conflicts found, but 1 change is not timed yet.'],
])('an untimed change with no dresser beside %j is reported as "%s"', (timedChanges, expected) => {
  const production = buildProduction([...timedChanges, { windowStartSec: null, dressers: [] }]);
  expect(summarizeBoard(production, undefined).detail).toBe(expected);
});

test('a board with no conflicts points to the untimed back-to-back changes', () => {
  const production = buildProduction([{ windowLengthSec: null, isBackToBack: true }]);
  expect(summarizeBoard(production, undefined).detail).toContain('Start with the 1 back-to-back change.');
});

test('a plan is offered for a change that waits and overruns', () => {
  expect(canPlanHelp(buildProduction([{ waitSec: 50 }]), undefined)).toBe(true);
});

test.each([[[]], [[{ steps: [61] }]]])(
  'a board with no conflicts names a performer in two places, beside %j',
  (others) => {
    const overlapping = ['SL', 'SR'].map((station) => ({
      station,
      performer: 'Ada',
      windowStartSec: 0,
      dressers: [],
      isSelfChange: true,
    }));
    expect(summarizeBoard(buildProduction([...overlapping, ...others]), undefined).detail).toContain(
      'A performer is in two places at once',
    );
  },
);
