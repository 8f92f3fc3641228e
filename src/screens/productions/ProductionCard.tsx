import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAddProduction } from '../../commands/useAddProduction';
import { createDistinctTitle, duplicateProduction } from '../../edits/productions';
import { describeLastBackup, formatDateTime } from '../../format/dateText';
import { formatCount, joinParts } from '../../format/text';
import type { Production } from '../../production/schema';
import type { LibraryEntry } from '../../store/librarySlice';
import { selectTitles } from '../../store/selectors';
import { useAppSelector } from '../../store/storeHooks';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Spinner } from '../../ui/Spinner';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useDialogs } from '../../ui/useDialogs';
import { useEntryCommands } from './useEntryCommands';
import { useProductionCommands } from './useProductionCommands';

export const ProductionCard = memo(function ProductionCard({ entry }: { entry: LibraryEntry }): ReactElement {
  const dialogs = useDialogs();
  const titles = useAppSelector(selectTitles);
  const addProduction = useAddProduction();
  const { editDetails, shareBackupFile } = useProductionCommands();
  const { title, runWhenOpen, showProduction, confirmDeletion } = useEntryCommands(entry);
  const { summary } = entry;
  if (!summary)
    return (
      <Card>
        <Spinner label="Loading production" />
      </Card>
    );

  function addDuplicate(production: Production): Promise<unknown> {
    return dialogs.runWithProgress('Duplicating…', () =>
      addProduction((context) =>
        duplicateProduction(production, createDistinctTitle(production.title, 'copy', titles), context),
      ),
    );
  }

  function showMenu(): void {
    void dialogs.showMenu(title, [
      { label: 'Rename', icon: 'pencil-outline', onSelect: () => runWhenOpen(editDetails) },
      { label: 'Duplicate', icon: 'copy-outline', onSelect: () => runWhenOpen(addDuplicate) },
      { label: 'Share a backup file', icon: 'share-outline', onSelect: () => runWhenOpen(shareBackupFile) },
      { label: 'Delete', icon: 'trash-outline', isDestructive: true, onSelect: confirmDeletion },
    ]);
  }

  const contentText = joinParts([summary.venue, formatCount(summary.changeCount, 'change')]);
  const datesText = `Edited ${formatDateTime(summary.updatedAt)}\n${describeLastBackup(summary.lastBackupAt)}`;
  return (
    <Card style={styles.card}>
      <Touchable
        label={`${title}, ${contentText}, ${datesText}`}
        onPress={showProduction}
        style={styles.content}
      >
        <Text variant="title">{title}</Text>
        <Text>{contentText}</Text>
        <Text variant="caption" color="muted">
          {datesText}
        </Text>
      </Touchable>
      <IconButton
        label={`More for ${title}`}
        icon="ellipsis-horizontal"
        onPress={showMenu}
        style={styles.menuButton}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 0, padding: 0 },
  content: { flex: 1, gap: SPACE.xs, padding: SPACE.lg, paddingRight: 0 },
  menuButton: { margin: 6 },
});
