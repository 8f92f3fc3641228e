import { buildProduction } from '../../../test/support/builders';
import { buildColumnCsv, proposeWithAnswer } from '../../../test/support/spreadsheets';
import { DEFAULT_CHOICES } from './importChoices';
import { readSpreadsheetText } from './importFile';
import { buildImportPreview } from './importPreview';

function previewText(text, target = null) {
  return buildImportPreview(readSpreadsheetText(text), DEFAULT_CHOICES, target);
}

function listDressers({ content }) {
  return content.changes.flatMap((change) => change.dressers);
}

describe('near-twins', () => {
  test('that differ in an accent are merged as the commoner spelling', () => {
    expect(listDressers(previewText(buildColumnCsv('Dresser', 'Zoe', 'Zoë', 'Zoë')))).toEqual([
      'Zoë',
      'Zoë',
      'Zoë',
    ]);
  });

  test('that differ in a full stop are merged without it', () => {
    expect(listDressers(previewText(buildColumnCsv('Dresser', 'Sam.', 'Sam')))).toEqual(['Sam', 'Sam']);
  });

  test('can be kept apart', () => {
    expect(listDressers(proposeWithAnswer(buildColumnCsv('Dresser', 'Zoe', 'Zoë'), 'Keep apart'))).toEqual([
      'Zoe',
      'Zoë',
    ]);
  });

  test('that differ in letters stay apart until the user merges them', () => {
    const csv = buildColumnCsv('Dresser', 'Jhon', 'John');
    expect(listDressers(previewText(csv))).toEqual(['Jhon', 'John']);
    expect(listDressers(proposeWithAnswer(csv, 'Merge as “John”'))).toEqual(['John', 'John']);
  });

  test('in one team leave no empty place', () => {
    expect(previewText(buildColumnCsv('Dresser', 'Zoe & Zoë')).addedChanges).toMatchObject([{ teamSize: 1 }]);
  });
});

describe('an import into a production', () => {
  const production = buildProduction([
    { cueOrder: 7, performer: "O'Neill", dressers: ['Zoë', 'Lee, Jo & Co'] },
  ]);

  test('follows the last cue and reuses matching records', () => {
    expect(previewText('Cue,Actor\nQ8,o’neill', production).result).toMatchObject({
      performers: production.performers,
      changes: [{ cueOrder: 7 }, { cueOrder: 8 }],
    });
  });

  test('names only the records that it creates', () => {
    expect(previewText('Cue,Actor,Dresser\nQ8,O’Neill,Pim', production).newNames).toMatchObject([
      { type: 'dresser', name: 'Pim' },
    ]);
  });

  test('merges a near-twin into the existing record', () => {
    expect(listDressers(previewText(buildColumnCsv('Dresser', 'Zoe'), production))).toEqual(['Zoë']);
  });

  test('does not split the name of an existing record', () => {
    expect(listDressers(previewText(buildColumnCsv('Dresser', 'Lee, Jo & Co'), production))).toEqual([
      'Lee, Jo & Co',
    ]);
  });

  test('offers an update only if a change is already there', () => {
    expect(previewText('Cue,Actor\nQC 1,O’Neill', production).updatePlan.matchCount).toBe(1);
    expect(previewText('Cue,Actor\nQ8,Tavi', production).updatePlan).toBeNull();
  });
});
