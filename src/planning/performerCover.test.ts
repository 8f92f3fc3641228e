import { buildProduction, context } from '../../test/support/builders';
import { resolveNames } from '../production/changeNames';
import { assertStorable } from '../production/integrity';
import { coverPerformer } from './performerCover';

const show = buildProduction([
  { performer: 'Ada', fromLook: 'Maid', toLook: 'Queen' },
  { performer: 'Bo', fromLook: 'Maid', toLook: 'Cook' },
]);
const production = {
  ...show,
  performers: show.performers.map((performer) => ({ ...performer, role: `${performer.name}’s part` })),
};

function coverAda(...coverNames) {
  const next = coverPerformer(production, production.performers[0].id, coverNames, context);
  assertStorable(next);
  return next;
}

const listNames = (next, field) => next.changes.map((change) => resolveNames(next, change)[field]);

test('a new cover takes over the changes and their looks', () => {
  const next = coverAda('Cy');
  expect(resolveNames(next, next.changes[0])).toMatchObject({
    performer: 'Cy',
    fromLook: 'Maid',
    toLook: 'Queen',
  });
});

test('only the covered changes are marked as not rehearsed', () => {
  expect(coverAda('Bo').changes.map((change) => change.isUnrehearsed)).toEqual([true, false]);
});

test('a second cover takes the changes of the first', () => {
  expect(listNames(coverAda('Bo', 'Cy'), 'performer')).toEqual(['Bo', 'Cy']);
});

test('the absent performer leaves the cast, and each cover takes the role', () => {
  expect(coverAda('Bo', 'Cy').performers).toMatchObject([
    { name: 'Bo', role: 'Ada’s part' },
    { name: 'Cy', role: 'Bo’s part' },
  ]);
});

test('two looks of one name stay two when the cover keeps their own', () => {
  expect(listNames(coverAda('Bo'), 'fromLook')).toEqual(['Maid (2)', 'Maid']);
});

test('the absent performer is refused as a cover', () => {
  expect(() => coverAda('Bo', 'Ada')).toThrow('Ada is out');
});
