import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Difference } from '../../edits/productionDiff';
import { formatDateTime } from '../../format/dateText';
import { formatCount } from '../../format/text';
import type { Production } from '../../production/schema';
import type { Replacement } from '../../store/replacement';
import type { Workspace } from '../../store/workspace';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { DialogList } from '../../ui/DialogList';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { CheckboxRow } from '../../ui/OptionRow';
import { Divider } from '../../ui/RowGroup';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';

const DIFFERENCE_LABELS = { added: 'New', changed: 'Changed', removed: 'Removed' };
const LOCAL_EDIT_WARNINGS = {
  newer: 'The copy on this device is newer than the backup. Replacing it drops your later edits.',
  unshared: 'This copy was edited after its last backup. Replacing it drops any edit made only here.',
};

export type ReplaceAnswer = { type: 'keepBoth' } | { type: 'replace'; workspace: Workspace };
type Props = { local: Production; replacement: Replacement; onClose: (answer?: ReplaceAnswer) => void };

function DifferenceRow({ difference: { type, name, lines } }: { difference: Difference }): ReactElement {
  return (
    <Column gap="xs" style={styles.difference}>
      <Row spreads wraps>
        <Text variant="strong">{name}</Text>
        <Badge text={DIFFERENCE_LABELS[type]} tone={type === 'changed' ? 'neutral' : 'accent'} />
      </Row>
      {lines.map((line) => (
        <Text key={line} color="muted">
          {line}
        </Text>
      ))}
    </Column>
  );
}

export function ReplaceDialog({ local, replacement, onClose }: Props): ReactElement {
  const { production, workspace, differences, localEdits, localRun } = replacement;
  const [keepsLocalRun, setKeepsLocalRun] = useState(localRun?.isNewer ?? false);
  const { runThrough } = localRun && keepsLocalRun ? localRun : workspace;
  const header = (
    <Column>
      <Text>“{local.title}” is already on this device.</Text>
      {localEdits && <Notice tone="warning" text={LOCAL_EDIT_WARNINGS[localEdits]} />}
      <Text variant="caption" color="muted">
        This copy: edited {formatDateTime(local.updatedAt)}
        {'\n'}The backup: edited {formatDateTime(production.updatedAt)}
        {'\n'}Replacing keeps your filter and your place in the Wings view.
      </Text>
      {localRun && (
        <CheckboxRow
          label="Keep this device’s run-through"
          detail="Otherwise the backup’s replaces it for good"
          isChecked={keepsLocalRun}
          onPress={() => setKeepsLocalRun(!keepsLocalRun)}
        />
      )}
      <Text role="heading" variant="heading" style={styles.heading}>
        {formatCount(differences.length, 'difference')} in the backup
      </Text>
    </Column>
  );
  return (
    <Dialog
      title="Replace with this backup?"
      onDismiss={onClose}
      buttons={
        <>
          <Button grows label="Cancel" onPress={() => onClose()} />
          <Button grows label="Keep both" onPress={() => onClose({ type: 'keepBoth' })} />
          <Button
            grows
            variant={localEdits === 'newer' ? 'danger' : 'primary'}
            label="Replace"
            onPress={() => onClose({ type: 'replace', workspace: { ...workspace, runThrough } })}
          />
        </>
      }
    >
      <DialogList
        data={differences}
        ListHeaderComponent={header}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => <DifferenceRow difference={item} />}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACE.sm },
  difference: { paddingVertical: SPACE.sm },
});
