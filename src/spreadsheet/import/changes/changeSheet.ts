import { formatCount } from '../../../format/text';
import { LIMIT_MESSAGES, MAX_CHANGE_COUNT, MAX_STEP_COUNT } from '../../../production/limits';
import type { Columns } from '../columns/columns';
import type { ImportProblem } from '../importLog';
import { applyHeadings } from '../rows/headings';
import { inheritValues } from '../rows/inheritance';
import { resolveDoubtfulRows } from '../rows/omittedRows';
import { getGroupText, groupRows, type RowGroup } from '../rows/rowGroups';
import { outlineRows } from '../rows/rowOutline';
import type { TableBody } from '../rows/tableBody';
import type { SheetContext } from '../sheetContext';
import type { ClockColumn } from '../times/clockReading';
import { CellReader } from './cellReader';
import { readChanges, type ProposedChange } from './changeReader';
import { chooseNameConventions } from './nameConventions';
import { chooseTimeParsers } from './timeParsers';

const NO_HEADER_MESSAGE =
  'No header row was found. Choose what each column holds, or add headings such as Cue, Start, Length and Performer.';

/** True if the sheet has so many distinct changes that reading it could not bring them within the limit. */
function isFarPastLimit({ rows }: TableBody, columns: Columns): boolean {
  const maxKeyCount = 3 * MAX_CHANGE_COUNT;
  const keys = new Set<string>();
  for (const row of rows) {
    keys.add(`${columns.getText(row, 'cueLabel')}\n${columns.getText(row, 'performer')}`);
    if (keys.size > maxKeyCount) return true;
  }
  return false;
}

function findSheetError(body: TableBody, columns: Columns): ImportProblem | null {
  if (columns.fields.every((field) => field === 'unmapped' || field === 'excluded'))
    return { message: NO_HEADER_MESSAGE };
  return isFarPastLimit(body, columns)
    ? { message: `${LIMIT_MESSAGES.changeCount} This sheet has more.` }
    : null;
}

function findLimitError(groups: readonly RowGroup[], columns: Columns): ImportProblem | null {
  if (groups.length > MAX_CHANGE_COUNT)
    return {
      message: `${LIMIT_MESSAGES.changeCount} This sheet has ${formatCount(groups.length, 'change')}.`,
    };
  const oversizedGroup = groups.find(
    ({ rows }) => rows.filter((row) => columns.getText(row, 'step') !== '').length > MAX_STEP_COUNT,
  );
  return oversizedGroup
    ? { rowNumber: oversizedGroup.rows[0].number, message: LIMIT_MESSAGES.stepCount }
    : null;
}

/** Reads the changes of one sheet, in row order. */
export function readChangeSheet(
  body: TableBody,
  context: SheetContext,
  getCurtainSec: ClockColumn['getCurtainSec'],
): ProposedChange[] {
  const { columns, log } = context;
  const rejectSheet = (error: ImportProblem): ProposedChange[] => {
    log.reportProblem({ ...error, isBlocking: true });
    return [];
  };
  const sheetError = findSheetError(body, columns);
  if (sheetError) return rejectSheet(sheetError);
  const scopedRows = applyHeadings(outlineRows(body, columns), context);
  const groups = resolveDoubtfulRows(inheritValues(groupRows(scopedRows, columns), context), context);
  const limitError = findLimitError(groups, columns);
  if (limitError) return rejectSheet(limitError);

  if (
    !columns.hasField('cueLabel') &&
    groups.some((group) => getGroupText(group, 'cueLabel', columns) === '')
  )
    log.reportProblem({ message: 'No column holds the cue, so each change is called after its row.' });
  const getParsers = chooseTimeParsers(groups, context, getCurtainSec);
  const conventions = chooseNameConventions(groups, context);
  const changes: ProposedChange[] = [];
  for (const group of groups) {
    changes.push(...readChanges(new CellReader(group, context), getParsers(group), conventions));
    // Rows with several performers can pass the limit, which the caller reports.
    if (changes.length > MAX_CHANGE_COUNT) break;
  }
  return changes;
}
