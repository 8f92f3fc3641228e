import { chunk } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectLibraryEntries } from '../../store/selectors';
import { useFocusedSelector } from '../../store/storeHooks';
import { Row, useGutter, useSafeWidth } from '../../ui/layout';
import { List } from '../../ui/List';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { FailedProductionCard } from './FailedProductionCard';
import { ProductionCard } from './ProductionCard';

const MIN_CARD_WIDTH = 340;

/** The production cards, in as many columns as fit. */
export function ProductionGrid(): ReactElement {
  const entries = useFocusedSelector(selectLibraryEntries);
  const safeWidth = useSafeWidth();
  const gutter = useGutter();
  const contentWidth = safeWidth - 2 * gutter;
  const columnCount = Math.max(1, Math.floor(contentWidth / MIN_CARD_WIDTH));
  const cardWidth = (contentWidth - SPACE.sm * (columnCount - 1)) / columnCount;
  return (
    <List
      data={chunk(entries, columnCount)}
      keyExtractor={(row) => row[0].id}
      renderItem={({ item: row }) => (
        <Row style={styles.row}>
          {row.map((entry) => (
            <View key={entry.id} style={{ width: cardWidth }}>
              {entry.failure ? (
                <FailedProductionCard entry={entry} failure={entry.failure} />
              ) : (
                <ProductionCard entry={entry} />
              )}
            </View>
          ))}
        </Row>
      )}
      ListHeaderComponent={
        <Text variant="caption" color="muted">
          Kept only on this device, with no automatic backup.
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'stretch' } });
