import { Fragment, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useIsNarrow } from '../../components/ChangeLines';
import type { Production, QuickChange } from '../../production/schema';
import { useIsAfterFirstPaint } from '../../ui/AfterFirstPaint';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from '../../ui/FloatingButton';
import { Column, useSafeWidth } from '../../ui/layout';
import { List } from '../../ui/List';
import { SectionHeading } from '../../ui/SectionHeading';
import { useIsWide } from '../../ui/SplitView';
import { SPACE } from '../../ui/theme';
import { ChangeRow } from './ChangeRow';
import { TableHeading } from './ChangeTable';
import { buildListItems, type ChangeListItem } from './listItems';
import { selectColumns } from './tableColumns';
import { useRevealChange } from './useRevealChange';

/** The screen starts to slide in with these, and the other rows mount while it does. */
const FIRST_PAINT_ITEM_COUNT = 3;

type Props = {
  production: Production;
  changes: QuickChange[];
  scrollResetKey: string;
  /** Null outside selection mode. */
  selectedIds: string[] | null;
  openChangeId: string | undefined;
  onPress: (changeId: string) => void;
  onShowAll: () => void;
};

/** Changes under their section headings: a table where there is room, and otherwise rows of three lines. */
export function ChangeList({
  production,
  changes,
  scrollResetKey,
  selectedIds,
  openChangeId,
  onPress,
  onShowAll,
}: Props): ReactElement {
  const isAfterFirstPaint = useIsAfterFirstPaint();
  const isWide = useIsWide();
  const isNarrow = useIsNarrow();
  const width = useSafeWidth();
  const { fontScale } = useWindowDimensions();
  const columns = isWide ? selectColumns(width / fontScale) : undefined;
  const items = buildListItems(changes, columns !== undefined);
  const listRef = useRevealChange(production, items, openChangeId, onShowAll);

  function renderItem({ item }: { item: ChangeListItem }): ReactElement {
    if (item.type === 'change') {
      return (
        <ChangeRow
          changeId={item.key}
          columns={columns}
          isNarrow={isNarrow}
          isOpen={item.key === openChangeId}
          isSelected={selectedIds?.includes(item.key)}
          onPress={onPress}
        />
      );
    }
    if (columns)
      return <TableHeading section={item.section} columns={columns} isIndented={selectedIds !== null} />;
    return <SectionHeading style={styles.heading}>{item.section}</SectionHeading>;
  }

  // The list measures itself in several passes before it shows a row, so the first frame does without it.
  if (!isAfterFirstPaint) {
    return (
      <Column grows gap="none">
        {items.slice(0, FIRST_PAINT_ITEM_COUNT).map((item) => (
          <Fragment key={item.key}>{renderItem({ item })}</Fragment>
        ))}
      </Column>
    );
  }
  return (
    <List
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      scrollResetKey={scrollResetKey}
      ItemSeparatorComponent={null}
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <EmptyState icon="search-outline" title="No changes match">
          <Button label="Show all changes" onPress={onShowAll} style={styles.showAll} />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  heading: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.xs },
  showAll: { alignSelf: 'center' },
});
