import { buildProduction, listLabels } from '../../test/support/builders';
import { searchChanges } from './changeSearch';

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

describe('every word matches some field', () => {
  const unassigned = buildProduction([
    { performer: 'Ann', toLook: 'Rags', windowStartSec: 600, section: 'Prologue' },
    { performer: 'Ann', toLook: 'Gown', windowStartSec: 1200 },
    { performer: 'Bo', toLook: 'Rags', windowStartSec: 4500, dressers: [], isSelfChange: true },
  ]);
  const [ann, bo] = unassigned.performers;
  const production = { ...unassigned, performers: [ann, { ...bo, role: 'Buttons' }] };

  test.each([
    ['Ann Rags', ['QC 1']],
    ['rags, ann', ['QC 1']],
    ['buttons', ['QC 3']],
    ['20:00', ['QC 2']],
    ['75:00', ['QC 3']],
    ['prologue', ['QC 1']],
    ['self', ['QC 3']],
    ['Ann Buttons', []],
  ])('%p finds %j', (query, expected) => {
    expect(listLabels(searchChanges(production, production.changes, query))).toEqual(expected);
  });
});
