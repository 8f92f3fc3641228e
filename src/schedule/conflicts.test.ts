import { buildProduction, setVenue } from '../../test/support/builders';
import { getConflicts, listPairs } from './conflicts';
import { describeChangeConflicts } from './conflictText';

function listConflicts(changes, venue = {}) {
  const production = setVenue(buildProduction(changes), venue);
  return listPairs(getConflicts(production).groups).map(
    ({ changeA, changeB, resourceType, overlapSec }) =>
      `${changeA.cueOrder} ${changeB.cueOrder} ${resourceType} ${overlapSec}`,
  );
}

// Windows are 60 s and steps take 20 s.
test('changes that take turns do not conflict', () => {
  expect(
    listConflicts([
      { windowStartSec: 0, waitSec: 0 },
      { windowStartSec: 0, waitSec: 20 },
    ]),
  ).toEqual([]);
});

test('a change with no turn books its whole window', () => {
  expect(listConflicts([{ windowStartSec: 0 }, { windowStartSec: 0, waitSec: 20 }])).toEqual([
    '1 2 station 20',
    '1 2 dresser 20',
  ]);
});

test('a turn whose steps grow conflicts again', () => {
  expect(
    listConflicts([
      { windowStartSec: 0, waitSec: 0, steps: [25] },
      { windowStartSec: 0, waitSec: 20, station: 'SL' },
    ]),
  ).toEqual(['1 2 dresser 5']);
});

const buildSelfChanges = (...startsSec) =>
  startsSec.map((windowStartSec) => ({ windowStartSec, dressers: [] }));

test('a station that holds two takes two changes at once', () => {
  expect(listConflicts(buildSelfChanges(0, 30, 60), { stations: { SR: { capacity: 2 } } })).toEqual([]);
});

test('a third change makes every pair in that second conflict, for its whole overlap', () => {
  expect(listConflicts(buildSelfChanges(0, 30, 59), { stations: { SR: { capacity: 2 } } })).toEqual([
    '1 2 station 30',
    '1 3 station 1',
    '2 3 station 31',
  ]);
});

test('a conflict names six other changes and counts the rest', () => {
  const production = buildProduction(buildSelfChanges(0, 1, 2, 3, 4, 5, 6, 7, 8));
  expect(describeChangeConflicts(production, production.changes[1])).toEqual([
    expect.stringMatching(
      /^Conflict: station SR is shared with QC 1 \(Performer 1\) for 0:59, QC 3 .* and 2 more$/,
    ),
  ]);
});
