import { renameProduction, type ProductionDetails } from '../../production/productions';
import { shareBackup } from '../../store/libraryThunks';
import { selectProduction } from '../../store/selectors';
import { useShowOverlay } from '../../ui/OverlayProvider';
import { ProductionDialog } from './ProductionDialog';
import { useAppStore } from './storeHooks';
import { useCommitEdit } from './useCommitEdit';
import { useShareFile } from './useShareFile';

/** Commands on the open production that both the Productions list and the production's menu offer. */
export function useProductionCommands(): {
  editDetails: () => Promise<void>;
  shareBackupFile: () => Promise<void>;
} {
  const store = useAppStore();
  const showOverlay = useShowOverlay();
  const commitEdit = useCommitEdit();
  const shareFile = useShareFile();
  return {
    async editDetails() {
      const { title, venue } = selectProduction(store.getState());
      const details = await showOverlay<ProductionDetails>((close) => (
        <ProductionDialog details={{ title, venue }} onClose={close} />
      ));
      if (details)
        commitEdit('Renamed the production', (production) => renameProduction(production, details));
    },
    shareBackupFile: () => shareFile(() => store.dispatch(shareBackup())),
  };
}
