import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useShareBackup } from '../commands/useShareBackup';
import { NotSavedBanner } from './NotSavedBanner';
import { openProduction } from '../store/libraryThunks';
import { selectTitle } from '../store/selectors';
import { useAppSelector, useAppStore } from '../store/storeHooks';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Column, useGutter } from '../ui/layout';
import { ScrollArea } from '../ui/ScrollArea';
import { Text } from '../ui/Text';
import { createStyleHook, SPACE } from '../ui/theme';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useDialogs } from '../ui/useDialogs';

const TITLE = 'Something went wrong';

type Props = { error: unknown; leaveLabel?: string; onLeave: () => void };

/** Replaces a screen or dialog that failed to render. It uses no navigation, which may be what failed. */
export function ErrorScreen({ error, leaveLabel = 'Go back', onLeave }: Props): ReactElement {
  const styles = useStyles();
  const gutter = useGutter();
  const store = useAppStore();
  const dialogs = useDialogs();
  const shareBackup = useShareBackup();
  const productionIds = Object.keys(useAppSelector((state) => state.library.entries));
  useAnnouncement(TITLE);

  function chooseBackup(): Promise<void> {
    if (store.getState().openProduction.present) return shareBackup();
    return dialogs.showMenu(
      'Back up which production?',
      productionIds.map((id) => ({
        label: selectTitle(store.getState(), id),
        icon: 'share-outline',
        onSelect: async () => (await store.dispatch(openProduction(id))) && shareBackup(),
      })),
    );
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollArea>
        <EmptyState
          icon="alert-circle-outline"
          title={TITLE}
          message="This screen could not be shown. Everything that you saved is still on this device."
        />
        <Card>
          <Text selectable variant="caption" color="muted">
            {String(error)}
          </Text>
        </Card>
      </ScrollArea>
      <NotSavedBanner />
      <Column style={[styles.actions, { paddingHorizontal: gutter }]}>
        {productionIds.length > 0 && (
          <Button icon="share-outline" label="Share a backup file" onPress={chooseBackup} />
        )}
        <Button variant="primary" label={leaveLabel} onPress={() => onLeave()} />
      </Column>
    </SafeAreaView>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  actions: { paddingVertical: SPACE.md },
}));
