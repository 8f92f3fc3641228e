import type { ReactElement } from 'react';
import { useRootNavigation } from '../../commands/routes';
import { useApproveChanges } from '../../commands/useApproveChanges';
import { useCommitEdit } from '../../commands/useCommitEdit';
import { deleteChanges } from '../../edits/changes';
import { formatCount, formatList } from '../../format/text';
import type { Production, QuickChange } from '../../production/schema';
import { Button, ButtonRow } from '../../ui/Button';
import { ActionBar } from '../../ui/Footer';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useDialogs } from '../../ui/useDialogs';

/** Passing null to `onChange` ends selection mode. */
type Props = {
  production: Production;
  visibleChanges: QuickChange[];
  selectedIds: string[];
  onChange: (ids: string[] | null) => void;
};

export function SelectionBar({ production, visibleChanges, selectedIds, onChange }: Props): ReactElement {
  const dialogs = useDialogs();
  const navigation = useRootNavigation();
  const commitEdit = useCommitEdit();
  const approveChanges = useApproveChanges(production);
  const selectedIdSet = new Set(selectedIds);
  // A selected change that the filter hides is left alone.
  const changes = visibleChanges.filter((change) => selectedIdSet.has(change.id));
  const changeIds = changes.map((change) => change.id);
  const isEmpty = changes.length === 0;
  const isAllSelected = !isEmpty && changes.length === visibleChanges.length;

  async function approveSelection(): Promise<void> {
    if (await approveChanges(changes)) onChange(null);
  }

  function shiftSelection(): void {
    navigation.navigate('Shift', { changeIds });
    onChange(null);
  }

  async function deleteSelection(): Promise<void> {
    const countText = formatCount(changes.length, 'change');
    const message = formatList(changes, (change) => change.cueLabel);
    if (
      !(await dialogs.confirm({
        title: `Delete ${countText}?`,
        message,
        confirmLabel: 'Delete',
        variant: 'danger',
      }))
    )
      return;
    commitEdit(`Deleted ${countText}`, (current) => deleteChanges(current, changeIds), { hasToast: true });
    onChange(null);
  }

  return (
    <ActionBar>
      <Row wraps spreads>
        <Text variant="strong">{changes.length} selected</Text>
        <Button
          variant="plain"
          label={isAllSelected ? 'Select none' : 'Select all'}
          onPress={() => onChange(isAllSelected ? [] : visibleChanges.map((change) => change.id))}
        />
      </Row>
      <ButtonRow>
        <Button grows label="Delete" disabled={isEmpty} onPress={deleteSelection} />
        <Button grows label="Shift" disabled={isEmpty} onPress={shiftSelection} />
        <Button grows variant="primary" label="Approve" disabled={isEmpty} onPress={approveSelection} />
      </ButtonRow>
    </ActionBar>
  );
}
