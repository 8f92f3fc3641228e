import type { ReactElement } from 'react';
import { loadLibrary } from '../../store/libraryThunks';
import { useAppSelector, useAppStore } from '../../store/storeHooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Spinner } from '../../ui/Spinner';
import { useDialogs } from '../../ui/useDialogs';
import { useNewProductionCommands } from './useNewProductionCommands';

/** What the Productions screen shows while it has no production to list. */
export function EmptyLibrary(): ReactElement {
  const store = useAppStore();
  const dialogs = useDialogs();
  const status = useAppSelector((state) => state.library.status);
  const failureCause = useAppSelector((state) => state.library.failureCause);
  const { createBlank, sources } = useNewProductionCommands();

  async function retryLoading(): Promise<void> {
    await store.dispatch(loadLibrary());
    const { library } = store.getState();
    if (library.status === 'failed')
      await dialogs.alert(
        'Still could not read them',
        `${library.failureCause} Restarting the device may help.`,
      );
  }

  if (status === 'loading') return <Spinner label="Loading productions" />;
  if (status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Could not read your productions"
        message={`${failureCause} Nothing has been changed or deleted.`}
      >
        <Button variant="primary" label="Retry" onPress={retryLoading} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="shirt-outline"
      title="No productions yet"
      message="Plan every quick change, catch overruns and clashes, and print the run sheet. Everything stays on this device."
    >
      <Button variant="primary" icon="add" label="Create" onPress={createBlank} />
      {sources.map(({ label, icon, onSelect }) => (
        <Button key={label} icon={icon} label={label} onPress={onSelect} />
      ))}
    </EmptyState>
  );
}
