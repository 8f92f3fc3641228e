import { NO_SECTION_HEADING, unquoteLiteral } from '../../workbookFormat';
import { isTotalLabel } from '../cells/stepText';
import { isActHeading, isFormulaError, isIntervalHeading, isSectionHeading } from '../cellText';
import { DRESSING_FIELDS, WINDOW_FIELDS } from '../columns/columnFields';
import { hasStep, isExportedRow, type Columns, type Row } from '../columns/columns';
import { parseTimeText } from '../timeText';
import {
  getCueShape,
  hasRemarkOpening,
  isFillerText,
  isFootnote,
  isSentence,
  readLabels,
  type InheritedValues,
} from './rowText';

const MIN_EVENT_SEC = 600;

export type RowType =
  | { type: 'data' }
  | { type: 'skipped'; reason: string }
  /** A heading. That of type `name` could be a performer, a station or a section. */
  | { type: 'act' | 'scene' | 'interval' | 'name'; text: string }
  /** A heading such as "Actor: Orla", which gives a field to the rows below. */
  | { type: 'label'; values: InheritedValues };

function readSectionHeading(text: string): RowType {
  if (isIntervalHeading(text)) return { type: 'interval', text };
  return { type: isActHeading(text) ? 'act' : 'scene', text };
}

/** Classifies a row above the header, where only a heading affects the changes. */
export function classifyTitleRow(row: Row): RowType {
  const texts = row.cells.filter(Boolean);
  if (texts.length === 1 && isSectionHeading(texts[0])) return readSectionHeading(texts[0]);
  const values = readLabels(texts);
  // "Location: Town Hall" and "Wardrobe: Jo" above a table are credits.
  const isCredit = /^(location|place|wardrobe|crew|name|cast)\b/i.test(texts[0]);
  return values && !isCredit ? { type: 'label', values } : { type: 'skipped', reason: 'a title' };
}

function isTotalsRow(row: Row, texts: readonly string[], columns: Columns): boolean {
  return (
    texts.some(isTotalLabel) &&
    row.cells.some((text, index) => {
      const field = columns.fields[index];
      const isFirstWord = text === texts.find((other) => /[a-z]/i.test(other));
      const isUnnamed = columns.getText(row, 'performer') === '' || field === 'performer';
      return isTotalLabel(text) && (field === 'step' || (isFirstWord && isUnnamed));
    })
  );
}

function classifyLoneCell(row: Row, columns: Columns, cueShapes: ReadonlySet<string>): RowType {
  const index = row.cells.findIndex(Boolean);
  const [text, field] = [row.cells[index], columns.fields[index]];
  if (field === 'notes') return { type: 'data' };
  if (isSectionHeading(text)) return readSectionHeading(text);
  if (field === 'step' || field === 'section') return { type: 'data' };
  if (hasRemarkOpening(text) || isFootnote(text)) return { type: 'skipped', reason: 'a remark' };
  const shape = getCueShape(text);
  if (field === 'cueLabel' && shape !== '' && (cueShapes.size === 0 || cueShapes.has(shape)))
    return { type: 'data' };
  const isLeftmost = columns.fields.slice(0, index).every((other) => other === 'excluded');
  if (!isLeftmost && field !== 'cueLabel' && field !== 'performer') return { type: 'data' };
  if (isSentence(text)) return { type: 'skipped', reason: 'a remark' };
  return field === 'performer' ? { type: 'data' } : { type: 'name', text };
}

/** True for a row such as "House opens, 30 min": words among numbered cues, a long time and nobody to change. */
function isTimedEvent(row: Row, columns: Columns, cueShapes: ReadonlySet<string>): boolean {
  return (
    columns.hasField('performer') &&
    DRESSING_FIELDS.every((field) => columns.getText(row, field) === '') &&
    columns.getText(row, 'cueLabel') !== '' &&
    cueShapes.size > 0 &&
    !cueShapes.has(getCueShape(columns.getText(row, 'cueLabel'))) &&
    (parseTimeText(columns.getText(row, 'length'), 1) ?? 0) >= MIN_EVENT_SEC
  );
}

/** A heading or a remark can have a time or a date beside it. */
function classifySeveralCells(row: Row, columns: Columns, cueShapes: ReadonlySet<string>): RowType {
  if (hasStep(row, columns)) return { type: 'data' };
  const text = row.cells.find(isIntervalHeading) ?? row.cells.find(Boolean) ?? '';
  const isRemark = hasRemarkOpening(text);
  if (!isRemark && !isSectionHeading(text))
    return isTimedEvent(row, columns, cueShapes)
      ? { type: 'skipped', reason: 'a heading' }
      : { type: 'data' };
  const changeValueCount = row.cells.filter(
    (other, index) =>
      other !== text &&
      DRESSING_FIELDS.includes(columns.fields[index]) &&
      !/^\W*(\d+ ?min|(all|everyone|company)?$)/i.test(other),
  ).length;
  if (isRemark) {
    const hasWindow = WINDOW_FIELDS.some((field) => parseTimeText(columns.getText(row, field), 1) !== null);
    const isChange = changeValueCount > (hasWindow || /^end of/i.test(text) ? 0 : 2);
    return isChange ? { type: 'data' } : { type: 'skipped', reason: 'a remark' };
  }
  const isCue = getCueShape(text) !== '' && cueShapes.has(getCueShape(text));
  return changeValueCount > 0 || isCue ? { type: 'data' } : readSectionHeading(text);
}

/** Reads a heading such as "Actor: Orla". The same words in a step or a note are no heading. */
function readRowLabels({ cells }: Row, { fields }: Columns): InheritedValues | null {
  if (['step', 'notes'].includes(fields[cells.findIndex(Boolean)])) return null;
  return readLabels(
    cells.filter((text, index) => text !== '' && (fields[index] !== 'notes' || text.includes(':'))),
  );
}

/** `cueShapes` holds the shapes of the cues on rows that are certainly changes. */
export function classifyRow(row: Row, columns: Columns, cueShapes: ReadonlySet<string>): RowType {
  if (isExportedRow(row, columns)) return { type: 'data' };
  const texts = row.cells.filter(Boolean);
  const [first] = texts;
  if (columns.format === 'appWorkbook' && texts.length === 1 && columns.getText(row, 'cueLabel') === first)
    return { type: 'act', text: first === NO_SECTION_HEADING ? '' : first };
  const step = columns.getText(row, 'step');
  if (columns.format !== 'other' && step !== '' && (!isTotalLabel(step) || unquoteLiteral(step) !== null))
    return { type: 'data' };
  const isUnused = row.cells.every(
    (text, index) => isFillerText(text) || (columns.fields[index] === 'cueOrder' && /^\d+$/.test(text)),
  );
  if (isUnused)
    return {
      type: 'skipped',
      reason: texts.some(isFormulaError) ? 'formulas without values' : 'an unused row',
    };
  if (isTotalsRow(row, texts, columns)) return { type: 'skipped', reason: 'a total' };
  const values = columns.format === 'other' ? readRowLabels(row, columns) : null;
  if (values) return { type: 'label', values };
  return texts.length === 1
    ? classifyLoneCell(row, columns, cueShapes)
    : classifySeveralCells(row, columns, cueShapes);
}
