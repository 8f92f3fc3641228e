import { getDefaultPaper } from './paper';

test.each([
  ['US', 'Letter'],
  ['CA', 'Letter'],
  ['GB', 'A4'],
  [null, 'A4'],
])('region %p prints on %s', (regionCode, expected) => {
  expect(getDefaultPaper(regionCode)).toBe(expected);
});
