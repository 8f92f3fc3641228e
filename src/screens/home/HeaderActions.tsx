import type { ReactElement } from 'react';
import { useRootNavigation } from '../../commands/routes';
import { useExportSpreadsheet } from '../../commands/useExportSpreadsheet';
import { useHistory } from '../../commands/useHistory';
import { describeLastBackup } from '../../format/dateText';
import { selectProduction, selectRedoDescription, selectUndoDescription } from '../../store/selectors';
import { useAppSelector, useAppStore } from '../../store/storeHooks';
import { IconButton } from '../../ui/Button';
import { useDialogs } from '../../ui/useDialogs';
import { useProductionCommands } from '../productions/useProductionCommands';

export function HeaderActions(): ReactElement {
  const store = useAppStore();
  const dialogs = useDialogs();
  const navigation = useRootNavigation();
  const { undoEdit, redoEdit } = useHistory();
  const { editDetails, shareBackupFile } = useProductionCommands();
  const { exportSpreadsheet } = useExportSpreadsheet();
  const undoDescription = useAppSelector(selectUndoDescription);
  const redoDescription = useAppSelector(selectRedoDescription);

  function showMenu(): void {
    const { title, lastBackupAt, changes } = selectProduction(store.getState());
    void dialogs.showMenu(title, [
      {
        label: 'Time a run-through',
        icon: 'stopwatch-outline',
        disabled: changes.length === 0,
        onSelect: () => navigation.navigate('RunThrough'),
      },
      {
        label: 'Import a spreadsheet',
        icon: 'download-outline',
        onSelect: () => navigation.navigate('Import', { target: 'open' }),
      },
      { label: 'Export as a spreadsheet', icon: 'grid-outline', onSelect: exportSpreadsheet },
      {
        label: 'Share a backup file',
        detail: describeLastBackup(lastBackupAt),
        icon: 'share-outline',
        onSelect: shareBackupFile,
      },
      { label: 'Rename', icon: 'pencil-outline', onSelect: editDetails },
    ]);
  }

  // Redo appears to the left of Undo, so that Undo stays under the finger for repeated taps.
  return (
    <>
      {redoDescription !== undefined && (
        <IconButton
          isRepeatable
          label={`Redo: ${redoDescription}`}
          icon="arrow-redo-outline"
          onPress={redoEdit}
        />
      )}
      <IconButton
        label={undoDescription ? `Undo: ${undoDescription}` : 'Nothing to undo'}
        isRepeatable
        icon="arrow-undo-outline"
        disabled={!undoDescription}
        onPress={undoEdit}
      />
      <IconButton label="Production menu" icon="ellipsis-horizontal" onPress={showMenu} />
    </>
  );
}
