import type { Paper } from '../../paperwork/paper';
import type { SheetFilter, SheetScope } from '../../paperwork/sheetScope';
import type { SheetType } from '../../paperwork/sheetTypes';

export const FORMAT_LABELS = { pdf: 'PDF', csv: 'CSV' };

export type ExportSettings = {
  format: keyof typeof FORMAT_LABELS;
  /** A CSV is always the Run Sheet. */
  pdfType: SheetType;
  paper: Paper;
  filter: SheetFilter;
  hasFullSteps: boolean;
  isChangedOnly: boolean;
};

/** With nothing approved there is no Run Sheet, but tracks hold drafts. */
export function getDefaultSheetType({ approved, filter }: SheetScope): SheetType {
  if (approved.length > 0) return 'run';
  return filter?.type === 'performer' ? 'performers' : 'tracks';
}
