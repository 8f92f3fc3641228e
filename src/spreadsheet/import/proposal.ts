import type { Production } from '../../production/schema';
import type { ImportContent } from '../importContent';
import { readCharts, type ChartReading } from './chartContent';
import { confirmColumns } from './columns/columnQuestions';
import { resolveLayout } from './columns/sheetLayout';
import { listProductionNames } from './contentNames';
import { DEFAULT_CHOICES, type ImportChoices, type SheetChoices } from './importChoices';
import { createImportLog, describeProblem, type ImportFindings, type ImportLog } from './importLog';
import { readPlotContent, type SheetSource } from './plotContent';
import { analyzeSheets, type SheetAnalysis } from './sheetRoles';
import { TOO_LARGE_MESSAGE, type Table } from './table';

/** What an import would bring, and what the user should know first. Nothing is saved yet. */
export type ImportProposal = ImportFindings & {
  sheets: SheetSource[];
  content: ImportContent;
  /** Set if the changes are derived from a chart. */
  chartReading: ChartReading | null;
  /** Why nothing can be imported, or null. */
  blocker: string | null;
};

function resolveSheet(sheet: SheetAnalysis, choices: SheetChoices, log: ImportLog): SheetSource {
  const role = choices.role ?? sheet.role;
  const layout = resolveLayout(sheet.table, choices);
  const columns = role === 'changes' ? confirmColumns(layout, choices, log) : layout.columns;
  return { ...sheet, role, layout: { ...layout, columns }, log };
}

function reportSheet({ table, role, log }: SheetSource): void {
  if (table.isTooLarge) log.reportProblem({ message: `This sheet is left out. ${TOO_LARGE_MESSAGE}` });
  else if (role === 'unused')
    log.reportProblem({ message: `This ${table.isHidden ? 'hidden ' : ''}sheet is left out.` });
}

function findBlocker({ problems }: ImportFindings, { changes, records }: ImportContent): string | null {
  const problem = problems.find(({ isBlocking }) => isBlocking);
  if (problem) return describeProblem(problem);
  const isEmpty = [changes, ...Object.values(records)].every((list) => list.length === 0);
  return isEmpty ? 'There are no changes below the header row.' : null;
}

/** Interprets `tables`. `production` is the one that they would be imported into, or null for a new one. */
export function buildProposal(
  tables: readonly Table[],
  choices: ImportChoices = DEFAULT_CHOICES,
  production: Production | null = null,
): ImportProposal {
  const findings: ImportFindings = { problems: [], questions: [], skippedRows: [] };
  const log = createImportLog(findings, choices.answers);
  const sheets = analyzeSheets(tables).map((sheet, index) =>
    resolveSheet(
      sheet,
      choices.sheets[index] ?? {},
      createImportLog(findings, choices.answers, tables.length > 1 ? sheet.table.name : ''),
    ),
  );
  sheets.forEach(reportSheet);
  if (tables[0].warning) log.reportProblem({ message: tables[0].warning });

  const existingNames = listProductionNames(production);
  const chartReading = readCharts(sheets, choices.chartAnswers, existingNames, log);
  const content = chartReading?.proposal.content ?? readPlotContent(sheets, existingNames, log);
  const blocker = chartReading ? chartReading.proposal.blocker : findBlocker(findings, content);
  return { ...findings, sheets, content, chartReading, blocker };
}
