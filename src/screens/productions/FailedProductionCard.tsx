import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useShareFile } from '../../commands/useShareFile';
import type { LibraryEntry } from '../../store/librarySlice';
import { shareRawData } from '../../store/libraryThunks';
import type { LoadFailure } from '../../store/persistence/replicatedStorage';
import { useAppStore } from '../../store/storeHooks';
import { Badge } from '../../ui/Badge';
import { Button, ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useDialogs } from '../../ui/useDialogs';
import { useEntryCommands } from './useEntryCommands';

const FAILURE_MESSAGES: Record<LoadFailure, string> = {
  unreadable: 'Its data is unreadable just now. It may open if you try again.',
  damaged:
    'Its data is damaged. Open a backup file if you have one. Share the raw data to keep a copy before deleting it.',
  newerVersion: 'It was made by a newer version of the app. Update the app to open it.',
};

export function FailedProductionCard({
  entry,
  failure,
}: {
  entry: LibraryEntry;
  failure: LoadFailure;
}): ReactElement {
  const store = useAppStore();
  const dialogs = useDialogs();
  const shareFile = useShareFile();
  const { title, showProduction, confirmDeletion } = useEntryCommands(entry);

  async function retryOpening(): Promise<void> {
    await showProduction();
    const nextFailure = store.getState().library.entries[entry.id]?.failure;
    if (nextFailure) await dialogs.alert('Still could not open it', FAILURE_MESSAGES[nextFailure]);
  }

  return (
    <Card style={styles.card}>
      <Row wraps spreads>
        <Text variant="title">{title}</Text>
        <Badge tone="danger" text="Could not open" />
      </Row>
      <Text color="muted">{FAILURE_MESSAGES[failure]}</Text>
      <ButtonRow>
        <Button grows label="Retry" onPress={retryOpening} />
        <Button
          grows
          label="Share raw data"
          onPress={() => shareFile(() => store.dispatch(shareRawData(entry.id)))}
        />
        <Button grows variant="danger" label="Delete" onPress={confirmDeletion} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, padding: SPACE.lg } });
