import { approveAll, buildProduction, context, getRecordId, setVenue } from '../../test/support/builders';
import { resolveNames } from '../production/changeNames';
import { assertStorable } from '../production/integrity';
import { getWalkSec } from '../schedule/walks';
import { listNearTwinPairs, mergeRecords } from './mergeRecords';
import { applyNamedRecords } from './namedRecords';

function mergeByName(production, type, removedName, keptName) {
  const merged = mergeRecords(
    production,
    getRecordId(production, type, removedName),
    getRecordId(production, type, keptName),
    context,
  );
  assertStorable(merged);
  return merged;
}

test('the changes of a merged dresser go to the kept one and stay approved', () => {
  const merged = mergeByName(
    approveAll(buildProduction([{ dressers: ['Zoe'] }, { dressers: ['Zoë'] }])),
    'dresser',
    'Zoe',
    'Zoë',
  );
  expect(merged.dressers).toMatchObject([{ name: 'Zoë' }]);
  expect(merged.changes[0]).toMatchObject({ dresserIds: [merged.dressers[0].id], status: 'approved' });
});

test('a team that had both dressers becomes a short-handed draft', () => {
  const merged = mergeByName(
    approveAll(buildProduction([{ dressers: ['Zoe', 'Zoë'] }])),
    'dresser',
    'Zoe',
    'Zoë',
  );
  expect(merged.changes[0]).toMatchObject({
    dresserIds: [merged.dressers[0].id],
    teamSize: 2,
    status: 'draft',
  });
});

test('merging into a dresser who is out keeps the team', () => {
  const production = applyNamedRecords(
    buildProduction([{ dressers: ['Zoe'] }]),
    { dressers: [{ name: 'Zoë', isOut: true }] },
    context,
  );
  const merged = mergeByName(production, 'dresser', 'Zoe', 'Zoë');
  expect(resolveNames(merged, merged.changes[0]).dressers).toEqual(['Zoë']);
});

test('merging performers merges their looks of one name', () => {
  const looks = [
    { performer: 'Jhon', name: 'Cook', garmentNotes: 'Apron\nHat' },
    { performer: 'John', name: 'Cook', garmentNotes: 'Apron' },
  ];
  const production = applyNamedRecords(
    buildProduction([{ performer: 'Jhon', fromLook: 'Cook', toLook: 'King' }]),
    { looks },
    context,
  );
  expect(mergeByName(production, 'performer', 'Jhon', 'John').looks).toMatchObject([
    { name: 'King' },
    { name: 'Cook', garmentNotes: 'Apron\nHat' },
  ]);
});

test('a change between two merged looks loses its from-look', () => {
  const merged = mergeByName(
    buildProduction([{ fromLook: 'Maid', toLook: 'Maid.' }]),
    'look',
    'Maid.',
    'Maid',
  );
  expect(resolveNames(merged, merged.changes[0])).toMatchObject({ fromLook: '', toLook: 'Maid' });
});

test('a merged side hands over only the walks that the kept side lacks', () => {
  const production = setVenue(buildProduction(), {
    stations: { SR: { area: 'Right' } },
    walks: { 'Right|OP': 1, 'Right|Left': 9, 'OP|Left': 14, 'Right|Upstage': 6 },
  });
  const merged = mergeByName(production, 'area', 'Right', 'OP');
  const getSecFromKept = (name) =>
    getWalkSec(merged, getRecordId(merged, 'area', 'OP'), getRecordId(merged, 'area', name));
  expect(['Left', 'Upstage'].map(getSecFromKept)).toEqual([14, 6]);
});

test('looks are near-twins only within one performer', () => {
  const production = buildProduction([
    { performer: 'Ada', fromLook: 'Duchess', toLook: 'Dutchess' },
    { performer: 'Bo', fromLook: 'Duchess.' },
  ]);
  expect(listNearTwinPairs(production, 'look')).toEqual([production.looks.slice(0, 2)]);
});
