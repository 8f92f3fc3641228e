import { sortBy } from 'es-toolkit/array';
import { describeProblem, describeSkippedRow, type ImportQuestion } from '../../spreadsheet/import/importLog';
import type { ImportPreview } from '../../spreadsheet/import/importPreview';
import type { Tone } from '../../ui/theme';

export type SummaryRow =
  | { type: 'heading'; text: string }
  | { type: 'question'; question: ImportQuestion }
  | { type: 'names' }
  | { type: 'notice'; tone: Tone; text: string };

function prependHeading(text: string, rows: SummaryRow[]): SummaryRow[] {
  return rows.length === 0 ? [] : [{ type: 'heading', text }, ...rows];
}

export function listSummaryRows({
  questions,
  problems,
  skippedRows,
  newNames,
  blocker,
}: ImportPreview): SummaryRow[] {
  const isComplete = blocker === null && problems.length === 0 && skippedRows.length === 0;
  const problemRows = sortBy(problems, [
    ({ isBlocking }) => !isBlocking,
    'sheetName',
    ({ rowNumber = 0 }) => rowNumber,
  ])
    .map(
      (problem) =>
        ({
          type: 'notice',
          tone: problem.isBlocking ? 'danger' : 'warning',
          text: describeProblem(problem),
        }) as const,
    )
    .filter(({ text }) => text !== blocker);
  return [
    ...(isComplete ? [{ type: 'notice', tone: 'accent', text: 'Every row was read.' } as const] : []),
    ...prependHeading(
      'Is this right?',
      questions.map((question) => ({ type: 'question', question })),
    ),
    ...prependHeading('To be created', newNames.length > 0 ? [{ type: 'names' }] : []),
    ...prependHeading('Not read as written', problemRows),
    ...prependHeading(
      'Rows left out',
      skippedRows.map((row) => ({ type: 'notice', tone: 'neutral', text: describeSkippedRow(row) })),
    ),
  ];
}
