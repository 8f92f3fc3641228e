import { readFileSync } from 'node:fs';

const MISSING_ON_HERMES = [
  [globalThis, ['Buffer', 'CompressionStream', 'DecompressionStream', 'WebAssembly', 'Worker', 'crypto']],
  [Intl, ['Segmenter']],
  [Array.prototype, ['toReversed', 'toSorted', 'toSpliced']],
];

beforeAll(() => {
  for (const [owner, names] of MISSING_ON_HERMES) {
    for (const name of names)
      Object.defineProperty(owner, name, { value: undefined, configurable: true, writable: true });
  }
});

test.each([
  ['excel-times.xlsx', 3],
  ['reported/excel-97.xls', 1],
  ['reported/open-document.ods', 1],
  ['plays/dream-for-eight.csv', 47],
])(
  '%s is imported, exported and read again without the globals that Hermes lacks',
  async (fileName, changeCount) => {
    const bytes = Uint8Array.from(readFileSync(`test/fixtures/samples/${fileName}`));
    // Loaded only now, so that code which runs on import is covered too.
    const { readSpreadsheetFile } = jest.requireActual('../../src/spreadsheet/import/importFile');
    const { buildProposal } = jest.requireActual('../../src/spreadsheet/import/proposal');
    const { applyImportContent } = jest.requireActual('../../src/spreadsheet/importContent');
    const { renderWorkbook } = jest.requireActual('../../src/spreadsheet/export/productionWorkbook');
    const { renderCsv } = jest.requireActual('../../src/spreadsheet/export/sheetCsv');
    const { buildProduction, context } = jest.requireActual('../support/builders');

    const { content } = buildProposal(await readSpreadsheetFile(bytes));
    const production = applyImportContent(buildProduction([]), content, context);
    const exportedTables = await readSpreadsheetFile(await renderWorkbook(production));
    expect(buildProposal(exportedTables).content.changes).toHaveLength(changeCount);
    expect(renderCsv(production, production.changes)).toContain('"cue_order"');
  },
);

test('a plan is found without the globals that Hermes lacks', () => {
  const { completeSearch } = jest.requireActual('../../scripts/completeSearch');
  const { applyPlan, searchPlan } = jest.requireActual('../../src/planning/plan');
  const { getConflicts } = jest.requireActual('../../src/schedule/conflicts');
  const { buildProduction, context } = jest.requireActual('../support/builders');

  const shared = { windowStartSec: 600, windowLengthSec: 120, dressers: ['Kim'] };
  const production = buildProduction([shared, shared]);
  const planned = applyPlan(production, completeSearch(searchPlan(production)), context);
  expect([production, planned].map((version) => getConflicts(version).groups.length > 0)).toEqual([
    true,
    false,
  ]);
});
