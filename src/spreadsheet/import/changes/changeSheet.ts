import { formatCount } from '../../../format/text';
import { LIMIT_MESSAGES, MAX_CHANGE_COUNT, MAX_STEP_COUNT } from '../../../production/limits';
import { applyHeadings } from '../rows/headings';
import { inheritValues } from '../rows/inheritance';
import { resolveDoubtfulRows } from '../rows/omittedRows';
import { getGroupText, groupRows } from '../rows/rowGroups';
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

/** Reads the changes of one sheet, in row order. */
export function readChangeSheet(
  body: TableBody,
  context: SheetContext,
  getCurtainSec: ClockColumn['getCurtainSec'],
): ProposedChange[] {
  const { columns, log } = context;
  if (columns.fields.every((field) => field === 'unmapped' || field === 'excluded')) {
    log.reportProblem({ message: NO_HEADER_MESSAGE, isBlocking: true });
    return [];
  }
  const scopedRows = applyHeadings(outlineRows(body, columns), context);
  const groups = resolveDoubtfulRows(inheritValues(groupRows(scopedRows, columns), context), context);
  if (groups.length > MAX_CHANGE_COUNT) {
    log.reportProblem({
      message: `${LIMIT_MESSAGES.changeCount} This sheet has ${formatCount(groups.length, 'change')}.`,
      isBlocking: true,
    });
    return [];
  }
  const oversizedGroup = groups.find(
    ({ rows }) => rows.filter((row) => columns.getText(row, 'step') !== '').length > MAX_STEP_COUNT,
  );
  if (oversizedGroup) {
    log.reportProblem({
      rowNumber: oversizedGroup.rows[0].number,
      message: LIMIT_MESSAGES.stepCount,
      isBlocking: true,
    });
    return [];
  }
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
