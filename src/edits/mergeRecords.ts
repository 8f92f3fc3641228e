import { uniqBy } from 'es-toolkit/array';
import { findNearTwins } from '../format/nearTwins';
import { normalizeName, splitParts } from '../format/text';
import { hasDistinctLooks, listPerformerLooks } from '../production/looks';
import { getRecords } from '../production/records';
import { mapReferences } from '../production/references';
import type { NamedRecord, Production, RecordType, Walk } from '../production/schema';
import { appendToGroup } from '../schedule/grouping';
import { getWalkSec } from '../schedule/walks';
import { approveChanges } from './approval';
import { patchChanges } from './changes';
import type { EditContext } from './edit';
import { listSiblings } from './recordEdits';

/** Lists the records that `record` can be merged with. A look merges only with looks of its performer. */
export function listMergeCandidates(
  production: Production,
  type: RecordType,
  record: NamedRecord,
): NamedRecord[] {
  return listSiblings(production, type, record).filter((other) => other.id !== record.id);
}

/** Lists the pairs of records of `type` whose names are probably spellings of one name. */
export function listNearTwinPairs(production: Production, type: RecordType): [NamedRecord, NamedRecord][] {
  const groups = new Map<string, NamedRecord[]>();
  for (const record of getRecords(production, type))
    appendToGroup(groups, 'performerId' in record ? record.performerId : '', record);
  return [...groups.values()].flatMap((records) => {
    const recordsByName = new Map(records.map((record) => [record.name, record]));
    return findNearTwins([...recordsByName.keys()]).map((names): [NamedRecord, NamedRecord] => {
      const [first, second] = names.flatMap((name) => recordsByName.get(name) ?? []);
      return [first, second];
    });
  });
}

/** Fills what `kept` lacks from `removed`, a record of the same type. */
function combineRecords<Item extends NamedRecord>(kept: Item, removed: NamedRecord | undefined): Item {
  if (!removed) return kept;
  if ('role' in kept && 'role' in removed) return { ...kept, role: kept.role || removed.role };
  if ('isOut' in kept && 'isOut' in removed) return { ...kept, isOut: kept.isOut && removed.isOut };
  if ('areaId' in kept && 'areaId' in removed)
    return {
      ...kept,
      areaId: kept.areaId ?? removed.areaId,
      locationNote: kept.locationNote || removed.locationNote,
    };
  if (!('garmentNotes' in kept && 'garmentNotes' in removed)) return kept;
  const pieces = splitParts(`${kept.garmentNotes}\n${removed.garmentNotes}`, '\n');
  return { ...kept, garmentNotes: uniqBy(pieces, normalizeName).join('\n') };
}

/** Drops the records whose ids are keys of `keptIds`, and combines each into the record that it maps to. */
function mergeList<Item extends NamedRecord>(
  records: readonly Item[],
  keptIds: ReadonlyMap<string, string>,
): Item[] {
  const removedByKeptId = new Map(records.map((record) => [keptIds.get(record.id), record]));
  return records
    .filter((record) => !keptIds.has(record.id))
    .map((record) => combineRecords(record, removedByKeptId.get(record.id)));
}

/** Maps `removedId` to `keptId`. For performers, it also maps each look to the kept performer's look of that name. */
function mapKeptIds(production: Production, removedId: string, keptId: string): Map<string, string> {
  const keptIds = new Map([[removedId, keptId]]);
  const keptLookIds = new Map(
    listPerformerLooks(production, keptId).map((look) => [normalizeName(look.name), look.id]),
  );
  for (const look of listPerformerLooks(production, removedId)) {
    const keptLookId = keptLookIds.get(normalizeName(look.name));
    if (keptLookId !== undefined) keptIds.set(look.id, keptLookId);
  }
  return keptIds;
}

/** Moves the walks of the area `removedId` to `keptId`, unless that has its own time. */
function mergeWalks(production: Production, removedId: string, keptId: string): Walk[] {
  return production.walks.flatMap((walk): Walk[] => {
    if (!walk.areaIds.includes(removedId)) return [walk];
    const otherId = walk.areaIds[0] === removedId ? walk.areaIds[1] : walk.areaIds[0];
    return getWalkSec(production, keptId, otherId) === null ? [{ ...walk, areaIds: [keptId, otherId] }] : [];
  });
}

/**
 * Replaces the record `removedId` with `keptId`, one of its merge candidates. Like a rename, this keeps
 * approvals, except where a change used both records.
 */
export function mergeRecords(
  production: Production,
  removedId: string,
  keptId: string,
  context: EditContext,
): Production {
  const keptIds = mapKeptIds(production, removedId, keptId);
  const mapId = (id: string): string => keptIds.get(id) ?? id;
  const merged: Production = {
    ...production,
    performers: mergeList(production.performers, keptIds),
    looks: mergeList(production.looks, keptIds).map((look) =>
      look.performerId === removedId ? { ...look, performerId: keptId } : look,
    ),
    stations: mergeList(production.stations, keptIds).map((station) =>
      station.areaId === removedId ? { ...station, areaId: keptId } : station,
    ),
    dressers: mergeList(production.dressers, keptIds),
    areas: mergeList(production.areas, keptIds),
    walks: mergeWalks(production, removedId, keptId),
  };
  const remapped = production.changes.map((change) => mapReferences(change, mapId));
  const stillApproved = remapped.filter(
    (change, index) =>
      change.status === 'approved' &&
      hasDistinctLooks(change) &&
      change.dresserIds.length === production.changes[index].dresserIds.length,
  );
  const patches = remapped.map((change) =>
    hasDistinctLooks(change) ? change : { ...change, fromLookId: null },
  );
  return approveChanges(patchChanges(merged, patches, context), stillApproved, context);
}
