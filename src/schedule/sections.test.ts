import { groupBySection } from './sections';

test('an item with no section stays under the heading before it', () => {
  expect(groupBySection(['', 'Act 1', '', 'Act 1', 'Act 2'], String)).toEqual([
    { section: '', items: [''] },
    { section: 'Act 1', items: ['Act 1', '', 'Act 1'] },
    { section: 'Act 2', items: ['Act 2'] },
  ]);
});
