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

describe('a copy of a copy', () => {
  const getCopyTitle = (source) =>
    createTonightsCopy(
      source,
      { edit: (current) => current, absentName: 'Ada', existingTitles: [] },
      NOON_CONTEXT,
    ).title;

  test('names the dresser who is still out', () => {
    expect(getCopyTitle(createCopy([]))).toBe('Farce (9 Jan, without Kim and Ada)');
  });

  test('names the performer whom the first copy left out', () => {
    expect(getCopyTitle({ ...production, title: 'Farce (8 Jan, without Bo 2)' })).toBe(
      'Farce (9 Jan, without Bo and Ada)',
    );
  });

  test('does not name a dresser who is back in', () => {
    expect(getCopyTitle({ ...production, title: 'Farce (8 Jan, without Kim)' })).toBe(
      'Farce (9 Jan, without Ada)',
    );
  });
});
