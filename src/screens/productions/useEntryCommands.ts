import { useRootNavigation } from '../../commands/routes';
import type { Production } from '../../production/schema';
import type { LibraryEntry } from '../../store/librarySlice';
import { deleteProduction, openProduction } from '../../store/libraryThunks';
import { useAppDispatch } from '../../store/storeHooks';
import { useDialogs } from '../../ui/useDialogs';

type Commands = {
  title: string;
  /** Opens the production in the store, then runs `command` unless that failed. */
  runWhenOpen: (command: (production: Production) => unknown) => Promise<void>;
  showProduction: () => Promise<void>;
  confirmDeletion: () => Promise<void>;
};

export function useEntryCommands({ id, summary }: LibraryEntry): Commands {
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const navigation = useRootNavigation();
  const title = summary?.title ?? 'Unnamed production';

  const runWhenOpen: Commands['runWhenOpen'] = async (command) => {
    const production = await dispatch(openProduction(id));
    if (production) await command(production);
  };

  return {
    title,
    runWhenOpen,
    showProduction: () => runWhenOpen(() => navigation.navigate('Home')),
    async confirmDeletion() {
      const message =
        'All of its changes, people and places are deleted from this device. This cannot be undone.';
      if (
        await dialogs.confirm({
          title: `Delete “${title}”?`,
          message,
          confirmLabel: 'Delete',
          variant: 'danger',
        })
      )
        await dispatch(deleteProduction(id));
    },
  };
}
