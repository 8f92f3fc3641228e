import { useEffect, type ReactElement } from 'react';
import type { ScreenProps } from '../../commands/routes';
import { Screen } from '../../components/Screen';
import { loadLibrary, verifyLibrary } from '../../store/libraryThunks';
import { selectLibraryEntries } from '../../store/selectors';
import { useAppDispatch, useAppSelector } from '../../store/storeHooks';
import { Button, ButtonRow, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Footer } from '../../ui/Footer';
import { List } from '../../ui/List';
import { ScrollArea } from '../../ui/ScrollArea';
import { Spinner } from '../../ui/Spinner';
import { Text } from '../../ui/Text';
import { useDialogs } from '../../ui/useDialogs';
import { waitForPaint } from '../../ui/waitForPaint';
import { FailedProductionCard } from './FailedProductionCard';
import { ProductionCard } from './ProductionCard';
import { useNewProductionCommands } from './useNewProductionCommands';

export function ProductionsScreen({ navigation }: ScreenProps<'Productions'>): ReactElement {
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const status = useAppSelector((state) => state.library.status);
  const entries = useAppSelector(selectLibraryEntries);
  const commands = useNewProductionCommands();

  useEffect(() => {
    if (status === 'ready') void waitForPaint().then(() => dispatch(verifyLibrary()));
  }, [dispatch, status]);

  function showImportMenu(): void {
    void dialogs.showMenu('Bring in a show', [
      { label: 'Import a spreadsheet', icon: 'grid-outline', onSelect: commands.importSpreadsheet },
      { label: 'Open a backup file', icon: 'folder-open-outline', onSelect: commands.restoreBackup },
      { label: 'Try a sample show', icon: 'sparkles-outline', onSelect: commands.addSample },
    ]);
  }

  if (entries.length === 0) {
    return (
      <Screen isRoot title="Productions">
        <ScrollArea>
          {status === 'loading' && <Spinner label="Loading productions" />}
          {status === 'failed' && (
            <EmptyState
              icon="alert-circle-outline"
              title="Could not read your productions"
              message="Nothing has been changed or deleted."
            >
              <Button variant="primary" label="Retry" onPress={() => dispatch(loadLibrary())} />
            </EmptyState>
          )}
          {status === 'ready' && (
            <EmptyState
              icon="shirt-outline"
              title="No productions yet"
              message="Plan every quick change, catch overruns and clashes, and print the run sheet. Everything stays on this device."
            >
              <Button variant="primary" icon="add" label="Create" onPress={commands.createBlank} />
              <Button icon="sparkles-outline" label="Try a sample show" onPress={commands.addSample} />
              <Button icon="grid-outline" label="Import a spreadsheet" onPress={commands.importSpreadsheet} />
              <Button variant="plain" label="Open a backup file" onPress={commands.restoreBackup} />
            </EmptyState>
          )}
        </ScrollArea>
        <Footer />
      </Screen>
    );
  }

  return (
    <Screen
      isRoot
      title="Productions"
      actions={
        <IconButton
          label="About"
          icon="information-circle-outline"
          onPress={() => navigation.navigate('About')}
        />
      }
    >
      <List
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) =>
          item.failure ? (
            <FailedProductionCard entry={item} failure={item.failure} />
          ) : (
            <ProductionCard entry={item} />
          )
        }
        ListHeaderComponent={
          <Text variant="caption" color="muted">
            Kept only on this device, with no automatic backup.
          </Text>
        }
      />
      <Footer>
        <ButtonRow>
          <Button grows icon="download-outline" label="Import" onPress={showImportMenu} />
          <Button grows variant="primary" icon="add" label="Create" onPress={commands.createBlank} />
        </ButtonRow>
      </Footer>
    </Screen>
  );
}
