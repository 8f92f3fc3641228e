import { buildProduction, editChange } from '../../test/support/builders';
import { assertStorable } from './integrity';
import { countDocumentBytes } from './serialization';

const repeatItem = (item, length) => Array.from({ length }, () => item);

test('1,000 changes are storable and 1,001 are not', () => {
  expect(() => assertStorable(buildProduction(repeatItem({}, 1000)))).not.toThrow();
  expect(() => assertStorable(buildProduction(repeatItem({}, 1001)))).toThrow('at most 1,000 changes');
});

test('50 steps are storable and 51 are not', () => {
  expect(() => assertStorable(buildProduction([{ steps: repeatItem(1, 50) }]))).not.toThrow();
  expect(() => assertStorable(buildProduction([{ steps: repeatItem(1, 51) }]))).toThrow('at most 50 steps');
});

test('1,900,000 bytes are storable and one more is not', () => {
  let production = buildProduction([
    ...repeatItem({ notes: 'x' }, 300),
    ...repeatItem({ notes: '衣'.repeat(1000) }, 500),
  ]);
  for (let index = 1; countDocumentBytes(production) < 1_900_000; index += 1) {
    production = editChange(production, index, {
      notes: 'x'.repeat(Math.min(1000, 1_900_001 - countDocumentBytes(production))),
    });
  }
  expect(() => assertStorable(production)).not.toThrow();
  expect(() => assertStorable(editChange(production, 0, { notes: 'xx' }))).toThrow('at most 1.9 MB');
});

test.each([
  [{ cueOrder: 2 }, 'Cue order 2 is repeated'],
  [{ stationId: 'missing' }, 'does not exist'],
  [{ status: 'approved', steps: [] }, 'needs at least one step'],
  [{ windowLengthSec: 0.5 }, 'Use 0:01 to 1:00:00'],
])('a change with %j is not storable', (fields, message) => {
  const production = buildProduction([{}, {}]);
  expect(() =>
    assertStorable({
      ...production,
      changes: [{ ...production.changes[0], ...fields }, production.changes[1]],
    }),
  ).toThrow(message);
});
