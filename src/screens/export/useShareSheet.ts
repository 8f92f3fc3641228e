import { useShareFile } from '../../commands/useShareFile';
import type { Paper } from '../../paperwork/paper';
import { advanceLog } from '../../paperwork/revisions/advanceLog';
import { confirmIssue, recordExport } from '../../paperwork/revisions/issues';
import type { RevisionLog } from '../../paperwork/revisions/revisionLog';
import { listUnissuedParts } from '../../paperwork/revisions/revisionSummary';
import type { Sheet } from '../../paperwork/sheet';
import { renderSheetHtml } from '../../paperwork/sheetHtml';
import { renderCsv } from '../../spreadsheet/export/sheetCsv';
import { flushWrites } from '../../store/editThunks';
import { workspaceUpdated } from '../../store/openProductionSlice';
import { useAppStore } from '../../store/storeHooks';
import { useServices } from '../../store/useServices';
import { useDialogs } from '../../ui/useDialogs';

type ShareCommands = {
  shareCsv: (sheet: Sheet, fileName: string) => Promise<void>;
  sharePdf: (sheet: Sheet, fileName: string, paper: Paper) => Promise<void>;
};

export function useShareSheet(): ShareCommands {
  const store = useAppStore();
  const dialogs = useDialogs();
  const shareFile = useShareFile();
  const { files, getNowMs } = useServices();

  /** Returns the log as of the revision of `sheet`. */
  function getLog({ production }: Sheet): RevisionLog {
    return advanceLog(store.getState().openProduction.workspace.revisionLog, production);
  }

  function updateLog(sheet: Sheet, update: (log: RevisionLog, copyKeys: string[]) => RevisionLog): void {
    const copyKeys = sheet.parts.map((part) => part.copyKey);
    store.dispatch(workspaceUpdated({ revisionLog: update(getLog(sheet), copyKeys) }));
  }

  /** The share sheet does not say whether it was dismissed, so only the user can settle the marks. */
  async function askIfIssued(sheet: Sheet): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Did revision ${sheet.revision} go out?`,
      message: 'Until it has been printed or sent, its marks stay on the next revision too.',
      confirmLabel: 'Yes, it went out',
      dismissLabel: 'Not yet',
    });
    if (isConfirmed)
      updateLog(sheet, (log, copyKeys) => confirmIssue(log, copyKeys, sheet.scope.filter === null));
  }

  async function sharePdf(sheet: Sheet, fileName: string, paper: Paper): Promise<void> {
    const isOffered = await shareFile(async () => {
      // Recorded first, so that two different papers never have one number, even if the app is killed.
      updateLog(sheet, recordExport);
      await store.dispatch(flushWrites());
      const printedSheet = { ...sheet, printedAt: new Date(getNowMs()) };
      await files.sharePdf({
        fileName,
        paper,
        renderHtml: (pageSetup) => renderSheetHtml(printedSheet, pageSetup),
      });
      return true;
    });
    if (isOffered && listUnissuedParts(sheet, getLog(sheet)).length > 0) await askIfIssued(sheet);
  }

  async function shareCsv({ production, scope }: Sheet, fileName: string): Promise<void> {
    await shareFile(async () => {
      await store.dispatch(flushWrites());
      await files.shareTextFile({
        fileName,
        mimeType: 'text/csv',
        text: renderCsv(production, scope.approved),
      });
    });
  }

  return { shareCsv, sharePdf };
}
