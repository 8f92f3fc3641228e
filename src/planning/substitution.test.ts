import { buildProduction, context, getRecordId } from '../../test/support/builders';
import { resolveNames } from '../production/changeNames';
import { getStaffingProblem } from '../schedule/staffing';
import { substituteDresser } from './substitution';

const production = buildProduction([
  { steps: [{ description: 'Wig', durationSec: 9, by: 'Kim' }] },
  { dressers: ['Kim', 'Sam'] },
  { dressers: ['Zoë'] },
]);
const substituteKim = (name) =>
  substituteDresser(production, getRecordId(production, 'dresser', 'Kim'), name, context);

test('a new substitute takes the whole track', () => {
  const next = substituteKim('Lee');
  expect(next.changes.map((change) => resolveNames(next, change).dressers)).toEqual([
    ['Lee'],
    ['Lee', 'Sam'],
    ['Zoë'],
  ]);
});

test('the substitute inherits the steps', () => {
  const next = substituteKim('Lee');
  expect(next.changes[0].steps[0].ownerId).toBe(getRecordId(next, 'dresser', 'Lee'));
});

test('the absent dresser stays, marked out', () => {
  expect(substituteKim('Lee').dressers[0]).toMatchObject({ name: 'Kim', isOut: true });
});

test('a team that the substitute was already on is left short-handed', () => {
  expect(getStaffingProblem(substituteKim('sam').changes[1])).toBe('shortHanded');
});

test('the absent dresser is refused as the substitute', () => {
  expect(() => substituteKim('Kim')).toThrow('Kim is out');
});
