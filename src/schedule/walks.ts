import { memoizeByIdentity } from '../production/memoize';
import { findRecord } from '../production/records';
import type { ChangeFields, Production, QuickChange, Walk } from '../production/schema';

/** A dresser's walk between two stations, when no entered time applies. */
const DEFAULT_DRESSER_WALK_SEC = 10;

/** The lists that walking times depend on. */
export const VENUE_LISTS = ['stations', 'walks'] as const;
export type Venue = Pick<Production, (typeof VENUE_LISTS)[number]>;

const indexWalks = memoizeByIdentity((walks: readonly Walk[]) => {
  const durationsSec = new Map<string, number>();
  for (const {
    areaIds: [first, second],
    durationSec,
  } of walks)
    durationsSec.set(`${first} ${second}`, durationSec).set(`${second} ${first}`, durationSec);
  return durationsSec;
});

/** Returns 0 inside one area or when either end has none, and null when no time has been entered. */
export function getWalkSec(venue: Venue, fromAreaId: string | null, toAreaId: string | null): number | null {
  if (fromAreaId === null || toAreaId === null || fromAreaId === toAreaId) return 0;
  return indexWalks(venue.walks).get(`${fromAreaId} ${toAreaId}`) ?? null;
}

function getStationAreaId(venue: Venue, stationId: string | null): string | null {
  return findRecord(venue, 'station', stationId)?.areaId ?? null;
}

/** The performer's walks from the exit to the station and on to the entrance. Null is not timed. */
export type PerformerWalks = { walkInSec: number | null; walkOutSec: number | null };

export function getPerformerWalks(
  venue: Venue,
  change: Pick<ChangeFields, 'exitAreaId' | 'stationId' | 'entranceAreaId'>,
): PerformerWalks {
  const areaId = getStationAreaId(venue, change.stationId);
  return {
    walkInSec: getWalkSec(venue, change.exitAreaId, areaId),
    walkOutSec: getWalkSec(venue, areaId, change.entranceAreaId),
  };
}

export function getDresserWalkSec(
  venue: Venue,
  fromStationId: string | null,
  toStationId: string | null,
): number {
  if (fromStationId !== null && fromStationId === toStationId) return 0;
  const fromAreaId = getStationAreaId(venue, fromStationId);
  const toAreaId = getStationAreaId(venue, toStationId);
  if (fromAreaId === null || toAreaId === null) return DEFAULT_DRESSER_WALK_SEC;
  return getWalkSec(venue, fromAreaId, toAreaId) ?? DEFAULT_DRESSER_WALK_SEC;
}

/** An upper bound on `getDresserWalkSec`. */
export function getLongestDresserWalkSec(venue: Venue): number {
  return venue.walks.reduce(
    (longestSec, walk) => Math.max(longestSec, walk.durationSec),
    DEFAULT_DRESSER_WALK_SEC,
  );
}

/** An unknown station is not a move. */
export function isStationMove(from: QuickChange, to: QuickChange): boolean {
  return from.stationId !== null && to.stationId !== null && from.stationId !== to.stationId;
}
