import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { useCommitEdit } from '../../commands/useCommitEdit';
import { Screen } from '../../components/Screen';
import { moveChange } from '../../edits/cueOrder';
import { formatOptionalClock } from '../../format/showClock';
import { joinParts } from '../../format/text';
import { getRecordName } from '../../production/records';
import type { QuickChange } from '../../production/schema';
import { useProduction } from '../../store/storeHooks';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DragHandle, useReorderGesture } from '../../ui/DragHandle';
import { Footer } from '../../ui/Footer';
import { Column, useGutter } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';

type MoveCue = (change: QuickChange, fromIndex: number, toIndex: number) => void;
type RowProps = { change: QuickChange; performer: string; index: number; isLast: boolean; onMove: MoveCue };

const CueRow = memo(function CueRow({ change, performer, index, isLast, onMove }: RowProps): ReactElement {
  return (
    <Card style={styles.row}>
      <DragHandle label={`Drag ${change.cueLabel}`} />
      <Column grows gap="none">
        <Text variant="strong">
          {change.cueOrder}. {change.cueLabel}
        </Text>
        <Text variant="caption" color="muted">
          {joinParts([formatOptionalClock(change.windowStartSec), performer])}
        </Text>
      </Column>
      <IconButton
        label={`Move ${change.cueLabel} up`}
        icon="arrow-up"
        disabled={index === 0}
        onPress={() => onMove(change, index, index - 1)}
      />
      <IconButton
        label={`Move ${change.cueLabel} down`}
        icon="arrow-down"
        disabled={isLast}
        onPress={() => onMove(change, index, index + 1)}
      />
    </Card>
  );
});

export function ReorderScreen(): ReactElement {
  const production = useProduction();
  const commitEdit = useCommitEdit();
  const { changes } = production;
  const moveCue = useCallback<MoveCue>(
    (change, fromIndex, toIndex) =>
      commitEdit(`Moved ${change.cueLabel}`, (current) => moveChange(current, fromIndex, toIndex), {
        isDebounced: true,
        hasToast: true,
      }),
    [commitEdit],
  );
  return (
    <Screen title="Reorder cues" subtitle="Times stay as they are">
      <ReorderableList
        data={changes}
        keyExtractor={(change) => change.id}
        panGesture={useReorderGesture()}
        initialNumToRender={14}
        windowSize={5}
        contentContainerStyle={{ paddingHorizontal: useGutter() }}
        onReorder={({ from, to }) => moveCue(changes[from], from, to)}
        renderItem={({ item, index }) => (
          <CueRow
            change={item}
            performer={getRecordName(production, 'performer', item.performerId)}
            index={index}
            isLast={index === changes.length - 1}
            onMove={moveCue}
          />
        )}
      />
      <Footer />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: SPACE.xs, marginVertical: 3 },
});
