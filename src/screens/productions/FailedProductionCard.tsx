import type { ReactElement } from 'react';
import { useShareFile } from '../../commands/useShareFile';
import type { LibraryEntry } from '../../store/librarySlice';
import { shareRawData } from '../../store/libraryThunks';
import type { LoadFailure } from '../../store/persistence/repository';
import { useAppDispatch } from '../../store/storeHooks';
import { Badge } from '../../ui/Badge';
import { Button, ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useEntryCommands } from './useEntryCommands';

const FAILURE_MESSAGES: Record<LoadFailure, string> = {
  unreadable: 'Its data is unreadable just now. It may open if you try again.',
  damaged: 'Its data is damaged. Share the raw data to keep a copy before deleting it.',
  newerVersion: 'It was made by a newer version of the app. Update the app to open it.',
};

export function FailedProductionCard({
  entry,
  failure,
}: {
  entry: LibraryEntry;
  failure: LoadFailure;
}): ReactElement {
  const dispatch = useAppDispatch();
  const shareFile = useShareFile();
  const { title, showProduction, confirmDeletion } = useEntryCommands(entry);
  return (
    <Card>
      <Row wraps spreads>
        <Text variant="title">{title}</Text>
        <Badge tone="danger" text="Could not open" />
      </Row>
      <Text color="muted">{FAILURE_MESSAGES[failure]}</Text>
      <ButtonRow>
        <Button grows label="Retry" onPress={showProduction} />
        <Button
          grows
          label="Share raw data"
          onPress={() => shareFile(() => dispatch(shareRawData(entry.id, title)))}
        />
        <Button grows variant="danger" label="Delete" onPress={confirmDeletion} />
      </ButtonRow>
    </Card>
  );
}
