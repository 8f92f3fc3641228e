import { countTimes } from '../cells/stepText';
import { parseTimeText } from '../timeText';
import type { ColumnField } from './columnFields';
import type { Row } from './columns';
import type { ColumnGuess } from './guessFields';

/** A length column with a lower score has a heading that could also mean the time needed. */
const MIN_EXPLICIT_LENGTH_SCORE = 90;

function findColumn(columns: readonly ColumnGuess[], field: ColumnField): ColumnGuess | undefined {
  return columns.find((column) => column.field === field);
}

/** True if some change takes several rows: a row repeats or omits the cue and performer of the row above. */
function hasRowPerStep(columns: readonly ColumnGuess[], rows: readonly Row[]): boolean {
  const identityColumns = columns.filter(({ field }) => ['cueLabel', 'performer', 'toLook'].includes(field));
  return rows.some(
    ({ cells }, rowIndex) =>
      rowIndex > 0 &&
      identityColumns.every(({ index }) => !cells[index] || cells[index] === rows[rowIndex - 1].cells[index]),
  );
}

/** "Description", "Seconds" and "Who" belong to a step only beside other step columns. */
function resolveStepColumns(columns: ColumnGuess[], rows: readonly Row[]): void {
  const timeColumns = columns.filter(
    ({ key, field }) =>
      field !== 'start' && /^((time|timing|duration|dur|length|sec|second|s|est|take|needed) ?)+$/.test(key),
  );
  const isRowPerStep = hasRowPerStep(columns, rows);
  const description = columns.find(
    ({ key, field }) =>
      field === 'unmapped' && /^(description|what|detail|item|piece|instruction|move|job)$/.test(key),
  );
  const hasStepDetails =
    findColumn(columns, 'stepNumber') ??
    findColumn(columns, 'stepDuration') ??
    (isRowPerStep && timeColumns.some(({ index }) => index - 1 === description?.index));
  if (description && hasStepDetails && !findColumn(columns, 'step')) description.field = 'step';

  const notes = findColumn(columns, 'notes');
  const hasStepLists = notes?.cellType === 'timedSteps' && notes.samples.some((text) => countTimes(text) > 1);
  if (hasStepLists && !findColumn(columns, 'step')) notes.field = 'step';

  const step = findColumn(columns, 'step');
  const owner = findColumn(columns, 'stepOwner');
  if (!step) {
    if (owner) owner.field = findColumn(columns, 'dressers') ? 'unmapped' : 'dressers';
    return;
  }
  const who = columns.find(({ key, field }) => key === 'who' && field === 'unmapped');
  if (who && !owner) who.field = 'stepOwner';
  if (findColumn(columns, 'stepDuration') || step.cellType === 'timedSteps') return;
  for (const column of timeColumns) {
    const hasOtherWindow = columns.some(
      (other) => other !== column && ['length', 'end'].includes(other.field),
    );
    const isBesideStep = columns[column.index - 1]?.field === 'step';
    const isStepTime = isRowPerStep
      ? isBesideStep || hasOtherWindow
      : isBesideStep && (hasOtherWindow || column.key.startsWith('sec'));
    if (isStepTime && (isBesideStep || !timeColumns.some(({ index }) => index === step.index + 1)))
      column.field = 'stepDuration';
  }
}

/** Beside only one of "From" and "To", a column such as "Costume" or "Next" is the other. */
function resolveLookColumns(columns: ColumnGuess[]): void {
  const hasFromLook = findColumn(columns, 'fromLook') !== undefined;
  const hasToLook = findColumn(columns, 'toLook') !== undefined;
  const looks = findColumn(columns, 'looks');
  if (hasFromLook && hasToLook && looks) looks.field = 'unmapped';
  if (hasFromLook === hasToLook) return;
  const pattern = hasFromLook
    ? /^(next|after|then|now)$|look|costume/
    : /^(character|role|now|in|strike)$|look|costume/;
  const counterpart =
    looks ?? columns.find(({ key, field }) => ['unmapped', 'cueLabel'].includes(field) && pattern.test(key));
  if (counterpart) counterpart.field = hasFromLook ? 'toLook' : 'fromLook';
}

/** Without an entrance, a "Time off" of short times is a length. Beside one, "Change time" can be the time needed. */
function resolveWindowColumns(columns: ColumnGuess[], rows: readonly Row[]): void {
  const [start, length, end] = (['start', 'length', 'end'] as const).map((field) =>
    findColumn(columns, field),
  );
  if (start && !length && !end && start.cellType === 'duration' && /\boff/.test(start.key))
    start.field = 'length';
  const spare = columns.find(({ key, field }) => field === 'unmapped' && /^(time|timing|length)$/.test(key));
  if (spare && /avail|allow|allot/.test(length?.key ?? '') && !findColumn(columns, 'timeNeeded'))
    spare.field = 'timeNeeded';
  else if (spare && length && !start && spare.samples.every((text) => text.includes(':')))
    spare.field = 'start';
  if (!start || !length || !end || findColumn(columns, 'timeNeeded')) return;
  if (length.score >= MIN_EXPLICIT_LENGTH_SCORE && !length.key.includes('change')) return;
  const differences = rows.flatMap(({ cells }) => {
    const [startSec, lengthSec, endSec] = [start, length, end].map(({ index }) =>
      parseTimeText(cells[index] ?? '', 1),
    );
    return startSec === null || lengthSec === null || endSec === null ? [] : endSec - startSec - lengthSec;
  });
  if (differences.filter((difference) => difference === 0).length * 2 <= differences.length)
    length.field = 'timeNeeded';
}

/** Corrects the fields of `columns` whose headings have a meaning that depends on the other columns. */
export function applyNeighborRules(columns: ColumnGuess[], rows: readonly Row[]): void {
  resolveStepColumns(columns, rows);
  resolveLookColumns(columns);
  resolveWindowColumns(columns, rows);
  const surname = findColumn(columns, 'surname');
  if (surname && !findColumn(columns, 'performer')) surname.field = 'performer';
}
