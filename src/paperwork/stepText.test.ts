import { buildProduction, getRecordId } from '../../test/support/builders';
import { SELF_OWNER_ID } from '../production/schema';
import { getSheetEntry } from './sheetEntry';
import { describeStepOwner, summarizeSteps } from './stepText';

const production = buildProduction([
  {
    performer: 'Freya',
    dressers: ['Ana', 'Ben'],
    steps: [
      { description: 'Dress off', durationSec: 6, by: 'Ana' },
      { description: 'Coat on', durationSec: 11, by: 'Ana' },
      { description: 'Boots on', durationSec: 15, by: 'Ben', isWithPrevious: true },
      { description: 'Hat on', durationSec: 4, by: 'Self', isWithPrevious: true },
      { description: 'Check mic', durationSec: 3, isWithPrevious: true },
    ],
  },
]);
const { steps } = getSheetEntry(production, production.changes[0]);
const benId = getRecordId(production, 'dresser', 'Ben');

test('a summary puts other people’s steps in parentheses', () => {
  expect(
    summarizeSteps(steps, benId)
      .map((phrase) => phrase.text)
      .join(''),
  ).toBe('(Ana: Dress off), Boots on (meanwhile Ana: Coat on; Freya: Hat on), Check mic');
});

test('a summary marks only the steps that name the reader', () => {
  expect(summarizeSteps(steps, SELF_OWNER_ID).filter((phrase) => phrase.isOwn)).toMatchObject([
    { text: ', Hat on' },
  ]);
});

test('a full list names each owner and group', () => {
  expect(steps.map((step) => describeStepOwner(step, benId))).toEqual([
    'Ana',
    'Ana',
    'You, with previous',
    'Freya, with previous',
    'after the others',
  ]);
});
