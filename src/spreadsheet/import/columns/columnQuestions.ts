import { formatList } from '../../../format/text';
import { quoteText, type ImportLog, type QuestionOption } from '../importLog';
import { WINDOW_FIELDS, type ColumnField } from './columnFields';
import { MIN_CERTAIN_SCORE, type ColumnGuess } from './columnGuess';
import { createColumns, type Columns } from './columns';
import type { LayoutChoices, SheetLayout } from './sheetLayout';

const TIME_OPTIONS: QuestionOption<ColumnField>[] = [
  { value: 'start', label: 'When the performer exits' },
  { value: 'end', label: 'When they are back on' },
  { value: 'length', label: 'How long they are off' },
  { value: 'timeNeeded', label: 'How long the change takes' },
  { value: 'unmapped', label: 'Something else, for the notes' },
];

function isAmbiguousTimeColumn({ key, cellType, score }: ColumnGuess, field: ColumnField): boolean {
  if (field === 'unmapped') return cellType === 'clock' || cellType === 'duration';
  const isVague = score < MIN_CERTAIN_SCORE || /^((quick )?change |qc )?(time|timing)( off)?$/.test(key);
  return WINDOW_FIELDS.includes(field) && cellType !== 'empty' && isVague;
}

/** Asks what each vaguely headed column of times holds, and reports the columns that have no field. */
export function confirmColumns(
  { columns, guesses }: SheetLayout,
  choices: LayoutChoices,
  log: ImportLog,
): Columns {
  const fields = [...columns.fields];
  for (const guess of guesses) {
    const { index, heading, samples } = guess;
    if (choices.fields?.[index] || (columns.format !== 'other' && fields[index] !== 'unmapped')) continue;
    if (fields[index] === 'unmapped' && columns.headings.indexOf(heading) < index) {
      log.reportProblem({
        heading,
        message: 'Two columns have this heading. The second is kept in the notes.',
      });
    } else if (isAmbiguousTimeColumn(guess, fields[index])) {
      const options = TIME_OPTIONS.filter(
        ({ value }) => value === fields[index] || value === 'unmapped' || !fields.includes(value),
      );
      const text = `The column ${quoteText(heading)} has times such as ${quoteText(samples[0])}. What are they?`;
      if (options.length > 1)
        fields[index] = log.askQuestion({ id: `column:${index}`, text, options, answer: fields[index] });
    }
  }
  const unknownHeadings = columns.headings.filter(
    (_, index) => fields[index] === 'unmapped' && !choices.fields?.[index],
  );
  if (unknownHeadings.length > 0)
    log.reportProblem({
      message: `The cells under ${formatList(unknownHeadings, quoteText)} go to the notes. Columns can change that.`,
    });
  return createColumns(columns.format, columns.headings, fields);
}
