import * as v from 'valibot';
import { findNameError } from '../../../edits/recordEdits';
import { truncateText } from '../../../format/text';
import type { RecordType } from '../../../production/schema';
import { unquoteLiteral } from '../../workbookFormat';
import { isPlaceholder } from '../cellText';
import type { Row } from '../columns/columns';
import { quoteText, type ImportLog } from '../importLog';

type RecordSheetContext = {
  headings: readonly string[];
  columnIndexes: Record<string, number>;
  /** True in a workbook that the app wrote, where "TBC" can be a name. */
  isExported: boolean;
  log: ImportLog;
};

/** Converts the cells of one record. Each method returns undefined if the column is absent or the value invalid. */
export class RecordRowReader {
  private readonly row: Row;
  private readonly context: RecordSheetContext;

  constructor(row: Row, context: RecordSheetContext) {
    this.row = row;
    this.context = context;
  }

  getHeading(column: string): string {
    return this.context.headings[this.context.columnIndexes[column]] ?? '';
  }

  private getText(column: string): string | undefined {
    const index = this.context.columnIndexes[column];
    const text = this.row.cells[index] ?? '';
    return index === -1 ? undefined : (unquoteLiteral(text) ?? text);
  }

  reportProblem(column: string, message: string): void {
    this.context.log.reportProblem({ rowNumber: this.row.number, heading: this.getHeading(column), message });
  }

  readText(column: string, maxLength: number): string | undefined {
    const text = this.getText(column);
    if (text && text.length > maxLength)
      this.reportProblem(column, `${quoteText(text)} is shortened to ${maxLength} characters.`);
    return text && truncateText(text, maxLength);
  }

  /** Returns an empty string for an empty cell. */
  readOptionalName(column: string, type: RecordType): string | undefined {
    return this.getText(column) && this.readName(column, type);
  }

  readName(column: string, type: RecordType): string | undefined {
    const text = this.getText(column) ?? '';
    const error =
      !this.context.isExported && isPlaceholder(text) ? 'Enter a name' : findNameError(type, text);
    if (error) this.reportProblem(column, `${text ? quoteText(text) : 'This row'} is left out. ${error}.`);
    return error ? undefined : text;
  }

  readValue<Value>(
    column: string,
    parse: (text: string) => unknown,
    schema: v.GenericSchema<Value>,
  ): Value | undefined {
    const text = this.getText(column);
    if (text === undefined) return undefined;
    const result = v.safeParse(schema, parse(text));
    if (!result.success)
      this.reportProblem(column, `${quoteText(text)} is left out. ${result.issues[0].message}.`);
    return result.success ? result.output : undefined;
  }
}
