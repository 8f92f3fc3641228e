import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCommitEdit } from '../../commands/useCommitEdit';
import { Screen } from '../../components/Screen';
import { moveChange } from '../../edits/cueOrder';
import { formatOptionalClock } from '../../format/showClock';
import { joinParts } from '../../format/text';
import { getChangeName } from '../../production/changeNames';
import { useProduction } from '../../store/storeHooks';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DragHandle } from '../../ui/DragHandle';
import { Footer } from '../../ui/Footer';
import { Column } from '../../ui/layout';
import { ReorderList } from '../../ui/ReorderList';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';

type RowProps = {
  cueOrder: number;
  name: string;
  detail: string;
  index: number;
  isLast: boolean;
  onMove: (fromIndex: number, toIndex: number) => void;
};

function CueRow({ cueOrder, name, detail, index, isLast, onMove }: RowProps): ReactElement {
  return (
    <Card style={styles.row}>
      <DragHandle label={`Drag ${name}`} />
      <Column grows gap="none">
        <Text variant="strong">{`${cueOrder}. ${name}`}</Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </Column>
      <IconButton
        isRepeatable
        label={`Move ${name} up`}
        icon="arrow-up"
        disabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <IconButton
        isRepeatable
        label={`Move ${name} down`}
        icon="arrow-down"
        disabled={isLast}
        onPress={() => onMove(index, index + 1)}
      />
    </Card>
  );
}

export function ReorderScreen(): ReactElement {
  const production = useProduction();
  const commitEdit = useCommitEdit();
  const { changes } = production;

  function moveCue(fromIndex: number, toIndex: number): void {
    commitEdit(
      `Moved ${getChangeName(production, changes[fromIndex])}`,
      (current) => moveChange(current, fromIndex, toIndex),
      { isDebounced: true, hasToast: true },
    );
  }

  return (
    <Screen title="Reorder cues" subtitle="Times stay as they are">
      <ReorderList
        data={changes}
        keyExtractor={(change) => change.id}
        initialNumToRender={14}
        windowSize={5}
        onReorder={({ from, to }) => moveCue(from, to)}
        renderItem={({ item, index }) => (
          <CueRow
            cueOrder={item.cueOrder}
            name={getChangeName(production, item)}
            detail={joinParts([formatOptionalClock(item.windowStartSec), item.section])}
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
