import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../ui/Chip';

type Props<Item> = {
  verb: 'Add' | 'Use';
  items: readonly Item[];
  formatItem: (item: Item) => string;
  onSelect: (item: Item) => void;
};

/** Values that the production already uses, on one line that scrolls. */
export function SuggestionChips<Item>({
  verb,
  items,
  formatItem,
  onSelect,
}: Props<Item>): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {items.map((item) => {
        const label = formatItem(item);
        return (
          <Chip
            key={label}
            icon={verb === 'Add' ? 'add' : 'arrow-up'}
            label={label}
            aria-label={`${verb} ${label}`}
            onPress={() => onSelect(item)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ chips: { gap: 6 } });
