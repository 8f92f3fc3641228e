import { buildProduction, getRecordId } from '../../../test/support/builders';
import { groupSteps } from '../../schedule/stepTimes';
import { toFormValues } from './formValues';
import { appendSteps, deleteStep, moveStep } from './stepEdits';

/** In `layout` each letter is a step, and a space separates groups. */
function editLayout(layout, edit) {
  const steps = layout
    .split(' ')
    .flatMap((group) =>
      [...group].map((description, index) => ({ description, durationSec: 1, isWithPrevious: index > 0 })),
    );
  const edited = edit(toFormValues(buildProduction([{ steps }]).changes[0]));
  return groupSteps(edited.steps)
    .map((group) => group.map((step) => step.description).join(''))
    .join(' ');
}

test.each([
  ['a bc', 1, 'a c'],
  ['abc', 1, 'ac'],
  ['ab c', 1, 'a c'],
])('in %p, deleting index %i gives %p', (layout, index, expected) => {
  expect(editLayout(layout, deleteStep(index))).toBe(expected);
});

test.each([
  ['a b c', 0, 2, 'b c a'],
  ['a bc', 2, 1, 'a cb'],
  ['a bc', 1, 2, 'a cb'],
  ['a bc', 1, 0, 'b a c'],
  ['ab c', 1, 2, 'a c b'],
  ['a bc', 0, 1, 'bac'],
])('in %p, moving index %i to %i gives %p', (layout, fromIndex, toIndex, expected) => {
  expect(editLayout(layout, moveStep(fromIndex, toIndex))).toBe(expected);
});

test('copied steps pass to the team of the change', () => {
  const production = buildProduction([
    { steps: [] },
    { dressers: ['Sam'], steps: [{ description: 'Hat', durationSec: 5, by: 'Sam' }] },
  ]);
  const [change, source] = production.changes;
  const { steps } = appendSteps(source.steps, source.dresserIds)(toFormValues(change));
  expect(steps[0].ownerId).toBe(getRecordId(production, 'dresser', 'Kim'));
});
