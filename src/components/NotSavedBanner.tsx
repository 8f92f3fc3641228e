import type { ReactElement } from 'react';
import { useShareBackup } from '../commands/useShareBackup';
import { flushWrites } from '../store/editThunks';
import { selectUnsavedTitles } from '../store/selectors';
import type { FailedWrite } from '../store/storageStatusSlice';
import { useAppSelector, useAppStore } from '../store/storeHooks';
import { Button } from '../ui/Button';
import { useDialogs } from '../ui/useDialogs';
import { StorageBanner } from './StorageBanner';

function FailedWritesBanner({ failedWrites }: { failedWrites: FailedWrite[] }): ReactElement {
  const store = useAppStore();
  const dialogs = useDialogs();
  const shareBackupFile = useShareBackup();
  const titles = useAppSelector(selectUnsavedTitles);

  async function retryWrites(): Promise<void> {
    await store.dispatch(flushWrites());
    const { storageStatus, openProduction } = store.getState();
    if (storageStatus.failedWrites.length === 0) return;
    const isOpen = storageStatus.failedWrites.some(({ id }) => id === openProduction.present?.id);
    const isShared = await dialogs.askQuestion({
      title: 'Still not saved',
      message: storageStatus.failedWrites[0].cause,
      answers: isOpen ? [{ label: 'Share a backup file', value: true }] : [],
      dismissLabel: 'Close',
    });
    if (isShared) await shareBackupFile();
  }

  return (
    <StorageBanner
      tone="danger"
      title="Not saved"
      message={`${titles}: ${failedWrites[0].cause} Keep the app open, or share a backup file.`}
    >
      <Button variant="danger" label="Retry" onPress={retryWrites} />
    </StorageBanner>
  );
}

export function NotSavedBanner(): ReactElement | null {
  const failedWrites = useAppSelector((state) => state.storageStatus.failedWrites);
  return failedWrites.length > 0 ? <FailedWritesBanner failedWrites={failedWrites} /> : null;
}
