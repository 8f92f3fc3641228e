import { addRecords, buildProduction, listIds } from '../../../test/support/builders';
import { applyFormEdits } from '../../../test/support/formEdits';
import { computePreviewTiming, toFormValues, toPreviewChange } from './formValues';
import { patchStep } from './stepEdits';
import { acceptSmallerTeam, setSelfChange, setTeam } from './teamEdits';

const shortHanded = buildProduction([
  { teamSize: 3, steps: [{ description: 'Hat', durationSec: 5, by: 'Kim' }] },
]);
const production = addRecords(shortHanded, 'dresser', 'Sam');
const [kim, sam] = listIds(production.dressers);
const values = toFormValues(production.changes[0]);
const editValues = (...edits) => applyFormEdits(production, values, ...edits);
const getBand = (formValues) => computePreviewTiming(production, toPreviewChange(formValues)).band;

test('choosing a team sets its planned size', () => {
  expect(editValues(setTeam([kim, sam])).teamSize).toBe(2);
});

test.each([
  ['removed first', []],
  ['removed last', [kim, sam]],
])('a replacement inherits the steps of a dresser who is %s', (_, intermediateTeam) => {
  expect(editValues(setTeam(intermediateTeam), setTeam([sam])).steps[0].ownerId).toBe(sam);
});

test('an owner who is chosen between two team edits is kept', () => {
  const edits = [setTeam([kim, sam]), patchStep(values.steps[0].id, { ownerId: null }), setTeam([kim])];
  expect(editValues(...edits).steps[0].ownerId).toBeNull();
});

test.each([
  ['a dresser', [setTeam([]), setTeam([kim])]],
  ['"Dresses self"', [setSelfChange(true), setSelfChange(false)]],
])('two taps on %s restore the team, its size and its steps', (_, edits) => {
  expect({ ...editValues(...edits), previousTeam: null }).toEqual(values);
});

test('choosing a dresser turns "Dresses self" off', () => {
  expect(editValues(setSelfChange(true), setTeam([sam])).isSelfChange).toBe(false);
});

test.each([
  ['that is short-handed', values, 'understaffed'],
  ['whose team was emptied', editValues(setTeam([])), 'understaffed'],
  ['whose smaller team was accepted', editValues(acceptSmallerTeam), 'spare'],
  ['that never had a team', { ...values, dresserIds: [], teamSize: 0 }, 'spare'],
])('the buffer band of a change %s', (_, formValues, expected) => {
  expect(getBand(formValues)).toBe(expected);
});
