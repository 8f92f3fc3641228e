import { formatClock, formatOptionalClock, parseClock } from '../format/showClock';
import { normalizeSearchText, splitParts } from '../format/text';
import { CHANGE_FIELDS } from '../production/changeFields';
import { memoizeByIdentity, memoizeByLists } from '../production/memoize';
import { findRecord, RECORD_LISTS, RECORD_TYPES, type RecordLists } from '../production/records';
import { listReferencedIds } from '../production/references';
import type { NamedRecord, Production, QuickChange } from '../production/schema';
import { getWindow } from './schedule';

const getRecordText = memoizeByIdentity((record: NamedRecord) =>
  normalizeSearchText('role' in record ? `${record.name} ${record.role}` : record.name),
);

const getOwnText = memoizeByIdentity((change: QuickChange) => {
  const timesSec = [change.windowStartSec, change.windowLengthSec, getWindow(change)?.endSec ?? null];
  return normalizeSearchText(
    [
      change.cueLabel,
      change.section,
      change.notes,
      change.isSelfChange ? CHANGE_FIELDS.isSelfChange.label : '',
      ...timesSec.map((seconds) => formatOptionalClock(seconds, '')),
      ...change.steps.map((step) => step.description),
    ].join(' '),
  );
});

function buildSearchText(records: RecordLists, change: QuickChange): string {
  const usedRecords = RECORD_TYPES.flatMap((type) =>
    listReferencedIds(change, type).flatMap((id) => findRecord(records, type, id) ?? []),
  );
  return [getOwnText(change), ...usedRecords.map(getRecordText)].join(' ');
}

const getSearchTextCache = memoizeByLists(RECORD_LISTS, (records) =>
  memoizeByIdentity((change: QuickChange) => buildSearchText(records, change)),
);

/** Fills the cache that `searchChanges` reads, so that the first keystroke is as fast as the rest. */
export function prepareSearch(production: Production): void {
  production.changes.forEach(getSearchTextCache(production));
}

/** Rewrites a time as it is displayed, so that "75:00" matches 1:15:00. */
function normalizeWord(word: string): string {
  const seconds = parseClock(word);
  return seconds === null ? word : formatClock(seconds);
}

/** Keeps the changes in which every word of `query` is part of some text, time, name or role. */
export function searchChanges(production: Production, changes: QuickChange[], query: string): QuickChange[] {
  const words = splitParts(normalizeSearchText(query), /[\s,]/).map(normalizeWord);
  if (words.length === 0) return changes;
  const getSearchText = getSearchTextCache(production);
  return changes.filter((change) => {
    const text = getSearchText(change);
    return words.every((word) => text.includes(word));
  });
}
