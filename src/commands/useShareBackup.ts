import { flushWrites } from '../store/editThunks';
import { shareBackup } from '../store/libraryThunks';
import { backupSaved } from '../store/openProductionSlice';
import { useAppDispatch } from '../store/storeHooks';
import { useDialogs } from '../ui/useDialogs';
import { useShareFile } from './useShareFile';

/** Shares the open production. A dismissed share sheet resolves like a used one, so the user is asked. */
export function useShareBackup(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const shareFile = useShareFile();
  return async () => {
    const backup = await shareFile(() => dispatch(shareBackup()));
    if (!backup) return;
    const isSaved = await dialogs.confirm({
      title: 'Did you save the backup file?',
      message: 'It counts only if you saved it or sent it somewhere. The app does not keep the file.',
      confirmLabel: 'Yes, I saved it',
      dismissLabel: 'No',
    });
    if (!isSaved) return;
    dispatch(backupSaved(backup));
    await dispatch(flushWrites());
  };
}
