import { buildDefaultName, buildFileName } from './fileName';

test.each([
  ['Act 1', 'Act 1.csv'],
  ['a/b\\c:d*e?f"g<h>i|j', 'abcdefghij.csv'],
  ['  ', 'Hamlet.csv'],
  ['.csv', 'Hamlet.csv'],
  ['../..', 'Hamlet.csv'],
  ['.hidden.', 'hidden.csv'],
  ['Act\u0000\n1\u202e', 'Act1.csv'],
  ['Act [1]', 'Act (1).csv'],
  ['Act 1.CSV', 'Act 1.csv'],
  ['x'.repeat(81), `${'x'.repeat(80)}.csv`],
  ['衣'.repeat(80), `${'衣'.repeat(78)}.csv`],
  ['🎭'.repeat(80), `${'🎭'.repeat(59)}.csv`],
])('file name %#', (typedName, expected) => {
  expect(buildFileName(typedName, 'Hamlet', 'csv')).toBe(expected);
});

test.each([0, 23])('the default name has the local date at hour %i', (hour) => {
  expect(buildDefaultName('Hamlet', 'Run Sheet', new Date(2027, 0, 8, hour, 30))).toBe(
    'Hamlet Run Sheet 2027-01-08',
  );
});

test.each(['x', '衣'])('the date survives a title of 80 × %s', (character) => {
  const title = character.repeat(80);
  expect(buildFileName(buildDefaultName(title, 'Run Sheet', new Date(2027, 0, 8)), title, 'pdf')).toMatch(
    / Run Sheet 2027-01-08\.pdf$/,
  );
});
