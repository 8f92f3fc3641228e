import { buildProduction } from '../../test/support/builders';
import { getRecordName } from '../production/records';
import { listCarries } from './costumes';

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
