import { buildProduction, getRecordId, listLabels } from '../../test/support/builders';
import { getRecordName } from '../production/records';
import { listCarries, listFirstChanges, listPresets } from './costumes';

function listCarriedLooks(changes) {
  const production = buildProduction(
    changes.map(([fromLook, toLook, station]) => ({ performer: 'Ada', fromLook, toLook, station })),
  );
  return listCarries(production).map(({ lookId }) => getRecordName(production, 'look', lookId));
}

test.each([
  ['another station', 'SL', ['Maid']],
  ['the same station', 'SR', []],
  ['an unknown station', '', []],
])('a look that goes on again at %s', (_, station, expected) => {
  expect(
    listCarriedLooks([
      ['Maid', 'Queen', 'SR'],
      ['Queen', 'Maid', station],
    ]),
  ).toEqual(expected);
});

describe('presets', () => {
  const production = buildProduction([
    { performer: 'Ada', fromLook: 'Maid', toLook: 'Queen' },
    { performer: 'Ada', fromLook: 'Queen', toLook: 'Maid' },
    { performer: 'Ada', fromLook: 'Maid', toLook: 'Queen', station: 'SL' },
    { performer: '' },
  ]);

  test('a look is preset where it first goes on, unless it is worn at the top', () => {
    expect(listPresets(production)).toEqual([
      { lookId: getRecordId(production, 'look', 'Queen'), use: production.changes[0] },
    ]);
  });

  test('the top of the show comes from each performer’s first change', () => {
    expect(listLabels(listFirstChanges(production.changes))).toEqual(['QC 1']);
  });
});
