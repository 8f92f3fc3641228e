import { useState, type ReactElement } from 'react';
import type { Production } from '../../production/schema';
import { ALL_CHANGES, listMatchingChanges, type ChangeCriteria } from '../../schedule/changeFilters';
import { useServices } from '../../store/useServices';
import { FloatingButton } from '../../ui/FloatingButton';
import { Column } from '../../ui/layout';
import { toggleItem } from '../../ui/selection';
import { useValueAfterPaint } from '../../ui/useValueAfterPaint';
import { ChangeList } from './ChangeList';
import { ChangesToolbar } from './ChangesToolbar';
import { NoChanges } from './NoChanges';
import { SelectionBar } from './SelectionBar';

type Props = {
  production: Production;
  criteria: ChangeCriteria;
  /** The change in the editor beside the list. */
  openChangeId: string | undefined;
  onCriteriaChange: (criteria: ChangeCriteria) => void;
  onOpen: (changeId: string) => void;
};

export function ChangesPane({
  production,
  criteria,
  openChangeId,
  onCriteriaChange,
  onOpen,
}: Props): ReactElement {
  const { createId } = useServices();
  /** Null outside selection mode. */
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  // A keystroke or a tapped chip is painted before the rows that it selects.
  const listCriteria = useValueAfterPaint(criteria);
  const changes = listMatchingChanges(production, listCriteria);
  const addButton = <FloatingButton label="Add change" onPress={() => onOpen(createId())} />;

  function toggleSelection(changeId: string): void {
    setSelectedIds((ids) => toggleItem(ids ?? [], changeId));
  }

  if (production.changes.length === 0) {
    return (
      <Column grows gap="none">
        <NoChanges />
        {addButton}
      </Column>
    );
  }
  return (
    <Column grows gap="none">
      <ChangesToolbar
        production={production}
        criteria={criteria}
        changeCount={changes.length}
        isSelecting={selectedIds !== null}
        onCriteriaChange={onCriteriaChange}
        onToggleSelecting={() => setSelectedIds((ids) => (ids ? null : []))}
      />
      <ChangeList
        production={production}
        changes={changes}
        scrollResetKey={JSON.stringify(listCriteria)}
        selectedIds={selectedIds}
        openChangeId={openChangeId}
        onPress={selectedIds ? toggleSelection : onOpen}
        onShowAll={() => onCriteriaChange(ALL_CHANGES)}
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
