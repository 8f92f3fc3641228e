import { buildProduction, context } from '../../test/support/builders';
import { substituteDresser } from './substitution';
import { createTonightsCopy } from './tonightsCopy';

const NOON_CONTEXT = { ...context, now: new Date(2027, 0, 9, 12).toISOString() };

const production = buildProduction([{}], 'Farce');
const edit = (current) => substituteDresser(current, current.dressers[0].id, 'Lee', context);
const createCopy = (existingTitles) =>
  createTonightsCopy(production, { edit, absentName: 'Kim', existingTitles }, NOON_CONTEXT);

test('the title gives the date and who is out', () => {
  expect(createCopy([]).title).toBe('Farce (9 Jan, without Kim)');
});

test('a second copy gets another title', () => {
  expect(createCopy(['Farce (9 Jan, without Kim)']).title).toBe('Farce (9 Jan, without Kim 2)');
});

test('a new substitute exists only in the copy', () => {
  expect([createCopy([]), production].map(({ dressers }) => dressers.map(({ name }) => name))).toEqual([
    ['Kim', 'Lee'],
    ['Kim'],
  ]);
});

test('the copy has its own creation time, so that its backup cannot replace the original', () => {
  expect(createCopy([]).createdAt).toBe(NOON_CONTEXT.now);
});
