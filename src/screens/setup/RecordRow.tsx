import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../format/text';
import { IconButton } from '../../ui/Button';
import { SwipeToDelete } from '../../ui/SwipeToDelete';
import { Text } from '../../ui/Text';
import { MAX_BAR_FONT_SCALE, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { RecordItem } from './setupItems';
import { SetupRow } from './SetupRow';
import type { SetupCommands } from './useSetupCommands';

type Props = { item: RecordItem; commands: SetupCommands; isSelected: boolean; onPress: () => void };

/** Leads to the changes that use the record. A dresser who is out has none, and is marked back in here. */
function UsageLink({
  item,
  commands,
  isDisabled,
}: Pick<Props, 'item' | 'commands'> & { isDisabled: boolean }): ReactElement {
  const { record, changeCount } = item;
  const isOut = 'isOut' in record && record.isOut;
  if (!isOut && changeCount === 0) {
    return (
      <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.usage}>
        {item.recordType === 'area' ? 'No exits' : 'No changes'}
      </Text>
    );
  }
  const text = isOut ? 'Mark back in' : formatCount(changeCount, 'change');
  const runCommand = (): void => (isOut ? commands.toggleDresserOut(record) : commands.showChanges(item));
  return (
    <Touchable
      label={`${text}: ${record.name}`}
      onPress={isDisabled ? undefined : runCommand}
      style={styles.usage}
    >
      <Text variant="label" color="accent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {isOut ? text : `${text} ›`}
      </Text>
    </Touchable>
  );
}

export function RecordRow({ item, commands, isSelected, onPress }: Props): ReactElement {
  const removeRecord = (): Promise<void> => commands.removeRecord(item);
  return (
    <SwipeToDelete
      onDelete={removeRecord}
      renderContent={(isSwiping) => (
        <SetupRow
          title={item.record.name}
          detail={item.detail}
          isSelected={isSelected}
          onPress={isSwiping ? undefined : onPress}
        >
          <UsageLink item={item} commands={commands} isDisabled={isSwiping} />
          <IconButton
            label={`Delete ${item.record.name}`}
            icon="trash-outline"
            color="muted"
            onPress={isSwiping ? undefined : removeRecord}
          />
        </SetupRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  usage: { justifyContent: 'center', maxWidth: '40%', paddingHorizontal: SPACE.sm },
});
