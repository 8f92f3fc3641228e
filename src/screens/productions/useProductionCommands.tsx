import { useCommitEdit } from '../../commands/useCommitEdit';
import { useShareBackup } from '../../commands/useShareBackup';
import { renameProduction, type ProductionDetails } from '../../edits/productions';
import { selectProduction } from '../../store/selectors';
import { useAppStore } from '../../store/storeHooks';
import { useShowOverlay } from '../../ui/OverlayProvider';
import { ProductionDialog } from './ProductionDialog';

/** Commands on the open production that both the Productions list and the production's menu offer. */
export function useProductionCommands(): {
  editDetails: () => Promise<void>;
  shareBackupFile: () => Promise<void>;
} {
  const store = useAppStore();
  const showOverlay = useShowOverlay();
  const commitEdit = useCommitEdit();
  const shareBackupFile = useShareBackup();
  return {
    async editDetails() {
      const { title, venue } = selectProduction(store.getState());
      const details = await showOverlay<ProductionDetails>((close) => (
        <ProductionDialog details={{ title, venue }} onClose={close} />
      ));
      if (details)
        commitEdit('Renamed the production', (production) => renameProduction(production, details));
    },
    shareBackupFile,
  };
}
