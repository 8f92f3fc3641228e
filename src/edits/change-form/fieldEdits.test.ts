import { buildProduction, listIds } from '../../../test/support/builders';
import { applyFormEdits } from '../../../test/support/formEdits';
import { restoreWindow, setPerformer, setUntimed, setWindowStart } from './fieldEdits';
import { toFormValues } from './formValues';

const production = buildProduction([{ fromLook: 'Maid', toLook: 'Queen' }, {}]);
const values = toFormValues(production.changes[0]);
const [ownPerformerId, otherPerformerId] = listIds(production.performers);
const editValues = (...edits) => applyFormEdits(production, values, ...edits);

test('changing the performer clears both looks', () => {
  expect(editValues(setPerformer(otherPerformerId))).toMatchObject({ fromLookId: null, toLookId: null });
});

test.each([otherPerformerId, null])(
  'changing back from the performer %p restores both looks',
  (performerId) => {
    const { fromLookId, toLookId } = values;
    expect(editValues(setPerformer(performerId), setPerformer(ownPerformerId))).toMatchObject({
      fromLookId,
      toLookId,
    });
  },
);

test('"Not timed yet" empties the window of a fully timed change, and keeps its step times', () => {
  expect(editValues(setUntimed(true))).toMatchObject({
    windowStartSec: '',
    windowLengthSec: '',
    steps: values.steps,
  });
});

test('"Not timed yet" keeps a known time when another is empty', () => {
  expect(editValues(setWindowStart(''), setUntimed(true)).windowLengthSec).toBe('1:00');
});

test('turning "Not timed yet" off restores the window', () => {
  expect(editValues(setUntimed(true), setUntimed(false))).toEqual(values);
});

test('the window can be restored with "Not timed yet" left on', () => {
  expect(editValues(setUntimed(true), restoreWindow)).toEqual({ ...values, isUntimed: true });
});
