import { buildDefaultName, buildFileName } from '../paperwork/fileName';
import type { Production } from '../production/schema';
import { EMPTY_PRODUCTION } from '../spreadsheet/emptyProduction';
import { renderWorkbook, XLSX_MIME_TYPE } from '../spreadsheet/export/productionWorkbook';
import { selectProduction } from '../store/selectors';
import { useAppStore } from '../store/storeHooks';
import { useServices } from '../store/useServices';
import { useShareFile } from './useShareFile';

type SpreadsheetCommands = {
  /** Shares the open production, drafts included. */
  exportSpreadsheet: () => Promise<void>;
  /** Shares a workbook that has only the headings. */
  exportTemplate: () => Promise<void>;
};

export function useExportSpreadsheet(): SpreadsheetCommands {
  const { files } = useServices();
  const store = useAppStore();
  const shareFile = useShareFile();

  function shareWorkbook(production: Production, name: string): Promise<void> {
    return shareFile(async () =>
      files.shareBinaryFile({
        fileName: buildFileName(name, production.title, 'xlsx'),
        mimeType: XLSX_MIME_TYPE,
        bytes: await renderWorkbook(production),
      }),
    );
  }

  return {
    exportSpreadsheet: () => {
      const production = selectProduction(store.getState());
      return shareWorkbook(production, buildDefaultName(production.title, 'Changes', new Date()));
    },
    exportTemplate: () => shareWorkbook(EMPTY_PRODUCTION, 'Quick change template'),
  };
}
