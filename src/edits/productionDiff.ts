import { differenceBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { formatCount } from '../format/text';
import { diffChange } from '../production/changeFields';
import { getChangeName } from '../production/changeNames';
import { describeFieldChange } from '../production/fieldText';
import { findChange, getRecordName, getRecords, RECORD_NOUNS, RECORD_TYPES } from '../production/records';
import type { NamedRecord, Production, QuickChange } from '../production/schema';
import { matchIds, replaceIds } from './idMapping';

/** `name` and `lines` are what the user reads. Only a changed item has lines. */
export type Difference = { type: 'added' | 'changed' | 'removed'; name: string; lines: string[] };

type Item = { id: string; name: string };
type ChangeItem = Item & { production: Production; change: QuickChange };
/** Values as the user reads them, by label. */
type Properties = Record<string, string>;

function diffItems<Version extends Item>(
  previousItems: Version[],
  nextItems: Version[],
  listLines: (previous: Version, next: Version) => string[],
): Difference[] {
  const previousById = new Map(previousItems.map((item) => [item.id, item]));
  const removedItems = differenceBy(previousItems, nextItems, (item) => item.id);
  return [
    ...removedItems.map(({ name }): Difference => ({ type: 'removed', name, lines: [] })),
    ...nextItems.flatMap((next): Difference[] => {
      const previous = previousById.get(next.id);
      if (!previous) return [{ type: 'added', name: next.name, lines: [] }];
      const lines = listLines(previous, next);
      return lines.length > 0 ? [{ type: 'changed', name: next.name, lines }] : [];
    }),
  ];
}

function diffProperties(previous: Properties, next: Properties): string[] {
  return Object.keys(next)
    .filter((label) => previous[label] !== next[label])
    .map((label) => `${label}: ${previous[label] || 'none'} → ${next[label] || 'none'}`);
}

function getRecordProperties(production: Production, record: NamedRecord): Properties {
  return {
    Name: record.name,
    ...('role' in record && { Role: record.role }),
    ...('isOut' in record && { Out: record.isOut ? 'yes' : 'no' }),
    ...('garmentNotes' in record && {
      Performer: getRecordName(production, 'performer', record.performerId),
      'Garment notes': record.garmentNotes.replaceAll('\n', ' / '),
    }),
    ...('locationNote' in record && {
      Location: record.locationNote,
      Side: getRecordName(production, 'area', record.areaId),
      Holds: String(record.capacity),
    }),
  };
}

/** Lists everything in `production` except its changes. */
function listSetupItems(production: Production): (Item & { properties: Properties })[] {
  const records = RECORD_TYPES.flatMap((type) =>
    getRecords(production, type).map((record) => ({
      id: record.id,
      name: `${record.name} (${RECORD_NOUNS[type]})`,
      properties: getRecordProperties(production, record),
    })),
  );
  const walks = production.walks.map(({ areaIds, durationSec }) => ({
    id: [...areaIds].sort().join(),
    name: `${areaIds.map((id) => getRecordName(production, 'area', id)).join(' to ')} (walk)`,
    properties: { Time: `${durationSec} s` },
  }));
  const header = {
    id: 'header',
    name: 'Production',
    properties: { Title: production.title, Venue: production.venue },
  };
  return [header, ...records, ...walks];
}

function listChangeItems(production: Production): ChangeItem[] {
  return production.changes.map((change) => ({
    id: change.id,
    name: getChangeName(production, change),
    production,
    change,
  }));
}

function diffAttempts(previous: QuickChange, next: QuickChange): string[] {
  const [previousTimes, nextTimes] = [previous, next].map(({ attempts }) =>
    attempts.map(({ recordedAt }) => recordedAt),
  );
  if (isEqual(previousTimes, nextTimes)) return [];
  const isSameCount = previousTimes.length === nextTimes.length;
  return [isSameCount ? 'Different tries' : `Tries: ${previousTimes.length} → ${nextTimes.length}`];
}

function diffChangeItems(previous: ChangeItem, next: ChangeItem): string[] {
  return [
    ...diffChange(previous.change, next.change)
      .filter((field) => field !== 'cueOrder')
      .map((field) => describeFieldChange(previous, next, field)),
    ...diffProperties({ Status: previous.change.status }, { Status: next.change.status }),
    ...diffAttempts(previous.change, next.change),
  ];
}

/** Inserting one cue renumbers every later one, so new cue orders make one difference together. */
function diffCueOrders(previous: Production, next: Production): Difference[] {
  const renumbered = next.changes.filter(
    ({ id, cueOrder }) => cueOrder !== (findChange(previous, id)?.cueOrder ?? cueOrder),
  );
  if (renumbered.length === 0) return [];
  return [
    { type: 'changed', name: 'Cue order', lines: [`${formatCount(renumbered.length, 'change')} renumbered`] },
  ];
}

/** Lists what differs between two versions of one show, whose ids need not agree. */
export function diffProductions(source: Production, next: Production): Difference[] {
  const previous = replaceIds(source, matchIds(source, next));
  return [
    ...diffItems(listChangeItems(previous), listChangeItems(next), diffChangeItems),
    ...diffCueOrders(previous, next),
    ...diffItems(listSetupItems(previous), listSetupItems(next), (previousItem, nextItem) =>
      diffProperties(previousItem.properties, nextItem.properties),
    ),
  ];
}
