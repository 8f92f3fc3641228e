import type { ReactNode } from 'react';
import { useRootNavigation } from '../../commands/routes';
import { useCommitEdit } from '../../commands/useCommitEdit';
import { RecordDialog } from '../../components/RecordDialog';
import { listMergeCandidates } from '../../edits/mergeRecords';
import { createRecord, saveRecord } from '../../edits/recordEdits';
import { listChangesUsing } from '../../production/records';
import type { Dresser, NamedRecord, Production, RecordType } from '../../production/schema';
import { selectProduction } from '../../store/selectors';
import { useAppStore } from '../../store/storeHooks';
import { useServices } from '../../store/useServices';
import { useShowOverlay } from '../../ui/OverlayProvider';
import { PasteNamesDialog } from './PasteNamesDialog';
import { PerformerField } from './PerformerField';
import { FormRecordActions, type RecordAction } from './RecordActions';
import type { RecordItem } from './setupItems';
import { StationFields } from './StationFields';
import { useMergeRecords } from './useMergeRecords';
import { useRemoveRecord } from './useRemoveRecord';
import { WalkDialog } from './WalkDialog';

export type SetupCommands = {
  addRecord: (type: RecordType) => void;
  pasteNames: (type: RecordType) => void;
  editRecord: (item: RecordItem) => void;
  removeRecord: (item: RecordItem) => Promise<void>;
  showChanges: (item: RecordItem) => void;
  toggleDresserOut: (dresser: Dresser) => void;
  mergePair: (first: NamedRecord, second: NamedRecord) => Promise<void>;
  editWalk: (pairIndex: number) => void;
  listActions: (production: Production, item: RecordItem) => RecordAction[];
};

function renderExtraFields(type: RecordType): ReactNode {
  if (type === 'look') return <PerformerField />;
  return type === 'station' && <StationFields />;
}

export function useSetupCommands(): SetupCommands {
  const store = useAppStore();
  const navigation = useRootNavigation();
  const showOverlay = useShowOverlay();
  const commitEdit = useCommitEdit();
  const removeRecord = useRemoveRecord();
  const { mergePair, mergeWithOther } = useMergeRecords();
  const { createId } = useServices();
  const getProduction = (): Production => selectProduction(store.getState());

  function getDefaultPerformerId(): string {
    const { performers } = getProduction();
    return performers.length === 1 ? performers[0].id : '';
  }

  /** A dresser with changes is marked out by the plan that covers them. */
  function toggleDresserOut(dresser: Dresser): void {
    if (listChangesUsing(getProduction(), 'dresser', dresser.id).length > 0) {
      navigation.navigate('DresserPlan', { absentId: dresser.id });
      return;
    }
    commitEdit(
      `Marked ${dresser.name} ${dresser.isOut ? 'back in' : 'out'}`,
      (production, context) =>
        saveRecord(production, 'dresser', { ...dresser, isOut: !dresser.isOut }, context),
      { hasToast: true },
    );
  }

  function listActions(production: Production, { recordType, record }: RecordItem): RecordAction[] {
    const actions: RecordAction[] = [];
    const candidates = listMergeCandidates(production, recordType, record);
    if ('isOut' in record) {
      actions.push({
        label: record.isOut ? 'Mark back in' : 'Mark out',
        icon: record.isOut ? 'person-add-outline' : 'person-remove-outline',
        run: () => toggleDresserOut(record),
      });
    }
    if (candidates.length > 0)
      actions.push({
        label: 'Merge with…',
        icon: 'git-merge-outline',
        run: () => mergeWithOther(record, candidates),
      });
    return actions;
  }

  function addRecord(type: RecordType): void {
    const record = createRecord(type, createId(), '', getDefaultPerformerId());
    void showOverlay<NamedRecord>((close) => (
      <RecordDialog type={type} record={record} canAddAnother onClose={close}>
        {renderExtraFields(type)}
      </RecordDialog>
    ));
  }

  function editRecord(item: RecordItem): void {
    const actions = listActions(getProduction(), item);
    void showOverlay<NamedRecord>((close) => (
      <RecordDialog
        type={item.recordType}
        record={item.record}
        footer={<FormRecordActions actions={actions} onBeforeRun={close} />}
        onClose={close}
      >
        {renderExtraFields(item.recordType)}
      </RecordDialog>
    ));
  }

  return {
    addRecord,
    editRecord,
    removeRecord,
    toggleDresserOut,
    mergePair,
    listActions,
    pasteNames: (type) =>
      showOverlay((close) => (
        <PasteNamesDialog type={type} performerId={getDefaultPerformerId()} onClose={close} />
      )),
    editWalk: (pairIndex) => showOverlay((close) => <WalkDialog initialIndex={pairIndex} onClose={close} />),
    showChanges: ({ recordType, record }) =>
      navigation.navigate('Home', {
        screen: 'Changes',
        params: { usedRecord: { type: recordType, id: record.id } },
      }),
  };
}
