import { addRecords, buildProduction } from '../../../test/support/builders';
import { getRecordName } from '../../production/records';
import { assignCarries } from './carryAssignment';

// Ada's Maid is free at SR from 1:00, and needed at SL at 5:00. Every walk takes 10 s.
const removal = { performer: 'Ada', fromLook: 'Maid', windowStartSec: 0 };
const use = { performer: 'Ada', toLook: 'Maid', windowStartSec: 300, station: 'SL', dressers: ['Sam'] };
const bookDresser = (name, startSec, endSec) => ({
  dressers: [name],
  windowStartSec: startSec,
  windowLengthSec: endSec - startSec,
});
const bothBusy = [removal, bookDresser('Kim', 60, 400), bookDresser('Sam', 0, 295), use];

function listCarriers(production) {
  return assignCarries(production).map(
    ({ trip }) => trip && getRecordName(production, 'dresser', trip.dresserId),
  );
}

test.each([
  ['whoever took the look off', [], 'Kim'],
  ['that dresser with just enough time to go there and back', [bookDresser('Kim', 80, 400)], 'Kim'],
  ['another when the walk back would make them late', [bookDresser('Kim', 79, 400)], 'Sam'],
  ['another when an overrun takes their time', [{ ...bookDresser('Kim', 60, 70), steps: [235] }], 'Sam'],
  ['another when they have an untimed change meanwhile', [{ windowStartSec: null }], 'Sam'],
])('a carry goes to %s', (_, changesBetween, expected) => {
  expect(listCarriers(buildProduction([removal, ...changesBetween, use]))).toEqual([expected]);
});

test('a carry has nobody when nobody has time', () => {
  expect(listCarriers(buildProduction(bothBusy))).toEqual([null]);
});

test('a carry goes to a dresser of neither change when only they have time', () => {
  expect(listCarriers(addRecords(buildProduction(bothBusy), 'dresser', 'Lee'))).toEqual(['Lee']);
});

test('a carry never goes to a dresser who is out', () => {
  const production = buildProduction(bothBusy);
  const dressers = [...production.dressers, { id: 'lee', name: 'Lee', isOut: true }];
  expect(listCarriers({ ...production, dressers })).toEqual([null]);
});

test('a carry between untimed changes has nobody, and says why', () => {
  expect(assignCarries(buildProduction([removal, { ...use, windowStartSec: null }]))).toMatchObject([
    { trip: null, isTimed: false },
  ]);
});

test('one trip takes at most three looks', () => {
  const performers = ['Ada', 'Bo', 'Cy', 'Di'];
  const production = buildProduction(
    [removal, use].flatMap((change) => performers.map((performer) => ({ ...change, performer }))),
  );
  expect(assignCarries(production).map(({ trip }) => trip.startSec)).toEqual([60, 60, 60, 80]);
});
