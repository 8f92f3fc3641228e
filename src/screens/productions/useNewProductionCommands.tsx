import { useRootNavigation } from '../../commands/routes';
import { useAddProduction } from '../../commands/useAddProduction';
import { useReadFile } from '../../commands/useReadFile';
import type { EditContext } from '../../edits/edit';
import { createProduction, disambiguateTitle, type ProductionDetails } from '../../edits/productions';
import { createSampleProduction } from '../../edits/sample/sampleProduction';
import type { Production } from '../../production/schema';
import { readBackup } from '../../store/backupFile';
import { selectTitles } from '../../store/selectors';
import { useAppStore } from '../../store/storeHooks';
import type { IconName } from '../../ui/Icon';
import { useShowOverlay } from '../../ui/OverlayProvider';
import { ProductionDialog } from './ProductionDialog';
import { useOpenBackup } from './useOpenBackup';

/** A way to bring in a show that already has changes. */
export type ProductionSource = { label: string; icon: IconName; onSelect: () => void };

export function useNewProductionCommands(): { createBlank: () => void; sources: ProductionSource[] } {
  const store = useAppStore();
  const navigation = useRootNavigation();
  const showOverlay = useShowOverlay();
  const addProduction = useAddProduction();
  const readFile = useReadFile();
  const openBackup = useOpenBackup();

  function addAndOpen(build: (context: EditContext) => Production): void {
    if (addProduction(build)) navigation.navigate('Home');
  }

  async function createBlank(): Promise<void> {
    const details = await showOverlay<ProductionDetails>((close) => <ProductionDialog onClose={close} />);
    if (details) addAndOpen((context) => createProduction(details, context));
  }

  function addSample(): void {
    const titles = selectTitles(store.getState());
    addAndOpen((context) => disambiguateTitle(createSampleProduction(context), 'copy', titles));
  }

  async function pickBackup(): Promise<void> {
    const file = await readFile(readBackup);
    if (file) await openBackup(file.content);
  }

  return {
    createBlank,
    sources: [
      {
        label: 'Import a spreadsheet',
        icon: 'grid-outline',
        onSelect: () => navigation.navigate('Import', { target: 'new' }),
      },
      { label: 'Open a backup file', icon: 'folder-open-outline', onSelect: pickBackup },
      { label: 'Try a sample show', icon: 'sparkles-outline', onSelect: addSample },
    ],
  };
}
