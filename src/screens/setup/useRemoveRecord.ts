import { useCommitEdit } from '../../commands/useCommitEdit';
import { deleteRecord, describeUsage } from '../../edits/recordEdits';
import { formatCount, formatList, joinParts } from '../../format/text';
import { listPerformerLooks } from '../../production/looks';
import type { Production } from '../../production/schema';
import { selectProduction } from '../../store/selectors';
import { useAppStore } from '../../store/storeHooks';
import { useDialogs } from '../../ui/useDialogs';
import type { RecordItem } from './setupItems';

/** Returns an empty string when nothing else is affected. */
function describeRemoval(production: Production, { record, changeCount }: RecordItem): string {
  const lookCount = listPerformerLooks(production, record.id).length;
  const stations = production.stations.filter((station) => station.areaId === record.id);
  const walkCount = production.walks.filter((walk) => walk.areaIds.includes(record.id)).length;
  return joinParts(
    [
      changeCount > 0 &&
        `${record.name} will be removed from ${changeCount === 1 ? 'that change, and it returns' : 'those changes, and they return'} to draft.`,
      lookCount > 0 && `Their ${formatCount(lookCount, 'look')} will be deleted too.`,
      stations.length > 0 && `${formatList(stations, (station) => station.name)} will have no side.`,
      walkCount > 0 && `Its ${formatCount(walkCount, 'walk')} will be deleted too.`,
    ],
    ' ',
  );
}

export function useRemoveRecord(): (item: RecordItem) => Promise<void> {
  const store = useAppStore();
  const dialogs = useDialogs();
  const commitEdit = useCommitEdit();
  return async (item) => {
    const { recordType, record, changeCount } = item;
    const title = changeCount > 0 ? describeUsage(changeCount) : `Remove ${record.name}?`;
    const message = describeRemoval(selectProduction(store.getState()), item);
    if (
      message !== '' &&
      !(await dialogs.confirm({ title, message, confirmLabel: 'Remove', variant: 'danger' }))
    )
      return;
    commitEdit(
      `Removed ${record.name}`,
      (production, context) => deleteRecord(production, recordType, record.id, context),
      { hasToast: true },
    );
  };
}
