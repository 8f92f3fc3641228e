import { sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { NamedStep } from '../../../edits/namedChanges';
import { splitParts } from '../../../format/text';
import { SELF_NAME } from '../../../production/changeNames';
import { LIMIT_MESSAGES, MAX_LENGTH, MAX_STEP_COUNT, STEP_DURATION_RANGE } from '../../../production/limits';
import { WHOLE_CHANGE_DESCRIPTION } from '../../../production/steps';
import { isSelfText, splitNames } from '../cells/peopleText';
import { countTimes, hasTrailingNumber, isTotalLabel, splitSteps, type StepText } from '../cells/stepText';
import { isPlaceholder, isSameText } from '../cellText';
import type { Row } from '../columns/columns';
import { quoteText } from '../importLog';
import { hasStepTimeInLengthColumn } from '../rows/rowGroups';
import { extractTime } from '../times/annotatedTime';
import type { TimeParser } from '../times/durationReading';
import type { Cell, CellReader } from './cellReader';
import type { TimeParsers } from './timeParsers';

const LIST_SEPARATOR_PATTERN = /[\n;/+]|, /;

const parseSeconds: TimeParser = (text) => extractTime(text, 1);

function readStep(
  reader: CellReader,
  descriptionCell: Cell,
  durationCell: Cell,
  parse: TimeParser,
): NamedStep {
  const { text, isLiteral } = descriptionCell;
  if (!isLiteral && countTimes(text) > 0)
    reader.reportProblem(descriptionCell, `The time inside ${quoteText(text)} is not counted.`);
  else if (!isLiteral && durationCell.text === '' && hasTrailingNumber(text))
    reader.reportProblem(descriptionCell, `The number in ${quoteText(text)} is not counted as a time.`);
  return {
    description: reader.readLabel(descriptionCell, MAX_LENGTH.stepDescription),
    durationSec: reader.readTime(durationCell, parse, STEP_DURATION_RANGE, 'maxSec'),
  };
}

/** Reports a stated total that is not the sum of `steps`. */
function checkTotal(
  reader: CellReader,
  totalCell: Cell,
  parse: TimeParser,
  steps: readonly NamedStep[],
): void {
  if (
    totalCell.text !== '' &&
    parse(totalCell.text)?.maxSec !== sumBy(steps, (step) => step.durationSec ?? 0)
  )
    reader.moveToNotes(totalCell, 'is not the sum of the steps, which is what counts');
}

function readStepCell(
  reader: CellReader,
  stepCell: Cell,
  durationCell: Cell,
  parse: TimeParser,
): NamedStep[] {
  if (stepCell.text === '' || (!stepCell.isLiteral && isPlaceholder(stepCell.text))) {
    if (stepCell.text !== '') reader.moveToNotes(stepCell, 'is not read as a step');
    if (durationCell.text !== '') reader.moveToNotes(durationCell, 'is a step time without a step');
    return [];
  }
  const descriptions = splitParts(stepCell.text, LIST_SEPARATOR_PATTERN);
  const durationTexts = splitParts(durationCell.text, LIST_SEPARATOR_PATTERN);
  if (durationTexts.length > 1 && durationTexts.length === descriptions.length)
    return descriptions.map((text, index) =>
      readStep(reader, { ...stepCell, text }, { ...durationCell, text: durationTexts[index] }, parse),
    );
  const hasOwnDuration = durationCell.text !== '';
  const stepTexts: StepText[] =
    stepCell.isLiteral || (hasOwnDuration && countTimes(stepCell.text) === 0)
      ? []
      : splitSteps(stepCell.text);
  const isOneStep =
    stepTexts.length === 0 ||
    (hasOwnDuration &&
      stepTexts.length === 1 &&
      parseSeconds(stepTexts[0].durationText)?.maxSec !== parse(durationCell.text)?.maxSec);
  if (isOneStep) return [readStep(reader, stepCell, durationCell, parse)];
  const steps = stepTexts
    .filter(({ description }) => !isTotalLabel(description))
    .map(({ description, durationText }) =>
      readStep(reader, { ...stepCell, text: description }, { ...stepCell, text: durationText }, parseSeconds),
    );
  const totalText = stepTexts.find(({ description }) => isTotalLabel(description))?.durationText ?? '';
  checkTotal(reader, { ...stepCell, text: totalText }, parseSeconds, steps);
  checkTotal(reader, durationCell, parse, steps);
  return steps;
}

function readOwner(reader: CellReader, cell: Cell): Pick<NamedStep, 'by' | 'isByDresser'> {
  if (cell.text === '') return {};
  if (reader.isLiteralName(cell, 'dresser'))
    return { by: reader.readName(cell, 'dresser'), isByDresser: true };
  if (isSelfText(cell.text) || isSameText(cell.text, reader.getCell('performer').text))
    return { by: SELF_NAME };
  if (splitNames(cell.text).length === 1 && !/^(both|all|any(one)?|either|everyone)$/i.test(cell.text))
    return { by: reader.readName(cell, 'dresser') };
  reader.moveToNotes(cell, 'is not one person, so the step names nobody');
  return {};
}

/** A row can have several step columns, each with its time to the right of it. */
function readRowSteps(reader: CellReader, row: Row, parsers: TimeParsers): NamedStep[] {
  const { columns } = reader.context;
  const stepIndexes = columns.getIndexes('step');
  const durationIndexes = columns.getIndexes('stepDuration');
  const isInLengthColumn = row !== reader.group.rows[0] && hasStepTimeInLengthColumn(row, columns);
  const steps = stepIndexes.flatMap((stepIndex, position) => {
    const durationIndex =
      stepIndexes.length === 1
        ? durationIndexes[0]
        : durationIndexes.find(
            (index) => index > stepIndex && index < (stepIndexes[position + 1] ?? Infinity),
          );
    const durationCell = reader.getCellAt(
      row,
      isInLengthColumn ? columns.getIndexes('length')[0] : durationIndex,
    );
    if (isInLengthColumn)
      reader.reportProblem(durationCell, 'This is read as the time of the step on this row.');
    return readStepCell(
      reader,
      reader.getCellAt(row, stepIndex),
      durationCell,
      isInLengthColumn ? parseSeconds : parsers.stepDuration,
    );
  });
  if (!columns.hasField('stepOwner') && !columns.hasField('isWithPrevious')) return steps;
  const owner = readOwner(reader, reader.getCellAt(row, columns.getIndexes('stepOwner')[0]));
  const isWithPrevious = reader.readFlag(reader.getCellAt(row, columns.getIndexes('isWithPrevious')[0]));
  return steps.map((step) => ({ ...step, ...owner, isWithPrevious }));
}

/** A time needed becomes the only step of a change, or the time of its only step. */
export function readSteps(reader: CellReader, parsers: TimeParsers): NamedStep[] {
  const { rows } = reader.group;
  const { columns } = reader.context;
  const getStepNumber = (row: Row): number => Number.parseFloat(columns.getText(row, 'stepNumber'));
  const orderedRows = rows.every((row) => getStepNumber(row) >= 0)
    ? sortBy(rows, [getStepNumber, 'number'])
    : rows;
  const steps = orderedRows.flatMap((row) => readRowSteps(reader, row, parsers));
  if (steps.length > MAX_STEP_COUNT)
    reader.reportProblem(
      reader.getCell('step'),
      `${LIMIT_MESSAGES.stepCount} This one has ${steps.length}.`,
      true,
    );

  const totalField =
    columns.hasField('step') || columns.hasField('timeNeeded') ? 'timeNeeded' : 'stepDuration';
  const totalCell = reader.getSingleCell(totalField);
  if (steps.length > 1 || steps.some((step) => step.durationSec !== null)) {
    checkTotal(reader, totalCell, parsers[totalField], steps);
    return steps;
  }
  const durationSec = reader.readTime(totalCell, parsers[totalField], STEP_DURATION_RANGE, 'maxSec');
  const [step = { description: WHOLE_CHANGE_DESCRIPTION }] = steps;
  return durationSec === null ? steps : [{ ...step, durationSec }];
}
