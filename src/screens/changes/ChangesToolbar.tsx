import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../commands/routes';
import { formatCount } from '../../format/text';
import type { Production } from '../../production/schema';
import { isNarrowed, type ChangeCriteria } from '../../schedule/changeFilters';
import { prepareSearch } from '../../schedule/changeSearch';
import { Button, IconButton } from '../../ui/Button';
import { Row, useSafeWidth } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SearchField } from '../../ui/TextField';
import { SPACE } from '../../ui/theme';
import { waitForPaint } from '../../ui/waitForPaint';
import { FilterChips } from './FilterChips';

/** From this width the filters and the tools share a line. */
const MIN_SINGLE_LINE_WIDTH = 560;
/** On a shared line that is narrower than this, the count in the chosen filter stands alone. */
const MIN_COUNTED_LINE_WIDTH = 800;

type Props = {
  production: Production;
  criteria: ChangeCriteria;
  changeCount: number;
  isSelecting: boolean;
  onCriteriaChange: (criteria: ChangeCriteria) => void;
  onToggleSelecting: () => void;
};

export function ChangesToolbar({
  production,
  criteria,
  changeCount,
  isSelecting,
  onCriteriaChange,
  onToggleSelecting,
}: Props): ReactElement {
  const navigation = useRootNavigation();
  const width = useSafeWidth();
  const [isSearching, setIsSearching] = useState(criteria.query !== '');
  const isSingleLine = width >= MIN_SINGLE_LINE_WIDTH;

  function toggleSearch(): void {
    setIsSearching(!isSearching);
    if (isSearching) onCriteriaChange({ ...criteria, query: '' });
    else void waitForPaint().then(() => prepareSearch(production));
  }

  return (
    <>
      <View style={isSingleLine && styles.singleLine}>
        <View style={isSingleLine && styles.filters}>
          <FilterChips production={production} criteria={criteria} onChange={onCriteriaChange} />
        </View>
        <Row wraps gap="none" style={styles.tools}>
          {(!isSingleLine || width >= MIN_COUNTED_LINE_WIDTH) && (
            <Text variant="label" color="muted" style={styles.count}>
              {formatCount(changeCount, 'change')}
            </Text>
          )}
          <Button
            variant="plain"
            label="Shift"
            aria-label="Shift times"
            disabled={isSelecting}
            onPress={() => navigation.navigate('Shift', {})}
          />
          <Button
            variant="plain"
            label="Reorder"
            disabled={isNarrowed(criteria) || isSelecting}
            onPress={() => navigation.navigate('Reorder')}
          />
          <Button variant="plain" label={isSelecting ? 'Done' : 'Select'} onPress={onToggleSelecting} />
          <IconButton
            label={isSearching ? 'Close search' : 'Search'}
            icon={isSearching ? 'close' : 'search'}
            onPress={toggleSearch}
          />
        </Row>
      </View>
      {isSearching && (
        <View style={styles.search}>
          <SearchField
            label="Search changes"
            placeholder="Cue, time, name, role, look or step"
            autoFocus
            value={criteria.query}
            onChangeText={(query) => onCriteriaChange({ ...criteria, query })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  singleLine: { flexDirection: 'row', alignItems: 'center' },
  filters: { flex: 1 },
  tools: { paddingLeft: SPACE.sm, paddingRight: SPACE.xs },
  count: { flexGrow: 1, paddingHorizontal: SPACE.sm },
  search: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
