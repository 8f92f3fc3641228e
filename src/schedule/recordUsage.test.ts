import { buildProduction, getRecordId, setVenue } from '../../test/support/builders';
import { countChangesByRecordId, listAreaPairs } from './recordUsage';

const production = setVenue(
  buildProduction([{ exitArea: 'Left', entranceArea: 'Left' }, { exitArea: 'Left' }]),
  {
    stations: { SR: { area: 'Right' } },
    walks: { 'Upstage|Right': 6 },
  },
);

test('a change that exits and enters on one side counts once for it', () => {
  expect(countChangesByRecordId(production, 'area').get(getRecordId(production, 'area', 'Left'))).toBe(2);
});

test('every two sides are listed once, with their time and the changes that walk between them', () => {
  expect(listAreaPairs(production)).toMatchObject([
    { durationSec: null, changeCount: 2 },
    { durationSec: null, changeCount: 0 },
    { durationSec: 6, changeCount: 0 },
  ]);
});
