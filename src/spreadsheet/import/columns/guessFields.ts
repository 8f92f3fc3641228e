import { orderBy } from 'es-toolkit/array';
import { isMajority } from '../../majority';
import { splitClockRange } from '../times/clockCell';
import { findCellType, type CellType } from './cellTypes';
import { COLUMN_FIELDS, type ColumnField } from './columnFields';
import { findGuess, type ColumnGuess } from './columnGuess';
import type { Row } from './columns';
import { listHeadingMatches } from './headingMatches';
import { normalizeHeading } from './headingText';
import { resolveLookColumns } from './lookColumns';
import { resolveStepColumns } from './stepColumns';
import { resolveWindowColumns } from './windowColumns';

const SAMPLE_ROW_COUNT = 300;
const SAMPLE_CELL_COUNT = 30;
/** A further column of a repeatable field needs this score, or the heading of the first but for a number. */
const MIN_ADDITIONAL_SCORE = 80;
/** An empty or hidden column loses to most rivals. */
const UNUSED_COLUMN_FACTOR = 0.45;

type Candidate = { column: ColumnGuess; field: ColumnField; score: number };
type Factors = Partial<Record<CellType, number>>;

const TIME_FACTORS: Factors = { flag: 0, side: 0, location: 0, code: 0, lookPair: 0.3, text: 0.6 };
const NAME_FACTORS: Factors = { flag: 0, clock: 0, duration: 0, timedSteps: 0.5 };
const LOOK_FACTORS: Factors = { ...NAME_FACTORS, side: 0 };

/** Scales the score of a heading by how well the cells suit its field. The default is 1. */
const CELL_TYPE_FACTORS: Partial<Record<ColumnField, Factors>> = {
  cueLabel: { flag: 0, clock: 0.7, duration: 0.7 },
  start: TIME_FACTORS,
  end: TIME_FACTORS,
  length: TIME_FACTORS,
  stepDuration: TIME_FACTORS,
  performer: { ...NAME_FACTORS, code: 0.4, integer: 0.4 },
  fromLook: LOOK_FACTORS,
  toLook: LOOK_FACTORS,
  looks: LOOK_FACTORS,
  station: { ...NAME_FACTORS, location: 1.4, side: 1.1 },
  dressers: NAME_FACTORS,
};

/** A column headed "QC" can number the changes, or say whether each is quick. */
function isQuickChangeFlag({ heading, key, samples }: ColumnGuess): boolean {
  const isBinary = samples.length > 1 && samples.every((text) => /^([01]$|y|no?\b)/i.test(text));
  return /^(qc|(quick ?)?change)\b/.test(key) && (isBinary || /\?|y\/n/i.test(heading));
}

/** Reads the first "Time" in "Exit page, Time, Entrance page, Time" as "Exit time". */
function qualifyHeading(heading: string, index: number, headings: readonly string[]): string {
  const isRepeated =
    /^(time|side)$/i.test(heading) && headings.indexOf(heading) !== headings.lastIndexOf(heading);
  const qualifier =
    isRepeated && /\b(exit|off|out|entrance|enter|on|in)\b/i.exec(headings[index - 1] ?? '')?.[0];
  return qualifier ? `${qualifier} ${heading}` : heading;
}

/** Returns the field that the cells of `column` imply in place of `field`, which its heading implies. */
function correctField(column: ColumnGuess, field: ColumnField): ColumnField {
  const { cellType, heading, key, samples } = column;
  if (field === 'cueLabel' && isQuickChangeFlag(column)) return 'unmapped';
  if (field === 'dressers' && cellType === 'integer' && /dressers/i.test(heading)) return 'teamSize';
  if (
    field === 'length' &&
    cellType === 'clock' &&
    isMajority(samples, (text) => splitClockRange(text)[1] !== '')
  )
    return 'start';
  const isSetting =
    /^(location|place)$/.test(key) &&
    cellType === 'text' &&
    isMajority(samples, (text) => /^(the|an?|int|ext)\b\.? /i.test(text));
  return isSetting ? 'unmapped' : field;
}

function listCandidates(column: ColumnGuess, isHidden: boolean): Candidate[] {
  const usageFactor = isHidden || column.samples.length === 0 ? UNUSED_COLUMN_FACTOR : 1;
  const matches = listHeadingMatches(column.heading).filter(
    ({ cellTypes }) => cellTypes?.includes(column.cellType) ?? true,
  );
  const hasExactMatch = matches.some((match) => match.isExact);
  return matches
    .filter((match) => match.isExact || !hasExactMatch || match.field === 'step')
    .map(({ field, score }) => ({
      column,
      field: correctField(column, field),
      score: score * usageFactor * (CELL_TYPE_FACTORS[field]?.[column.cellType] ?? 1),
    }));
}

function canJoin({ column, field, score }: Candidate, holder: ColumnGuess): boolean {
  const isNumberedSibling = column.key.replace(/ \d+/, '') === holder.key.replace(/ \d+/, '');
  return COLUMN_FIELDS[field].isRepeatable === true && (score >= MIN_ADDITIONAL_SCORE || isNumberedSibling);
}

/** Gives each field to the column whose heading and cells suit it best. */
export function guessFields(
  headings: readonly string[],
  rows: readonly Row[],
  hiddenIndexes?: ReadonlySet<number>,
): ColumnGuess[] {
  // A row with one value is usually a heading or a remark, which says nothing about its column.
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT).filter((row) => row.cells.filter(Boolean).length > 1);
  const columns = headings.map(qualifyHeading).map((heading, index): ColumnGuess => {
    const samples = sampleRows
      .map((row) => row.cells[index])
      .filter(Boolean)
      .slice(0, SAMPLE_CELL_COUNT);
    const field = rows.some((row) => row.cells[index]) ? 'unmapped' : 'excluded';
    return {
      index,
      heading,
      key: normalizeHeading(heading),
      samples,
      cellType: findCellType(samples),
      field,
      score: 0,
    };
  });
  const candidates = columns.flatMap((column) =>
    listCandidates(column, hiddenIndexes?.has(column.index) ?? false),
  );
  for (const candidate of orderBy(candidates, ['score', ({ column }) => column.index], ['desc', 'asc'])) {
    const { column, field, score } = candidate;
    const holder = findGuess(columns, field);
    if (score > 0 && column.score === 0 && (!holder || canJoin(candidate, holder)))
      Object.assign(column, { field, score });
  }
  // Some headings have a meaning that depends on the other columns.
  resolveStepColumns(columns, sampleRows);
  resolveLookColumns(columns, sampleRows);
  resolveWindowColumns(columns, sampleRows);
  const surname = findGuess(columns, 'surname');
  if (surname && !findGuess(columns, 'performer')) surname.field = 'performer';
  return columns;
}
