import { buildProduction, context, editChange, getRecordId, listLabels } from '../../test/support/builders';
import { approveChanges } from '../edits/approval';
import { ALL_CHANGES, findNextChange, listFilterOptions, listMatchingChanges } from './changeFilters';

const drafts = buildProduction([
  { performer: 'Ada', steps: [70] },
  { performer: 'Ada' },
  { dressers: [], station: 'SL' },
  { teamSize: 2 },
]);
const production = approveChanges(drafts, [drafts.changes[1]], context);

function countByFilter(criteria) {
  return Object.fromEntries(
    listFilterOptions(production, { ...ALL_CHANGES, ...criteria }).map(({ filter, count }) => [
      filter,
      count,
    ]),
  );
}

test('a mark is a filter only when a change has it', () => {
  expect(countByFilter({})).toEqual({
    All: 4,
    Overrun: 1,
    Conflicted: 0,
    Draft: 3,
    Approved: 1,
    'No dresser': 1,
    'Short-handed': 1,
  });
});

test('the chosen filter stays on offer when nothing matches it', () => {
  expect(countByFilter({ filter: 'Back to back' })).toMatchObject({ 'Back to back': 0 });
});

test('the counts follow the search', () => {
  expect(countByFilter({ query: 'ada' })).toMatchObject({ All: 2, Draft: 1 });
});

test('a record narrows the list together with the filter', () => {
  const usedRecord = { type: 'station', id: getRecordId(production, 'station', 'SR') };
  const criteria = { filter: 'Draft', query: '', usedRecord };
  expect(listLabels(listMatchingChanges(production, criteria))).toEqual(['QC 1', 'QC 4']);
});

test('the next change skips those that the filter hides', () => {
  const criteria = { filter: 'Draft', query: '' };
  expect(findNextChange(production, production, production.changes[0].id, criteria).cueLabel).toBe('QC 3');
});

test('the next change follows the position before a new cue order was saved', () => {
  const saved = editChange(production, 0, { cueOrder: 9 });
  expect(findNextChange(production, saved, production.changes[0].id, ALL_CHANGES).cueLabel).toBe('QC 2');
});
