import { useState, type ReactElement } from 'react';
import { useRootNavigation } from '../../commands/routes';
import { formatCount } from '../../format/text';
import { Button, IconButton } from '../../ui/Button';
import { Column, Row, useGutter } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SearchField } from '../../ui/TextField';

type Props = {
  changeCount: number;
  canReorder: boolean;
  isSelecting: boolean;
  query: string;
  onQueryChange: (query: string) => void;
  onToggleSelecting: () => void;
};

export function ChangesToolbar({
  changeCount,
  canReorder,
  isSelecting,
  query,
  onQueryChange,
  onToggleSelecting,
}: Props): ReactElement {
  const navigation = useRootNavigation();
  const [isSearching, setIsSearching] = useState(query !== '');

  function toggleSearch(): void {
    setIsSearching(!isSearching);
    onQueryChange('');
  }

  return (
    <Column gap="none" style={{ paddingHorizontal: useGutter() }}>
      <Row wraps spreads gap="none">
        <Text variant="label" color="muted">
          {formatCount(changeCount, 'change')}
        </Text>
        <Row wraps gap="none">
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
            disabled={!canReorder || isSelecting}
            onPress={() => navigation.navigate('Reorder')}
          />
          <Button variant="plain" label={isSelecting ? 'Done' : 'Select'} onPress={onToggleSelecting} />
          <IconButton
            label={isSearching ? 'Close search' : 'Search'}
            icon={isSearching ? 'close' : 'search'}
            onPress={toggleSearch}
          />
        </Row>
      </Row>
      {isSearching && (
        <SearchField
          label="Search changes"
          placeholder="Cue, name, look, step or note"
          autoFocus
          value={query}
          onChangeText={onQueryChange}
        />
      )}
    </Column>
  );
}
