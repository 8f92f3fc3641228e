import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useRootNavigation } from '../../commands/routes';
import { useOpenChange } from '../../commands/useOpenChange';
import { ChangeCard } from '../../components/ChangeCard';
import type { QuickChange } from '../../production/schema';
import { listFilterOptions, listMatchingChanges, type ChangeFilter } from '../../schedule/changeFilters';
import { useProduction } from '../../store/storeHooks';
import { useServices } from '../../store/useServices';
import { Button } from '../../ui/Button';
import { Chip, ChipBar } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../ui/FloatingButton';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { ScrollArea } from '../../ui/ScrollArea';
import { toggleItem } from '../../ui/selection';
import { ChangesToolbar } from './ChangesToolbar';
import { SelectionBar } from './SelectionBar';

export function ChangesTab(): ReactElement {
  const production = useProduction();
  const navigation = useRootNavigation();
  const openChange = useOpenChange();
  const { createId } = useServices();
  const [filter, setFilter] = useState<ChangeFilter>('All');
  const [query, setQuery] = useState('');
  /** Null outside selection mode. */
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const changes = useMemo(
    () => listMatchingChanges(production, { filter, query }),
    [production, filter, query],
  );
  const toggleChange = useCallback(
    (change: QuickChange) => setSelectedIds((ids) => toggleItem(ids ?? [], change.id)),
    [],
  );
  const addButton = <FloatingButton label="Add change" onPress={() => openChange({ id: createId() })} />;

  if (production.changes.length === 0) {
    return (
      <Column grows>
        <ScrollArea>
          <EmptyState
            icon="shirt-outline"
            title="Add your first quick change"
            message="Tap + to enter one. You can add performers, looks, stations and dressers as you go."
          >
            <Button
              icon="grid-outline"
              label="Import a spreadsheet"
              onPress={() => navigation.navigate('Import', { target: 'open' })}
              style={{ marginBottom: FLOATING_BUTTON_CLEARANCE }}
            />
          </EmptyState>
        </ScrollArea>
        {addButton}
      </Column>
    );
  }

  return (
    <Column grows gap="none">
      <ChipBar label="Filter">
        {listFilterOptions(production, { filter, query }).map(({ filter: option, count }) => (
          <Chip
            key={option}
            label={`${option} ${count}`}
            isSelected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
      </ChipBar>
      <ChangesToolbar
        changeCount={changes.length}
        canReorder={filter === 'All' && query === ''}
        isSelecting={selectedIds !== null}
        query={query}
        onQueryChange={setQuery}
        onToggleSelecting={() => setSelectedIds(selectedIds ? null : [])}
      />
      <List
        data={changes}
        keyExtractor={(change) => change.id}
        scrollResetKey={`${filter}:${query}`}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        renderItem={({ item }) => (
          <ChangeCard
            production={production}
            change={item}
            isSelected={selectedIds?.includes(item.id)}
            onPress={selectedIds ? toggleChange : openChange}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No changes match"
            message="Try another filter or search."
          />
        }
      />
      {selectedIds ? (
        <SelectionBar
          production={production}
          visibleChanges={changes}
          selectedIds={selectedIds}
          onChange={setSelectedIds}
        />
      ) : (
        addButton
      )}
    </Column>
  );
}
