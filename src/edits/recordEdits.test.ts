import { addRecords, approveAll, buildProduction, context } from '../../test/support/builders';
import { createRecord, deleteRecord, saveRecord } from './recordEdits';

const production = approveAll(
  buildProduction([{ performer: "Sam O'Neill", fromLook: 'Maid', toLook: 'Queen' }, { performer: 'Bo' }]),
);
const [sam, bo] = production.performers;

test.each(["sam o'neill", " Sam O'Neill ", 'Sam O’Neill'])('%p is a duplicate name', (name) => {
  expect(() => saveRecord(production, 'performer', createRecord('performer', 'new', name), context)).toThrow(
    "There is already a performer named Sam O'Neill",
  );
});

test('look names are unique per performer', () => {
  const addMaid = (performerId) =>
    saveRecord(production, 'look', createRecord('look', 'new', 'Maid', performerId), context);
  expect(addMaid(bo.id).looks).toHaveLength(3);
  expect(() => addMaid(sam.id)).toThrow('There is already a look named Maid');
});

test('deleting a performer deletes their looks and returns their changes to draft', () => {
  expect(deleteRecord(production, 'performer', sam.id, context)).toMatchObject({
    looks: [],
    changes: [
      { performerId: null, fromLookId: null, toLookId: null, status: 'draft' },
      { status: 'approved' },
    ],
  });
});

test('moving a look to another performer removes it from its changes', () => {
  const [maid, queen] = production.looks;
  expect(saveRecord(production, 'look', { ...maid, performerId: bo.id }, context).changes[0]).toMatchObject({
    fromLookId: null,
    toLookId: queen.id,
    status: 'draft',
  });
});

test('pasted names skip blank lines and repeats', () => {
  expect(
    addRecords(production, 'dresser', ' Zoë ', '', 'KIM', 'zoë').dressers.map((dresser) => dresser.name),
  ).toEqual(['Kim', 'Zoë']);
});

test('a pasted dresser with a semicolon is rejected by line', () => {
  expect(() => addRecords(production, 'dresser', 'Zoë', 'Lee; Jo')).toThrow(
    'Line 2: A dresser’s name cannot contain ;',
  );
});
