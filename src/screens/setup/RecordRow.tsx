import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCommitEdit } from '../../commands/useCommitEdit';
import { deleteRecord, describeUsage } from '../../edits/recordEdits';
import { formatCount, joinParts } from '../../format/text';
import { listPerformerLooks } from '../../production/looks';
import { describeRecord, listChangesUsing } from '../../production/records';
import type { NamedRecord, Production, RecordType } from '../../production/schema';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { OptionRow } from '../../ui/OptionRow';
import { SwipeToDelete } from '../../ui/SwipeToDelete';
import { SPACE } from '../../ui/theme';
import { useDialogs } from '../../ui/useDialogs';

type Props = { production: Production; type: RecordType; record: NamedRecord; onEdit: () => void };

export function RecordRow({ production, type, record, onEdit }: Props): ReactElement {
  const dialogs = useDialogs();
  const commitEdit = useCommitEdit();

  async function removeRecord(): Promise<void> {
    const changeCount = listChangesUsing(production, type, record.id).length;
    const lookCount = listPerformerLooks(production, record.id).length;
    const message = joinParts(
      [
        changeCount > 0 &&
          `${record.name} will be removed from ${changeCount === 1 ? 'that change, and it returns' : 'those changes, and they return'} to draft.`,
        lookCount > 0 && `Their ${formatCount(lookCount, 'look')} will be deleted too.`,
      ],
      ' ',
    );
    const title = changeCount > 0 ? describeUsage(changeCount) : `Remove ${record.name}?`;
    if (
      message !== '' &&
      !(await dialogs.confirm({ title, message, confirmLabel: 'Remove', variant: 'danger' }))
    )
      return;
    commitEdit(
      `Removed ${record.name}`,
      (current, context) => deleteRecord(current, type, record.id, context),
      { hasToast: true },
    );
  }

  return (
    <SwipeToDelete
      onDelete={removeRecord}
      renderContent={(isSwiping) => (
        <Card style={styles.row}>
          <OptionRow
            label={record.name}
            detail={describeRecord(production, record)}
            onPress={isSwiping ? undefined : onEdit}
            style={styles.content}
          />
          <IconButton
            label={`Delete ${record.name}`}
            icon="trash-outline"
            color="muted"
            onPress={isSwiping ? undefined : removeRecord}
          />
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: SPACE.xs },
  content: { flex: 1, paddingLeft: SPACE.md },
});
