import { readFileSync } from 'node:fs';

const MISSING_ON_HERMES = [
  [globalThis, ['Buffer', 'CompressionStream', 'DecompressionStream', 'WebAssembly', 'Worker', 'crypto']],
  [Intl, ['Segmenter']],
  [Array.prototype, ['toReversed', 'toSorted', 'toSpliced']],
];

test.each([
  ['excel-times.xlsx', 3],
  ['farce.csv', 120],
])(
  '%s is imported, planned and exported without the globals that Hermes lacks',
  async (fileName, changeCount) => {
    const bytes = Uint8Array.from(readFileSync(`test/fixtures/samples/${fileName}`));
    for (const [owner, names] of MISSING_ON_HERMES) {
      for (const name of names)
        Object.defineProperty(owner, name, { value: undefined, configurable: true, writable: true });
    }
    // Loaded only now, so that code which runs on import is covered too.
    const { applyImport } = jest.requireActual('../../src/import/applyImport');
    const { readSpreadsheetFile } = jest.requireActual('../../src/import/importFile');
    const { guessInterpretation } = jest.requireActual('../../src/import/interpretation');
    const { renderCsv } = jest.requireActual('../../src/paperwork/sheetCsv');
    const { planDressers } = jest.requireActual('../../src/planning/dresserPlan');
    const { completeSearch } = jest.requireActual('../../scripts/completeSearch');
    const { buildProduction, context } = jest.requireActual('../support/builders');

    const production = applyImport(
      buildProduction([]),
      guessInterpretation(await readSpreadsheetFile(bytes)).proposal,
      context,
    );
    expect(production.changes).toHaveLength(changeCount);
    expect(completeSearch(planDressers(production, [production.dressers[0].id])).isCutShort).toBe(false);
    expect(renderCsv(production, production.changes)).toContain('"cue_order"');
  },
);
