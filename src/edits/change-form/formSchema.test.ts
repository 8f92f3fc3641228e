import * as v from 'valibot';
import { buildProduction } from '../../../test/support/builders';
import { getChangeFormSchema } from './formSchema';
import { toFormValues } from './formValues';

const [step] = toFormValues(buildProduction().changes[0]).steps;

function parseForm(overrides) {
  const values = { ...toFormValues(buildProduction().changes[0]), ...overrides };
  return v.safeParse(getChangeFormSchema(values), values);
}

test.each(['75:00', '1:15:00', ' 1:15:00 '])('%p is shown as 1:15:00', (text) => {
  expect(toFormValues(parseForm({ windowStartSec: text }).output).windowStartSec).toBe('1:15:00');
});

test.each([
  [{ windowStartSec: '1:75' }, 'Use minutes:seconds'],
  [{ windowLengthSec: '45' }, 'Use minutes:seconds'],
  [{ windowLengthSec: '' }, 'Use minutes:seconds'],
  [{ windowStartSec: '10:00:00' }, 'Use 0:00 to 9:59:59'],
  [{ windowLengthSec: '0:00' }, 'Use 0:01 to 1:00:00'],
  [{ windowLengthSec: '60:01' }, 'Use 0:01 to 1:00:00'],
  [{ waitSec: '' }, 'Use minutes:seconds'],
  [{ section: 'x'.repeat(61) }, 'Use at most 60 characters'],
  [{ cueLabel: '  ' }, 'Enter a cue label'],
  [{ cueLabel: 'x'.repeat(31) }, 'Use at most 30 characters'],
  [{ cueOrder: '0' }, 'Use a whole number from 1'],
  [{ cueOrder: '1.5' }, 'Use a whole number from 1'],
  [{ steps: [{ ...step, description: 'Hat', durationSec: '601' }] }, 'Use 1 to 600 seconds'],
  [{ steps: [{ ...step, description: 'Hat', durationSec: '' }] }, 'Use 1 to 600 seconds'],
  [{ fromLookId: 'a', toLookId: 'a' }, 'The to-look must differ from the from-look'],
])('%j shows %p', (values, message) => {
  expect(parseForm(values).issues.map((issue) => issue.message)).toEqual([message]);
});

test('the largest allowed values are accepted', () => {
  const steps = [{ ...step, description: 'x'.repeat(120), durationSec: '600' }];
  expect(
    parseForm({
      windowStartSec: '9:59:59',
      windowLengthSec: '60:00',
      cueLabel: 'x'.repeat(30),
      notes: 'x'.repeat(1000),
      steps,
    }).success,
  ).toBe(true);
});

test('"Not timed yet" stores empty times as null', () => {
  const values = {
    windowStartSec: '',
    windowLengthSec: '0:45',
    steps: [{ ...step, description: 'Hat', durationSec: '' }],
  };
  expect(parseForm({ ...values, isUntimed: true }).output).toMatchObject({
    windowStartSec: null,
    windowLengthSec: 45,
    steps: [{ durationSec: null }],
  });
});

test('"Not timed yet" still rejects an unreadable time', () => {
  expect(parseForm({ windowStartSec: '45', isUntimed: true }).success).toBe(false);
});
