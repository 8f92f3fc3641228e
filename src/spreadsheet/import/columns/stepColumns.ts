import type { Row } from './columns';
import { countTimes } from '../cells/stepText';
import { findGuess, type ColumnGuess } from './columnGuess';

const STEP_TIME_PATTERN = /^((time|timing|duration|dur|length|min|minute|sec|second|s|est|take|needed) ?)+$/;
const DESCRIPTION_PATTERN = /^(description|what|detail|item|piece|instruction|move|job)$/;

/** True if some change takes several rows: a row repeats or omits the cue and performer of the row above. */
function hasRowPerStep(columns: readonly ColumnGuess[], rows: readonly Row[]): boolean {
  const identityColumns = columns.filter(({ field }) => ['cueLabel', 'performer', 'toLook'].includes(field));
  return rows.some(
    ({ cells }, rowIndex) =>
      rowIndex > 0 &&
      identityColumns.every(({ index }) => !cells[index] || cells[index] === rows[rowIndex - 1].cells[index]),
  );
}

/** Finds the steps of a sheet that has them under "Description" or "Notes". */
function findUnheadedSteps(columns: readonly ColumnGuess[], isRowPerStep: boolean): ColumnGuess | undefined {
  const description = columns.find(({ key, field }) => field === 'unmapped' && DESCRIPTION_PATTERN.test(key));
  const hasStepDetails = columns.some(
    ({ index, key, field }) =>
      field === 'stepNumber' ||
      field === 'stepDuration' ||
      (isRowPerStep && index - 1 === description?.index && STEP_TIME_PATTERN.test(key)),
  );
  if (description && hasStepDetails) return description;
  const notes = findGuess(columns, 'notes');
  const hasStepLists = notes?.cellType === 'timedSteps' && notes.samples.some((text) => countTimes(text) > 1);
  return hasStepLists ? notes : undefined;
}

function isStepTimeColumn(
  column: ColumnGuess,
  columns: readonly ColumnGuess[],
  isRowPerStep: boolean,
): boolean {
  const isBesideStep = ({ index, key }: ColumnGuess): boolean =>
    STEP_TIME_PATTERN.test(key) && columns[index - 1]?.field === 'step';
  const hasOtherWindow = columns.some((other) => other !== column && ['length', 'end'].includes(other.field));
  // A typed 0:08 that is stored as 0:08:00 looks like a point in the show.
  if (column.field === 'start') return isRowPerStep && isBesideStep(column);
  if (isBesideStep(column)) return isRowPerStep || hasOtherWindow || /^(sec|min|dur)/.test(column.key);
  return isRowPerStep && hasOtherWindow && STEP_TIME_PATTERN.test(column.key) && !columns.some(isBesideStep);
}

/** "Description", "Seconds" and "Who" belong to a step only beside other step columns. */
export function resolveStepColumns(columns: ColumnGuess[], rows: readonly Row[]): void {
  const isRowPerStep = hasRowPerStep(columns, rows);
  const step = findGuess(columns, 'step') ?? findUnheadedSteps(columns, isRowPerStep);
  const owner = findGuess(columns, 'stepOwner');
  if (!step) {
    if (owner)
      owner.field = findGuess(columns, 'dressers') || owner.cellType === 'clock' ? 'unmapped' : 'dressers';
    return;
  }
  step.field = 'step';
  const who = columns.find(({ key, field }) => key === 'who' && field === 'unmapped');
  if (who && !owner) who.field = 'stepOwner';
  if (findGuess(columns, 'stepDuration') || step.cellType === 'timedSteps') return;
  for (const column of columns) {
    if (isStepTimeColumn(column, columns, isRowPerStep)) column.field = 'stepDuration';
  }
}
