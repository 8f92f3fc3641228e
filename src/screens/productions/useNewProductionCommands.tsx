import { readBackupFile } from '../../import/importFile';
import { createSampleProduction } from '../../import/sampleProduction';
import { createProduction, restoreProduction, type ProductionDetails } from '../../production/productions';
import type { EditContext, Production } from '../../production/schema';
import { selectLibraryEntries } from '../../store/selectors';
import { useShowOverlay } from '../../ui/OverlayProvider';
import { useDialogs } from '../../ui/useDialogs';
import { useRootNavigation } from '../routes';
import { ProductionDialog } from '../shared/ProductionDialog';
import { useAppStore } from '../shared/storeHooks';
import { useAddProduction } from '../shared/useAddProduction';
import { useReadFile } from '../shared/useReadFile';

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
