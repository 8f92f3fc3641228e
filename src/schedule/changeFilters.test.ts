import { buildProduction } from '../../test/support/builders';
import { searchChanges } from './changeFilters';

test.each([
  ['zoe', 'QC 1'],
  ['soren', 'QC 2'],
  ['lukasz', 'QC 3'],
  ['o’neill', 'QC 4'],
  ['ελενη', 'QC 5'],
])('a search for %s finds %s', (query, cueLabel) => {
  const production = buildProduction(
    ['Zoë', 'Søren', 'Łukasz', "O'Neill", 'Ελένη'].map((performer) => ({ performer })),
  );
  expect(searchChanges(production, production.changes, query)).toMatchObject([{ cueLabel }]);
});
