import { joinParts } from '../../../format/text';
import { isActHeading, isBackstageLocation, isDitto } from '../cellText';
import type { ColumnField } from '../columns/columnFields';
import { isExportedRow, type Row } from '../columns/columns';
import { quoteText, type QuestionOption } from '../importLog';
import type { SheetContext } from '../sheetContext';
import type { TypedRow } from './rowOutline';
import { extractHeadingName, removeDecoration, type InheritedValues } from './rowText';

/** What the headings above a row say about it. Rows below the same heading share one object. */
export type HeadingScope = { values: InheritedValues; actName: string };
export type ScopedRow = { row: Row; scope: HeadingScope };

const NAME_OPTIONS: QuestionOption<ColumnField>[] = [
  { value: 'performer', label: 'A performer' },
  { value: 'dressers', label: 'A dresser' },
  { value: 'station', label: 'A station' },
  { value: 'section', label: 'A section of the show' },
  { value: 'excluded', label: 'Something else' },
];

/** Asks which field a bare heading or a sheet name gives to its rows. */
function askNameField(
  source: 'heading' | 'sheet',
  name: string,
  { columns, log }: SheetContext,
): ColumnField {
  const options = NAME_OPTIONS.filter(({ value }) => value === 'excluded' || !columns.hasField(value));
  const likelyFields = [
    isBackstageLocation(name) && 'station',
    !/\d|change|plot/i.test(name) && 'performer',
    source === 'heading' && 'section',
  ];
  const answer =
    likelyFields.flatMap((field) => options.filter(({ value }) => value === field)).at(0)?.value ??
    'excluded';
  return log.askQuestion({
    id: `${source}Name`,
    text: `What does the ${source} ${quoteText(name)} name?`,
    options,
    answer,
  });
}

/** A workbook can have a sheet for each act or for each performer. */
function createSheetScope(context: SheetContext): HeadingScope {
  const name = extractHeadingName(context.table.name);
  const actName = isActHeading(name) ? name : /\bact\W*(\d+|[ivx]+|one|two|three)\b/i.exec(name)?.[0];
  if (actName) return { values: { section: actName }, actName };
  const isMeaningful = context.hasSiblingSheets && !/^(sheet|table) ?\d*$/i.test(name);
  return { values: isMeaningful ? { [askNameField('sheet', name, context)]: name } : {}, actName: '' };
}

/** Replaces each ditto mark in `row` with the value in `latestTexts`, which it then updates. */
function resolveDittos(row: Row, latestTexts: string[], { columns, isKnownName }: SheetContext): Row {
  const isExported = isExportedRow(row, columns);
  const cells = row.cells.map((text, index) => {
    if (text === '') return text;
    if (!isExported && isDitto(text) && !isKnownName('dresser', text)) return latestTexts[index] ?? text;
    latestTexts[index] = text;
    return text;
  });
  return { ...row, cells };
}

/** Returns the rows of data with the headings that apply to each, and reports the rows that are skipped. */
export function applyHeadings(typedRows: readonly TypedRow[], context: SheetContext): ScopedRow[] {
  const lastSectionRowNumber = typedRows.filter(({ type }) => type === 'act').at(-1)?.row.number ?? 0;
  const scopedRows: ScopedRow[] = [];
  const latestTexts: string[] = [];
  let scope = createSheetScope(context);
  let act = scope.actName;
  let nameField: ColumnField | undefined;
  const openScope = (values: InheritedValues, actName = scope.actName): void => {
    scope = { values: { ...scope.values, ...values }, actName };
  };
  for (const typedRow of typedRows) {
    const { row } = typedRow;
    const skipRow = (reason: string): void =>
      context.log.reportSkippedRow({ rowNumber: row.number, reason, text: joinParts(row.cells, ', ') });
    switch (typedRow.type) {
      case 'data':
        scopedRows.push({ row: resolveDittos(row, latestTexts, context), scope });
        break;
      case 'skipped':
        skipRow(typedRow.reason);
        break;
      case 'act':
        act = context.columns.format === 'appWorkbook' ? typedRow.text : removeDecoration(typedRow.text);
        openScope({ section: act, cueLabel: '' }, act);
        break;
      case 'scene':
        openScope({ section: joinParts([act, typedRow.text], ', '), cueLabel: typedRow.text });
        break;
      case 'interval': {
        // With no act heading below it, the rows that follow are the second half, not the interval.
        const isSection = row.number < lastSectionRowNumber;
        openScope(
          isSection ? { section: removeDecoration(typedRow.text) } : {},
          `the part after row ${row.number}`,
        );
        if (!isSection) skipRow('an interval');
        break;
      }
      case 'label':
        openScope(typedRow.values);
        break;
      case 'name':
        nameField ??= askNameField('heading', extractHeadingName(typedRow.text), context);
        openScope({
          [nameField]:
            nameField === 'section' ? removeDecoration(typedRow.text) : extractHeadingName(typedRow.text),
        });
        if (nameField === 'excluded') skipRow('a heading');
    }
  }
  return scopedRows;
}
