import { findRecord } from '../production/records';
import { listReferencedIds } from '../production/references';
import type { Production, RecordType, Walk } from '../production/schema';
import { getWalkSec } from './walks';

/** Maps the id of each used record of `type` to the number of changes that use it. */
export function countChangesByRecordId(
  { changes }: Pick<Production, 'changes'>,
  type: RecordType,
): Map<string, number> {
  const counts = new Map<string, number>();
  for (const change of changes) {
    for (const id of new Set(listReferencedIds(change, type))) counts.set(id, (counts.get(id) ?? 0) + 1);
  }
  return counts;
}

/** Two areas, the time between them if entered, and how many changes send their performer that way. */
export type AreaPair = { areaIds: Walk['areaIds']; durationSec: number | null; changeCount: number };

/** The number of pairs is quadratic, so with more areas than this only timed and walked pairs are listed. */
const MAX_FULLY_PAIRED_AREA_COUNT = 20;

export function listAreaPairs(production: Production): AreaPair[] {
  const pairsByKey = new Map<string, AreaPair>();
  function getPair(areaIds: Walk['areaIds']): AreaPair {
    const key = [...areaIds].sort().join(' ');
    const pair = pairsByKey.get(key) ?? {
      areaIds,
      durationSec: getWalkSec(production, ...areaIds),
      changeCount: 0,
    };
    pairsByKey.set(key, pair);
    return pair;
  }

  const areas = production.areas.slice(0, MAX_FULLY_PAIRED_AREA_COUNT);
  areas.forEach((first, index) => areas.slice(index + 1).forEach((second) => getPair([first.id, second.id])));
  for (const walk of production.walks) getPair(walk.areaIds);
  for (const change of production.changes) {
    const stationAreaId = findRecord(production, 'station', change.stationId)?.areaId;
    for (const areaId of new Set([change.exitAreaId, change.entranceAreaId])) {
      if (stationAreaId && areaId && areaId !== stationAreaId)
        getPair([stationAreaId, areaId]).changeCount += 1;
    }
  }
  return [...pairsByKey.values()];
}
