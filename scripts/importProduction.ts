import { randomUUID } from 'node:crypto';
import type { EditContext } from '../src/edits/edit';
import { createProduction } from '../src/edits/productions';
import { assertStorable } from '../src/production/integrity';
import type { Production } from '../src/production/schema';
import { ValidationError } from '../src/production/validationError';
import { DEFAULT_CHOICES } from '../src/spreadsheet/import/importChoices';
import { readSpreadsheetFile } from '../src/spreadsheet/import/importFile';
import { describeProblem, describeQuestion, describeSkippedRow } from '../src/spreadsheet/import/importLog';
import { buildProposal } from '../src/spreadsheet/import/proposal';
import { applyImportContent, type ImportContent } from '../src/spreadsheet/importContent';

export const scriptContext: EditContext = { now: new Date().toISOString(), createId: () => randomUUID() };

/** Reads a spreadsheet for `production`, or for a new one, with every guess accepted. Throws ValidationError. */
export async function readImportContent(
  bytes: Uint8Array,
  production: Production | null = null,
): Promise<{ content: ImportContent; problems: string[] }> {
  const proposal = buildProposal(await readSpreadsheetFile(bytes), DEFAULT_CHOICES, production);
  if (proposal.blocker !== null) throw new ValidationError(proposal.blocker);
  return {
    content: proposal.content,
    problems: [
      ...proposal.questions.map(describeQuestion),
      ...proposal.problems.map(describeProblem),
      ...(proposal.chartReading?.proposal.problems ?? []),
      ...proposal.skippedRows.map(describeSkippedRow),
    ],
  };
}

/** Imports a spreadsheet as a new production, with every guess accepted. Throws ValidationError. */
export async function importProduction(
  bytes: Uint8Array,
  title: string,
): Promise<{ production: Production; problems: string[] }> {
  const { content, problems } = await readImportContent(bytes);
  const production = applyImportContent(
    createProduction({ title, venue: '' }, scriptContext),
    content,
    scriptContext,
  );
  assertStorable(production);
  return { production, problems };
}
