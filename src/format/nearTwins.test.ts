import { findNearTwins } from './nearTwins';

test.each([
  ['Zoe', 'Zoë'],
  ['Jhon', 'John'],
  ['Sam', 'Sam.'],
  ['Mary-Jo', 'Mary Jo'],
  ['SL booth', 'S.L. Booth'],
  ['Philip', 'Phillip'],
  ['Imogen', 'Imogene'],
  ['Katherine Roe', 'Katharine Roe'],
  ['Dressing room', 'Dresing room'],
])('groups %s with %s', (first, second) => {
  expect(findNearTwins([first, 'Orla', second])).toEqual([[first, second]]);
});

test.each([
  ['Kim', 'Kit'],
  ['Amy', 'May'],
  ['Maria', 'Marit'],
  ['SL booth', 'SR booth'],
  ['Messenger 1', 'Messenger 2'],
  ['Messenger 1', 'Messenger 11'],
  ['Look 1.12', 'Look 11.2'],
  ['Richard II', 'Richard III'],
  ['Sam B', 'Sam C'],
  ['Sam', 'sam '],
  ['?', '!'],
])('does not group %s with %s', (first, second) => {
  expect(findNearTwins([first, second])).toEqual([]);
});

test('puts three spellings in one group', () => {
  expect(findNearTwins(['Zoe', 'Zoë', 'Zoe.'])).toEqual([['Zoe', 'Zoë', 'Zoe.']]);
});
