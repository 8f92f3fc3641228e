import { useRootNavigation } from '../../commands/routes';
import { useAddProduction } from '../../commands/useAddProduction';
import { useReadFile } from '../../commands/useReadFile';
import type { EditContext } from '../../edits/edit';
import { createProduction, restoreProduction, type ProductionDetails } from '../../edits/productions';
import type { Production } from '../../production/schema';
import { createSampleProduction } from '../../spreadsheet/import/sampleProduction';
import { readBackupFile } from '../../store/backupFile';
import { selectLibraryEntries } from '../../store/selectors';
import { useAppStore } from '../../store/storeHooks';
import { useShowOverlay } from '../../ui/OverlayProvider';
import { useDialogs } from '../../ui/useDialogs';
import { ProductionDialog } from './ProductionDialog';

type Commands = Record<'createBlank' | 'addSample' | 'importSpreadsheet' | 'restoreBackup', () => void>;

export function useNewProductionCommands(): Commands {
  const store = useAppStore();
  const navigation = useRootNavigation();
  const dialogs = useDialogs();
  const showOverlay = useShowOverlay();
  const addProduction = useAddProduction();
  const readFile = useReadFile();

  function addAndOpen(build: (context: EditContext) => Production): void {
    if (addProduction(build)) navigation.navigate('Home');
  }

  return {
    async createBlank() {
      const details = await showOverlay<ProductionDetails>((close) => <ProductionDialog onClose={close} />);
      if (details) addAndOpen((context) => createProduction(details, context));
    },
    addSample: () => addAndOpen(createSampleProduction),
    importSpreadsheet: () => navigation.navigate('Import', { target: 'new' }),
    async restoreBackup() {
      const file = await readFile(readBackupFile);
      if (!file) return;
      const titles = selectLibraryEntries(store.getState()).map((entry) => entry.summary?.title ?? '');
      await dialogs.runWithProgress('Opening the backup…', () =>
        addAndOpen((context) => restoreProduction(file.content, titles, context)),
      );
    },
  };
}
