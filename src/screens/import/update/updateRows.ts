import type { UpdateItem, UpdateItemType } from '../../../spreadsheet/update/updateItem';

export type UpdateRow =
  { type: 'heading'; title: string; items: UpdateItem[] } | { type: 'item'; item: UpdateItem };

const GROUP_TITLES: Record<UpdateItemType, string> = {
  added: 'Added',
  changed: 'Changed',
  missing: 'Missing from the sheet',
  setup: 'Setup',
  order: 'Cue order',
};

export function listUpdateRows(items: readonly UpdateItem[]): UpdateRow[] {
  return Object.entries(GROUP_TITLES).flatMap(([type, title]): UpdateRow[] => {
    const groupItems = items.filter((item) => item.type === type);
    if (groupItems.length === 0) return [];
    return [
      { type: 'heading', title, items: groupItems },
      ...groupItems.map((item) => ({ type: 'item', item }) as const),
    ];
  });
}
