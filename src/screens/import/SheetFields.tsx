import type { ReactElement } from 'react';
import type { PickerOption } from '../../components/PickerDialog';
import { SelectField } from '../../components/SelectField';
import { setSheetRole } from '../../spreadsheet/import/importChoices';
import type { RecordSheetType } from '../../spreadsheet/import/records/recordSheetLayout';
import type { SheetAnalysis, SheetRole } from '../../spreadsheet/import/sheetRoles';
import type { DraftProps } from './useImportDraft';

const RECORD_SHEET_LABELS: Record<RecordSheetType, string> = {
  performers: 'Performers and roles',
  looks: 'Looks and their pieces',
  areas: 'Sides',
  stations: 'Stations',
  dressers: 'Dressers',
  walks: 'Walks',
};

function listRoleOptions({ chart, recordLayout }: SheetAnalysis, isOnlySheet: boolean): PickerOption[] {
  const labels: Record<SheetRole, string | false | null> = {
    changes: 'A list of changes',
    chart: chart && 'A chart of who is on when',
    records: recordLayout && RECORD_SHEET_LABELS[recordLayout.type],
    unused: !isOnlySheet && 'Left out',
  };
  return Object.entries(labels).flatMap(([id, label]) => (label ? { id, label } : []));
}

/** Lets the user say what each sheet holds, wherever there is a choice. */
export function SheetFields({ draft: { preview, choices }, commands }: DraftProps): ReactElement[] {
  const isOnlySheet = preview.sheets.length === 1;
  return preview.sheets.flatMap((sheet, index) => {
    const options = listRoleOptions(sheet, isOnlySheet);
    if (sheet.table.isTooLarge || options.length < 2) return [];
    return (
      <SelectField
        key={index}
        label={isOnlySheet ? 'This sheet is' : `The sheet “${sheet.table.name}” is`}
        options={options}
        value={sheet.role}
        onChange={(role) =>
          commands.setChoices(setSheetRole(choices, preview.sheets, index, role as SheetRole))
        }
      />
    );
  });
}
