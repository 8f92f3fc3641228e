import { completeSearch } from '../../scripts/completeSearch';
import { buildProduction } from '../../test/support/builders';
import { compareWithExtraDresser, tryExtraDresser } from './extraDresser';
import { tryPlan } from './planTrial';

function describeGain(changes) {
  const production = buildProduction(
    changes.map((fields) => ({ windowStartSec: 0, steps: [50], ...fields })),
  );
  const [planned, plannedWithExtra] = [tryPlan, tryExtraDresser].map((search) =>
    completeSearch(search(production, {})),
  );
  return compareWithExtraDresser(production, planned, plannedWithExtra).description;
}

test('one more dresser takes one of two simultaneous changes that have nobody', () => {
  expect(describeGain([{ station: 'SL' }, { station: 'SR' }, { station: 'Upstage' }])).toBe(
    'One more dresser would clear 1 of the 2 changes left with nobody and 1 of the 2 empty places in teams',
  );
});

test('one more dresser does not help a crowded station', () => {
  expect(describeGain([{}, { dressers: ['Sam'] }])).toBe('One more dresser would clear none of this');
});
