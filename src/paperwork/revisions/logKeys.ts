import type { SheetRow } from '../parts/sheetRows';
import { hashKey } from './hashText';

const CHANGE_KEY_PREFIX = 'c';
const TASK_KEY_PREFIX = 't';

/** Identifies a row within its part, from one revision to the next. */
export function getLogKey(row: SheetRow): string {
  return row.kind === 'change'
    ? CHANGE_KEY_PREFIX + hashKey(row.change.id)
    : TASK_KEY_PREFIX + hashKey(row.key);
}

export function isChangeKey(logKey: string): boolean {
  return logKey.startsWith(CHANGE_KEY_PREFIX);
}
