import { approveAll, buildProduction, context, editChange, setVenue } from '../../test/support/builders';
import { diffProductions } from './productionDiff';
import { duplicateProduction } from './productions';

const production = buildProduction([{ performer: 'Ada' }, { performer: 'Bo' }]);
const listDifferences = (previous, next) =>
  diffProductions(previous, next).map(({ type, name, lines }) => [type, name, ...lines]);

describe.each([
  ['the same ids', production],
  ['all-new ids', duplicateProduction(production, production.title, context)],
])('against a copy with %s', (_, copy) => {
  test.each([
    ['nothing', production, []],
    [
      'a time',
      editChange(production, 0, { windowStartSec: 630 }),
      [['changed', 'QC 1 (Ada)', 'Start: 10:00 → 10:30']],
    ],
    [
      'a cue label',
      editChange(production, 1, { cueLabel: 'LX 9' }),
      [['changed', 'LX 9 (Bo)', 'Cue: QC 2 → LX 9']],
    ],
    [
      'a deleted change',
      { ...production, changes: production.changes.slice(1) },
      [['removed', 'QC 1 (Ada)']],
    ],
    ['the venue', { ...production, venue: 'Studio' }, [['changed', 'Production', 'Venue: none → Studio']]],
    [
      'a capacity',
      setVenue(production, { stations: { SR: { capacity: 2 } } }),
      [['changed', 'SR (station)', 'Holds: 1 → 2']],
    ],
    [
      'approvals',
      approveAll(production),
      [
        ['changed', 'QC 1 (Ada)', 'Status: draft → approved'],
        ['changed', 'QC 2 (Bo)', 'Status: draft → approved'],
      ],
    ],
  ])('an edit of %s is listed', (_, next, expected) => {
    expect(listDifferences(copy, next)).toEqual(expected);
  });
});

test('a renamed dresser is one difference, not one for each of their changes', () => {
  const next = { ...production, dressers: [{ ...production.dressers[0], name: 'Kimberley' }] };
  expect(listDifferences(production, next)).toEqual([
    ['changed', 'Kimberley (dresser)', 'Name: Kim → Kimberley'],
  ]);
});

test('the cues that an insertion renumbers are one difference', () => {
  const later = [1, 2].map((number) => ({
    cueLabel: `LX ${number}`,
    performer: 'Ada',
    windowStartSec: number * 900,
  }));
  const next = buildProduction([{ cueLabel: 'Prologue', performer: 'Ada' }, ...later]);
  expect(listDifferences(buildProduction(later), next)).toEqual([
    ['added', 'Prologue (Ada)'],
    ['changed', 'Cue order', '2 changes renumbered'],
  ]);
});

test('a walk matches in either direction', () => {
  const previous = setVenue(production, { walks: { 'SL|SR': 14 } });
  const next = setVenue(previous, { walks: { 'SR|SL': 20 } });
  expect(listDifferences(previous, next)).toEqual([['changed', 'SR to SL (walk)', 'Time: 14 s → 20 s']]);
});

test('a try that the other version lacks is listed', () => {
  const [first, second] = production.changes;
  const previous = {
    ...production,
    changes: [{ ...first, attempts: [{ recordedAt: context.now }] }, second],
  };
  expect(listDifferences(previous, production)).toEqual([['changed', 'QC 1 (Ada)', 'Tries: 1 → 0']]);
});
