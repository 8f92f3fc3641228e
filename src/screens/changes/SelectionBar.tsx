import { difference, union } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useRootNavigation } from '../../commands/routes';
import { useApproveChanges } from '../../commands/useApproveChanges';
import { useCommitEdit } from '../../commands/useCommitEdit';
import { deleteChanges } from '../../edits/changes';
import { formatCount, joinParts } from '../../format/text';
import { formatChangeNames } from '../../production/changeNames';
import type { Production, QuickChange } from '../../production/schema';
import { Button, ButtonRow } from '../../ui/Button';
import { ActionBar } from '../../ui/Footer';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useDialogs } from '../../ui/useDialogs';
import { useBulkEditMenu } from './useBulkEditMenu';

/** Passing null to `onChange` ends selection mode. */
type Props = {
  production: Production;
  visibleChanges: QuickChange[];
  selectedIds: string[];
  onChange: (ids: string[] | null) => void;
};

/** A selection outlives a filter or search, so its actions include the selected changes that are not shown. */
export function SelectionBar({ production, visibleChanges, selectedIds, onChange }: Props): ReactElement {
  const dialogs = useDialogs();
  const navigation = useRootNavigation();
  const commitEdit = useCommitEdit();
  const approveChanges = useApproveChanges(production);
  const selectedIdSet = new Set(selectedIds);
  const changes = production.changes.filter((change) => selectedIdSet.has(change.id));
  const showBulkMenu = useBulkEditMenu(production, changes);
  const changeIds = changes.map((change) => change.id);
  const visibleIds = visibleChanges.map((change) => change.id);
  const hiddenIds = difference(changeIds, visibleIds);
  const isEmpty = changes.length === 0;
  const isAllSelected = visibleIds.length > 0 && visibleIds.every((id) => selectedIdSet.has(id));

  async function approveSelection(): Promise<void> {
    if (await approveChanges(changes)) onChange(null);
  }

  function shiftSelection(): void {
    navigation.navigate('Shift', { changeIds });
    onChange(null);
  }

  async function deleteSelection(): Promise<void> {
    const countText = formatCount(changes.length, 'change');
    const isConfirmed = await dialogs.confirm({
      title: `Delete ${countText}?`,
      message: formatChangeNames(production, changes),
      confirmLabel: 'Delete',
      variant: 'danger',
    });
    if (!isConfirmed) return;
    commitEdit(`Deleted ${countText}`, (current) => deleteChanges(current, changeIds), { hasToast: true });
    onChange(null);
  }

  return (
    <ActionBar>
      <Row wraps spreads gap="none">
        <Text variant="strong">
          {joinParts(
            [`${changes.length} selected`, hiddenIds.length > 0 && `${hiddenIds.length} not shown`],
            ', ',
          )}
        </Text>
        {isAllSelected ? (
          <Button
            variant="plain"
            label={hiddenIds.length > 0 ? 'Deselect these' : 'Select none'}
            onPress={() => onChange(hiddenIds)}
          />
        ) : (
          <Button variant="plain" label="Select all" onPress={() => onChange(union(changeIds, visibleIds))} />
        )}
      </Row>
      <ButtonRow>
        <Button grows label="Delete" disabled={isEmpty} onPress={deleteSelection} />
        <Button grows label="Shift" disabled={isEmpty} onPress={shiftSelection} />
        <Button grows label="Set…" disabled={isEmpty} onPress={showBulkMenu} />
        <Button grows variant="primary" label="Approve" disabled={isEmpty} onPress={approveSelection} />
      </ButtonRow>
    </ActionBar>
  );
}
