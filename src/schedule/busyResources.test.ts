import { buildProduction, listIds, listLabels, setVenue } from '../../test/support/builders';
import { getRecords } from '../production/records';
import { findBusyResources } from './busyResources';

/** Lists the changes that keep a resource of `type` from the first change. */
function listBlockingLabels(production, type) {
  const recordIds = listIds(getRecords(production, type));
  return listLabels([...findBusyResources(production, type, production.changes[0], recordIds).values()]);
}

test('a change does not make its own dresser busy', () => {
  expect(listBlockingLabels(buildProduction([{}, {}]), 'dresser')).toEqual([]);
});

test.each([
  ['dresser', []],
  ['performer', ['QC 2']],
])('after a turn has ended, the %s is blocked by %j', (type, expected) => {
  const production = buildProduction([{ waitSec: 0 }, { windowStartSec: 630 }]);
  expect(listBlockingLabels(production, type)).toEqual(expected);
});

test.each([
  ['one after the other', 620, []],
  ['together', 610, ['QC 2']],
])('a station that holds 2 has two other changes %s', (_, windowStartSec, expected) => {
  const production = buildProduction([{}, { windowStartSec: 600, windowLengthSec: 20 }, { windowStartSec }]);
  expect(listBlockingLabels(setVenue(production, { stations: { SR: { capacity: 2 } } }), 'station')).toEqual(
    expected,
  );
});
