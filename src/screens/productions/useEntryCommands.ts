import { useRootNavigation } from '../../commands/routes';
import { useAddProduction } from '../../commands/useAddProduction';
import { createDistinctTitle, duplicateProduction } from '../../edits/productions';
import type { Production } from '../../production/schema';
import type { LibraryEntry } from '../../store/librarySlice';
import { deleteProduction, openProduction } from '../../store/libraryThunks';
import { selectTitles, UNKNOWN_TITLE } from '../../store/selectors';
import { useAppStore } from '../../store/storeHooks';
import { useDialogs } from '../../ui/useDialogs';
import { useProductionCommands } from './useProductionCommands';

type Commands = {
  title: string;
  showProduction: () => Promise<void>;
  showMenu: () => Promise<void>;
  confirmDeletion: () => Promise<void>;
};

export function useEntryCommands({ id, summary }: LibraryEntry): Commands {
  const store = useAppStore();
  const dialogs = useDialogs();
  const navigation = useRootNavigation();
  const addProduction = useAddProduction();
  const { editDetails, shareBackupFile } = useProductionCommands();
  const title = summary?.title ?? UNKNOWN_TITLE;

  /** Opens the production in the store, then runs `command` unless that failed. */
  async function runWhenOpen(command: (production: Production) => unknown): Promise<void> {
    const production = await store.dispatch(openProduction(id));
    if (production) await command(production);
  }

  function addDuplicate(production: Production): Promise<unknown> {
    const copyTitle = createDistinctTitle(production.title, 'copy', selectTitles(store.getState()));
    return dialogs.runWithProgress('Duplicating…', () =>
      addProduction((context) => duplicateProduction(production, copyTitle, context)),
    );
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Delete “${title}”?`,
      message: 'All of its changes, people and places are deleted from this device. This cannot be undone.',
      confirmLabel: 'Delete',
      variant: 'danger',
    });
    if (isConfirmed) await dialogs.runWithProgress('Deleting…', () => store.dispatch(deleteProduction(id)));
  }

  return {
    title,
    showProduction: () => runWhenOpen(() => navigation.navigate('Home')),
    showMenu: () =>
      dialogs.showMenu(title, [
        { label: 'Rename', icon: 'pencil-outline', onSelect: () => runWhenOpen(editDetails) },
        { label: 'Duplicate', icon: 'copy-outline', onSelect: () => runWhenOpen(addDuplicate) },
        { label: 'Share a backup file', icon: 'share-outline', onSelect: () => runWhenOpen(shareBackupFile) },
        { label: 'Delete', icon: 'trash-outline', isDestructive: true, onSelect: confirmDeletion },
      ]),
    confirmDeletion,
  };
}
