import { useDialogs } from '../ui/useDialogs';

/** Runs `share` behind a progress indicator, and offers Retry for as long as it fails. */
export function useShareFile(): (share: () => Promise<void>) => Promise<void> {
  const dialogs = useDialogs();
  return async function shareFile(share) {
    try {
      await dialogs.runWithProgress('Creating the file…', share);
    } catch {
      const message = 'Nothing was shared. Check that the device has free space.';
      if (await dialogs.confirm({ title: 'Could not create file', message, confirmLabel: 'Retry' }))
        await shareFile(share);
    }
  };
}
