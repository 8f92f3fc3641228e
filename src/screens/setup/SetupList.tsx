import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import type { IconName } from '../../ui/Icon';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { SectionHeading } from '../../ui/SectionHeading';
import { SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { RecordRow } from './RecordRow';
import type { ListedType, RecordItem, SetupItem } from './setupItems';
import type { SetupCommands } from './useSetupCommands';
import { WalkRow } from './WalkRow';

const EMPTY_STATES: Record<ListedType, { icon: IconName; message: string }> = {
  performer: { icon: 'person-outline', message: 'Add everyone who has a quick change.' },
  look: { icon: 'shirt-outline', message: 'A look is one costume of one performer.' },
  station: { icon: 'location-outline', message: 'Add each booth, wing or crossover where changes happen.' },
  dresser: { icon: 'people-outline', message: 'Add the crew who run the changes.' },
};

/** About one row. A swipeable row is costly to mount, so few are kept beyond the screen. */
const DRAW_DISTANCE = 60;

type Props = {
  type: ListedType;
  items: SetupItem[];
  commands: SetupCommands;
  selectedId: string | undefined;
  onPressRecord: (item: RecordItem) => void;
};

export function SetupList({ type, items, commands, selectedId, onPressRecord }: Props): ReactElement {
  function renderItem({ item }: { item: SetupItem }): ReactElement {
    switch (item.type) {
      case 'record':
        return (
          <RecordRow
            item={item}
            commands={commands}
            isSelected={item.key === selectedId}
            onPress={() => onPressRecord(item)}
          />
        );
      case 'heading':
        return <SectionHeading style={styles.heading}>{item.title}</SectionHeading>;
      case 'walk':
        return (
          <WalkRow title={item.title} pair={item.pair} onPress={() => commands.editWalk(item.pairIndex)} />
        );
      case 'addArea':
        return (
          <Button
            variant="plain"
            icon="add"
            label={item.label}
            onPress={() => commands.addRecord('area')}
            style={styles.addButton}
          />
        );
      case 'nearTwins': {
        const [first, second] = item.records;
        const text = `Are ${first.name} and ${second.name} the same? Tap to merge them.`;
        return (
          <Touchable label={text} onPress={() => commands.mergePair(first, second)} style={styles.notice}>
            <Notice tone="accent" text={text} />
          </Touchable>
        );
      }
    }
  }

  return (
    <List
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      scrollResetKey={type}
      renderItem={renderItem}
      drawDistance={DRAW_DISTANCE}
      ItemSeparatorComponent={null}
      contentContainerStyle={styles.content}
      ListEmptyComponent={<EmptyState title={`No ${type}s yet`} {...EMPTY_STATES[type]} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACE.lg },
  heading: { paddingTop: SPACE.md, paddingBottom: SPACE.xs, paddingHorizontal: SPACE.lg },
  addButton: { alignSelf: 'flex-start', paddingHorizontal: SPACE.md },
  notice: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
