import type { RecordType } from '../../production/schema';
import type { Columns } from './columns/columns';
import type { ImportLog } from './importLog';
import type { Table } from './table';

/** What every stage of reading one sheet of changes needs. */
export type SheetContext = {
  table: Table;
  columns: Columns;
  log: ImportLog;
  /** True if other sheets of the workbook hold changes too. */
  hasSiblingSheets: boolean;
  /** True for a name in the production or on a sheet of records. Such text is never split or reinterpreted. */
  isKnownName: (type: RecordType, text: string) => boolean;
};
