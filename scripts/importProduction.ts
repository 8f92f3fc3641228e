import { randomUUID } from 'node:crypto';
import type { EditContext } from '../src/edits/edit';
import { createProduction } from '../src/edits/productions';
import { assertStorable } from '../src/production/integrity';
import type { Production } from '../src/production/schema';
import { applyImport } from '../src/spreadsheet/import/applyImport';
import { describeProblem } from '../src/spreadsheet/import/cellReader';
import { readSpreadsheetFile } from '../src/spreadsheet/import/importFile';
import { guessInterpretation } from '../src/spreadsheet/import/interpretation';

export const scriptContext: EditContext = { now: new Date().toISOString(), createId: () => randomUUID() };

/** Imports a spreadsheet as the app does when every guess is accepted. Throws ValidationError. */
export async function importProduction(
  bytes: Uint8Array,
  title: string,
): Promise<{ production: Production; problems: string[] }> {
  const { proposal } = guessInterpretation(await readSpreadsheetFile(bytes));
  const production = applyImport(
    createProduction({ title, venue: '' }, scriptContext),
    proposal,
    scriptContext,
  );
  assertStorable(production);
  return { production, problems: proposal.problems.map(describeProblem) };
}
