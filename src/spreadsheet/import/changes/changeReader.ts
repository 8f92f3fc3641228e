import { capitalize } from 'es-toolkit/string';
import type { NamedChange, NamedStep } from '../../../edits/namedChanges';
import { formatCount } from '../../../format/text';
import { MAX_LENGTH, WAIT_RANGE } from '../../../production/limits';
import { isActHeading, isFormulaError } from '../cellText';
import { isExportedRow } from '../columns/columns';
import { readCast } from './castReader';
import type { CellReader } from './cellReader';
import type { NameConventions } from './nameConventions';
import { readSteps } from './stepReader';
import { readTeam } from './teamReader';
import type { TimeParsers } from './timeParsers';
import { readWindow } from './windowReader';

/** A change read from a sheet. An empty name means none. `cueOrder` is set only if the sheet states it. */
export type ProposedChange = Required<Omit<NamedChange, 'cueOrder'>> & {
  cueOrder?: number;
  rowNumber: number;
  /** The part of the show within which the clock cannot restart. */
  actName: string;
  isExported: boolean;
};

function readCueLabel(reader: CellReader, isExported: boolean): string {
  const cell = reader.getCell('cueLabel');
  if (cell.text === '' || (!isExported && isFormulaError(cell.text))) {
    const label = `Row ${cell.rowNumber}`;
    const reason = cell.text === '' ? 'There is no cue' : 'The cue is a formula without a value';
    if (reader.context.columns.hasField('cueLabel'))
      reader.reportProblem(cell, `${reason}, so this change is called “${label}”.`);
    return label;
  }
  const label = reader.readLabel(cell, MAX_LENGTH.cueLabel);
  // A shortened cue reads better if it ends with a clause.
  return label === cell.text ? label : (/^.{8,}(?=[,;:] )/.exec(label)?.[0] ?? label);
}

function readCueOrder(reader: CellReader): number | undefined {
  const cell = reader.getCell('cueOrder');
  const cueOrder = Number(cell.text.normalize('NFKC').replace(/,(?=\d{3}$)/, ''));
  if (Number.isSafeInteger(cueOrder) && cueOrder > 0) return cueOrder;
  if (cell.text !== '')
    reader.moveToNotes(cell, 'is not a whole number from 1, so this change follows the row above');
  return undefined;
}

/** Under the heading "Act", the cell "2" is the section "Act 2". */
function readSection(reader: CellReader): string {
  const cell = reader.getCell('section');
  const noun = /^(act|part)\b/i.exec(cell.heading)?.[0];
  const text =
    noun && /^(\d+|[IVX]+|one|two|three|four|five)$/i.test(cell.text)
      ? `${capitalize(noun)} ${cell.text}`
      : cell.text;
  return reader.readLabel({ ...cell, text }, MAX_LENGTH.section);
}

function readWait(reader: CellReader, parsers: TimeParsers, steps: readonly NamedStep[]): number | null {
  const cell = reader.getSingleCell('wait');
  if (cell.text === '' || (steps.length > 0 && steps.every((step) => step.durationSec !== null)))
    return reader.readTime(cell, parsers.wait, WAIT_RANGE, 'maxSec');
  reader.moveToNotes(cell, 'is not used, because a turn needs every step to be timed');
  return null;
}

/** Must run after every other field is read, since rejected values are part of the notes. */
function readNotes(reader: CellReader): string {
  const lines = new Set([
    ...reader.listCells('notes').map((cell) => cell.text),
    ...reader.listCells('unmapped').map((cell) => `${cell.heading}: ${cell.text}`),
    ...reader.notes,
  ]);
  const notes = [...lines].join('\n');
  if (notes.length > MAX_LENGTH.notes) {
    const message = `The notes would be ${formatCount(notes.length, 'character')}, and hold at most ${formatCount(MAX_LENGTH.notes, 'character')}. Leave a column out.`;
    reader.reportProblem(reader.getCell('notes'), message, true);
  }
  return notes;
}

/** Reads the rows of `reader` as one change for each performer whom they name. */
export function readChanges(
  reader: CellReader,
  parsers: TimeParsers,
  conventions: NameConventions,
): ProposedChange[] {
  const { group, context } = reader;
  const isExported = isExportedRow(group.rows[0], context.columns);
  const cueLabel = readCueLabel(reader, isExported);
  const section = readSection(reader);
  const window = readWindow(reader, parsers);
  const cast = readCast(reader, conventions);
  const steps = readSteps(reader, parsers);
  const change = {
    rowNumber: group.rows[0].number,
    actName: isActHeading(section) && context.columns.hasField('section') ? section : group.scope.actName,
    isExported,
    cueLabel,
    cueOrder: readCueOrder(reader),
    section,
    ...window,
    station: reader.readName(reader.getSingleCell('station'), 'station'),
    exitArea: reader.readName(reader.getSingleCell('exitArea'), 'area'),
    entranceArea: reader.readName(reader.getSingleCell('entranceArea'), 'area'),
    ...readTeam(reader, conventions, steps),
    steps,
    waitSec: readWait(reader, parsers, steps),
    isBackToBack: reader.readFlag(reader.getSingleCell('isBackToBack')),
    isUnrehearsed: reader.readFlag(reader.getSingleCell('isUnrehearsed')),
    notes: readNotes(reader),
  };
  return cast.map((names, index) => ({
    ...change,
    ...names,
    cueOrder: index === 0 ? change.cueOrder : undefined,
  }));
}
