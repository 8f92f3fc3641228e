import { parseTimeText } from './timeText';

test.each([
  ['~45s', 45],
  [':45', 45],
  ['0:45', 45],
  ['00:00:45', 45],
  ['45 SECS.', 45],
  ['45"', 45],
  ['about 45 seconds', 45],
  ['2 minutes 30', 150],
  ['2m30s', 150],
  ['2 min, 30 sec', 150],
  ['2 minutes and 30 seconds', 150],
  ['2.5 min', 150],
  ['2,5 min', 150],
  ['1\'30"', 90],
  ['1’30”', 90],
  ['1:30 min', 90],
  ['75:00', 4500],
  ['1h15', 4500],
  ['1 hr 15 mins', 4500],
  ['45:10:00', 2710],
])('%p is %i s', (text, expected) => {
  expect(parseTimeText(text, null)).toBe(expected);
});

test.each(['', '45', '2 pages', '1:75', '30-45s', '1 30', '7:30 PM', '-5s', '4.5s', '<1 min', '2m75', 's'])(
  '%p is unreadable',
  (text) => {
    expect(parseTimeText(text, null)).toBeNull();
  },
);
