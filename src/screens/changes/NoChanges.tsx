import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRootNavigation } from '../../commands/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from '../../ui/FloatingButton';
import { ScrollArea } from '../../ui/ScrollArea';

export function NoChanges(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <ScrollArea>
      <EmptyState
        icon="shirt-outline"
        title="Add your first quick change"
        message="Tap + to enter one. You can add performers, looks, stations and dressers as you go."
      >
        <Button
          icon="grid-outline"
          label="Import a spreadsheet"
          onPress={() => navigation.navigate('Import', { target: 'open' })}
          style={styles.button}
        />
      </EmptyState>
    </ScrollArea>
  );
}

const styles = StyleSheet.create({ button: { marginBottom: FLOATING_BUTTON_CLEARANCE } });
