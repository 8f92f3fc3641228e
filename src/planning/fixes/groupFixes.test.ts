import { completeSearch } from '../../../scripts/completeSearch';
import { addRecords, buildProduction, context } from '../../../test/support/builders';
import { buildBoard } from '../../schedule/conflictBoard';
import { getConflicts } from '../../schedule/conflicts';
import { searchVerdict } from '../verdict';
import { applyFix } from './fix';
import { listGroupFixes } from './groupFixes';

const SELF_CHANGE = { windowStartSec: 0, dressers: [], isSelfChange: true };

function listFirstGroupFixes(production) {
  const { planned } = completeSearch(searchVerdict(production));
  return listGroupFixes(production, buildBoard(production)[0].items[0], planned);
}

const listLabels = (production) => listFirstGroupFixes(production).map((fix) => fix.label);

describe('five short changes at one station', () => {
  const production = buildProduction(Array(5).fill({ ...SELF_CHANGE, steps: [10] }));

  test('are offered turns and a larger station', () => {
    expect(listLabels(production)).toEqual(['Let them take turns', 'SR holds 5']);
  });

  test.each([0, 1])('have no conflict after fix %i', (index) => {
    const fixed = applyFix(production, listFirstGroupFixes(production)[index], context);
    expect(getConflicts(fixed).pairCount).toBe(0);
  });
});

test('turns are not offered for a group that they clear only in part', () => {
  expect(listLabels(buildProduction(Array(5).fill(SELF_CHANGE)))).toEqual(['SR holds 5']);
});

test('the group of a dresser that turns do not clear is offered another dresser', () => {
  const changes = Array(4).fill({ windowStartSec: 0, station: '', steps: [50] });
  expect(listLabels(addRecords(buildProduction(changes), 'dresser', 'Sam'))).toEqual([
    'Give QC 2 (Performer 2) to Sam',
  ]);
});
