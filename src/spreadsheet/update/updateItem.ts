export type UpdateItemType = 'added' | 'changed' | 'missing' | 'setup' | 'order';

/** One difference between a production and a sheet, which the user accepts or declines. */
export type UpdateItem = {
  /** For a changed or missing change, its id. */
  key: string;
  type: UpdateItemType;
  title: string;
  lines: string[];
};

export const ORDER_KEY = 'order';

/** `rowIndex` is an index into the changes of the sheet. */
export function getAddedKey(rowIndex: number): string {
  return `added ${rowIndex}`;
}

export function listKeys(items: readonly UpdateItem[]): Set<string> {
  return new Set(items.map((item) => item.key));
}

/** A missing change is deleted only if the user asks. */
export function isAcceptedByDefault(item: UpdateItem): boolean {
  return item.type !== 'missing';
}

export function countUpdates(items: readonly UpdateItem[]): {
  added: number;
  changed: number;
  removed: number;
} {
  const countType = (type: UpdateItemType): number => items.filter((item) => item.type === type).length;
  return { added: countType('added'), changed: countType('changed'), removed: countType('missing') };
}
