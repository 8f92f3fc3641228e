import { useDialogs } from '../ui/useDialogs';
import { getErrorMessage } from './errorMessage';

type ShareFile = <Value>(share: () => Promise<Value>) => Promise<Value | undefined>;

/** Runs `share` behind a progress indicator, and offers Retry while it fails. Resolves to undefined on Cancel. */
export function useShareFile(): ShareFile {
  const dialogs = useDialogs();
  return async function shareFile<Value>(share: () => Promise<Value>): Promise<Value | undefined> {
    try {
      return await dialogs.runWithProgress('Creating the file…', share);
    } catch (error) {
      const message = `Nothing was shared. ${getErrorMessage(error)}`;
      const isRetried = await dialogs.confirm({
        title: 'Could not create file',
        message,
        confirmLabel: 'Retry',
      });
      return isRetried ? shareFile(share) : undefined;
    }
  };
}
