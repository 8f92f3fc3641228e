import type { FlashListRef } from '@shopify/flash-list';
import { maxBy } from 'es-toolkit/array';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { findChange, indexChangesById } from '../../production/records';
import type { Production, QuickChange } from '../../production/schema';
import type { ChangeListItem } from './listItems';

function findAddedChange(previous: Production, next: Production): QuickChange | undefined {
  const previousChanges = indexChangesById(previous);
  const added = next.changes.filter((change) => !previousChanges.has(change.id));
  return maxBy(added, (change) => Date.parse(change.updatedAt));
}

/**
 * Scrolls a change into view when it is added or opened. If an added change is not among `items`, it calls
 * `onHidden` and waits for it. Returns the ref of the list.
 */
export function useRevealChange(
  production: Production,
  items: readonly ChangeListItem[],
  openChangeId: string | undefined,
  onHidden: () => void,
): RefObject<FlashListRef<ChangeListItem> | null> {
  const listRef = useRef<FlashListRef<ChangeListItem>>(null);
  const previousRef = useRef({ production, openChangeId });
  const pendingIdRef = useRef<string>(undefined);

  const revealChange = useEffectEvent(() => {
    const previous = previousRef.current;
    previousRef.current = { production, openChangeId };
    const addedId = findAddedChange(previous.production, production)?.id;
    const openedId = openChangeId === previous.openChangeId ? undefined : openChangeId;
    const pendingId = addedId ?? findChange(production, pendingIdRef.current)?.id;
    const index = items.findIndex((item) => item.key === (pendingId ?? openedId));
    pendingIdRef.current = index < 0 ? pendingId : undefined;
    if (index < 0 && addedId) onHidden();
    if (index < 0 || !listRef.current) return;
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    // An added change must be wholly in view. A row that was just tapped must not move.
    const margin = pendingId ? 1 : 0;
    if (index < startIndex + margin || index > endIndex - margin)
      void listRef.current.scrollToIndex({ index, viewPosition: 0.5 });
  });
  useEffect(() => revealChange(), [items, openChangeId]);
  return listRef;
}
