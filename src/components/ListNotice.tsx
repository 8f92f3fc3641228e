import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { SPACE, TONE_COLORS, type Tone } from '../ui/theme';
import { useDialogs } from '../ui/useDialogs';

const MAX_INLINE_ITEM_COUNT = 4;

/** `totalCount` exceeds the length of `items` when only the first of them are known. */
type Props<Item> = {
  title: string;
  tone: Tone;
  items: readonly Item[];
  describeItem: (item: Item) => string;
  totalCount?: number;
  /** Controls that act on the items. */
  children?: ReactNode;
};

/** A card with one line for each of `items`. A long list is abbreviated and opens in full on a tap. */
export function ListNotice<Item>({
  title,
  tone,
  items,
  describeItem,
  totalCount,
  children,
}: Props<Item>): ReactElement | null {
  const dialogs = useDialogs();
  if (items.length === 0) return null;

  function showAll(): void {
    const message = items.length < (totalCount ?? 0) ? `The first ${items.length} are listed.` : '';
    void dialogs.alert(
      title,
      message,
      items.map((item) => ({ heading: describeItem(item), listLines: () => [] })),
    );
  }

  return (
    <Card>
      <Text variant="strong" color={TONE_COLORS[tone].foreground}>
        {title}
      </Text>
      {items.slice(0, MAX_INLINE_ITEM_COUNT).map((item, index) => (
        <Text key={index} variant="caption" color="muted">
          {describeItem(item)}
        </Text>
      ))}
      {items.length > MAX_INLINE_ITEM_COUNT && (
        <Button
          variant="plain"
          label="Show all"
          aria-label={`Show all: ${title}`}
          onPress={showAll}
          style={styles.showAll}
        />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ showAll: { alignSelf: 'flex-start', margin: -SPACE.sm } });
