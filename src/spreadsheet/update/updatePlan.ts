import { previewEdit } from '../../edits/edit';
import type { NamedChange } from '../../edits/namedChanges';
import { applyNamedRecords } from '../../edits/namedRecords';
import { formatWindow } from '../../format/showClock';
import { formatCount, joinParts } from '../../format/text';
import { diffChange } from '../../production/changeFields';
import { getChangeName, resolveNames } from '../../production/changeNames';
import { describeFieldChange } from '../../production/fieldText';
import { describeLooks } from '../../production/looks';
import { findChange } from '../../production/records';
import type { Production, QuickChange } from '../../production/schema';
import { ValidationError } from '../../production/validationError';
import type { ImportContent } from '../importContent';
import { createFingerprint } from './changeSimilarity';
import { matchChanges } from './matchChanges';
import { mergeChanges, type ChangeMatch } from './mergeChanges';
import { listRecordUpdates } from './recordUpdates';
import { getAddedKey, ORDER_KEY, type UpdateItem } from './updateItem';

/** How a sheet differs from the production that the plan was made for. Nothing is saved yet. */
export type UpdatePlan = {
  content: ImportContent;
  /** The stored version of each of `content.changes`, or undefined for a new one. */
  storedChanges: (QuickChange | undefined)[];
  items: UpdateItem[];
  matchCount: number;
  /** False when the sheet is more likely another part of the show, so that adding it is the better default. */
  isLikelyRevision: boolean;
};

function findStoredChanges(
  production: Production,
  { changes, providedFields }: ImportContent,
): UpdatePlan['storedChanges'] {
  const storedIndexes = matchChanges(
    production.changes.map((change) =>
      createFingerprint({ ...change, ...resolveNames(production, change) }, providedFields),
    ),
    changes.map((change) => createFingerprint(change, providedFields)),
  );
  return changes.map((_, index) => production.changes[storedIndexes.get(index) ?? -1]);
}

export function listMatches({
  content,
  storedChanges,
}: Pick<UpdatePlan, 'content' | 'storedChanges'>): ChangeMatch[] {
  return storedChanges.flatMap((stored, index) =>
    stored ? { stored, incoming: content.changes[index] } : [],
  );
}

function describeChange({
  fromLook = '',
  toLook = '',
  windowStartSec = null,
  windowLengthSec = null,
}: NamedChange): string {
  return joinParts([describeLooks({ fromLook, toLook }), formatWindow(windowStartSec, windowLengthSec)]);
}

function createAddedItem(change: NamedChange, rowIndex: number): UpdateItem {
  const title = joinParts([change.cueLabel, change.performer && `(${change.performer})`], ' ');
  return { key: getAddedKey(rowIndex), type: 'added', title, lines: [describeChange(change)] };
}

function createMissingItem(production: Production, change: QuickChange): UpdateItem {
  const description = describeChange({ ...change, ...resolveNames(production, change) });
  const attemptText = change.attempts.length > 0 && formatCount(change.attempts.length, 'try', 'tries');
  return {
    key: change.id,
    type: 'missing',
    title: getChangeName(production, change),
    lines: [joinParts([description, attemptText])],
  };
}

function listChangedItems(
  previous: Production,
  next: Production,
  matches: readonly ChangeMatch[],
): UpdateItem[] {
  return matches.flatMap(({ stored }) => {
    const updated = findChange(next, stored.id) ?? stored;
    const fields = diffChange(stored, updated);
    if (fields.length === 0) return [];
    const isSizeImplied = fields.includes('dresserIds') && updated.teamSize === updated.dresserIds.length;
    const lines = fields
      .filter((field) => field !== 'teamSize' || !isSizeImplied)
      .map((field) =>
        describeFieldChange(
          { production: previous, change: stored },
          { production: next, change: updated },
          field,
        ),
      );
    if (updated.status !== stored.status) lines.push('Returns to draft');
    return { key: stored.id, type: 'changed', title: getChangeName(previous, stored), lines };
  });
}

function listOrderItems(matches: readonly ChangeMatch[], { providedFields }: ImportContent): UpdateItem[] {
  const isReordered = matches.some(
    ({ stored, incoming }, index) =>
      (index > 0 && stored.cueOrder < matches[index - 1].stored.cueOrder) ||
      (providedFields.includes('cueOrder') && incoming.cueOrder !== stored.cueOrder),
  );
  return isReordered
    ? [
        {
          key: ORDER_KEY,
          type: 'order',
          title: 'Follow the sheet’s cue order',
          lines: ['No change returns to draft for this.'],
        },
      ]
    : [];
}

/** True when every timed row starts after every timed change of `production`, as a later act does. */
function isLaterPart(production: Production, content: ImportContent): boolean {
  const [storedStarts, incomingStarts] = [production.changes, content.changes].map((changes) =>
    changes.flatMap((change) => change.windowStartSec ?? []),
  );
  return (
    storedStarts.length > 1 &&
    incomingStarts.length > 1 &&
    Math.min(...incomingStarts) > Math.max(...storedStarts)
  );
}

/** Compares `content` with `production`. Throws ValidationError if the updated changes would pass a limit. */
export function planUpdate(production: Production, content: ImportContent): UpdatePlan {
  const storedChanges = findStoredChanges(production, content);
  const matches = listMatches({ content, storedChanges });
  const merged = previewEdit(production, (current, context) =>
    mergeChanges(applyNamedRecords(current, content.records, context), matches, content, context),
  );
  if (!merged.ok) throw new ValidationError(merged.message);
  const matchedChanges = new Set(storedChanges);
  return {
    content,
    storedChanges,
    items: [
      ...content.changes.flatMap((change, index) =>
        storedChanges[index] ? [] : createAddedItem(change, index),
      ),
      ...listChangedItems(production, merged.value, matches),
      ...production.changes
        .filter((change) => !matchedChanges.has(change))
        .map((change) => createMissingItem(production, change)),
      ...listRecordUpdates(production, content.records),
      ...listOrderItems(matches, content),
    ],
    matchCount: matches.length,
    isLikelyRevision:
      matches.length > 0 &&
      matches.length * 2 >= Math.min(production.changes.length, content.changes.length) &&
      !isLaterPart(production, content),
  };
}
