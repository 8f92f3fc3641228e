import { buildProduction, context, editChange } from '../../../test/support/builders';
import { deleteRecord, saveRecord } from '../recordEdits';
import { toFormValues } from './formValues';
import { dropStaleReferences, rebaseValues } from './rebase';

const production = buildProduction([
  { fromLook: 'Maid', toLook: 'Queen', steps: [{ description: 'Hat', durationSec: 5, by: 'Kim' }] },
  {},
]);
const [change] = production.changes;
const values = toFormValues(change);

function rebaseOnto(storedFields, typedFields) {
  return rebaseValues(
    { ...values, ...typedFields },
    change,
    editChange(production, 0, storedFields).changes[0],
  );
}

test('an unedited field follows the store while an edited one is kept', () => {
  expect(rebaseOnto({ windowStartSec: 660 }, { notes: 'Typed' })).toMatchObject({
    windowStartSec: '11:00',
    notes: 'Typed',
  });
});

test('a field that both have edited keeps what was typed', () => {
  expect(rebaseOnto({ windowStartSec: 660 }, { windowStartSec: '12:' }).windowStartSec).toBe('12:');
});

test('an edited look keeps its performer', () => {
  const storedFields = { performerId: production.performers[1].id, fromLookId: null, toLookId: null };
  expect(rebaseOnto(storedFields, { toLookId: null })).toMatchObject({
    performerId: change.performerId,
    fromLookId: change.fromLookId,
  });
});

test('a deleted performer leaves the form with their looks', () => {
  const next = deleteRecord(production, 'performer', change.performerId, context);
  expect(dropStaleReferences(values, next)).toEqual({
    ...values,
    performerId: null,
    fromLookId: null,
    toLookId: null,
  });
});

test('a dresser who is out leaves the team and its steps', () => {
  const next = saveRecord(production, 'dresser', { ...production.dressers[0], isOut: true }, context);
  expect(dropStaleReferences(values, next)).toMatchObject({
    dresserIds: [],
    teamSize: 1,
    steps: [{ ownerId: null }],
  });
});
