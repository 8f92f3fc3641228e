import { sortBy } from 'es-toolkit/array';
import { replaceTeam } from '../../edits/teams';
import { getChangeName } from '../../production/changeNames';
import { MAX_STATION_CAPACITY } from '../../production/limits';
import { findRecord, getRecordName } from '../../production/records';
import type { Production, QuickChange } from '../../production/schema';
import type { ConflictPair } from '../../schedule/conflicts';
import { countAtMost, isOverlapping } from '../../schedule/intervals';
import { getSchedule, getTiming } from '../../schedule/schedule';
import { describeTurnOrder } from '../../schedule/turns';
import type { Fix } from './fix';
import { describeNewTurn, findPlacement } from './placement';
import { findTeamPlacement, listCandidateDressers } from './staffingFixes';
import { findTurnOrder, type TurnOrder } from './turnOrder';

export function createTurnFix(production: Production, order: TurnOrder): Fix {
  const label = describeTurnOrder(production, ...order);
  const [firstName, secondName] = order.map((change) => getChangeName(production, change));
  const patches = order.map(({ id, waitSec }) => ({ id, waitSec }));
  return { label, description: `Put ${firstName} before ${secondName}`, patches };
}

function findDresserFix(
  production: Production,
  { changeA, changeB, resourceId }: ConflictPair,
): Fix | undefined {
  const candidates = [changeB, changeA].flatMap((change) =>
    listCandidateDressers(production, change).map((dresser) => {
      const dresserIds = change.dresserIds.map((id) => (id === resourceId ? dresser.id : id));
      return { ...change, ...replaceTeam(change, dresserIds) };
    }),
  );
  const placement = findTeamPlacement(production, candidates);
  if (!placement) return undefined;
  const target = `${placement.changeName} to ${placement.newcomerText}`;
  return { label: `Give ${target}`, description: `Gave ${target}`, patches: placement.patches };
}

function getWalkingSec(production: Production, change: QuickChange): number {
  const { walkInSec, walkOutSec } = getTiming(production, change);
  return (walkInSec ?? Infinity) + (walkOutSec ?? Infinity);
}

/** True when the walks and the wait of `change` are known not to make its performer late. */
function isStationReachable(production: Production, change: QuickChange): boolean {
  const { isFullyTimed, isOverrun } = getTiming(production, change);
  return (isFullyTimed && !isOverrun) || (getWalkingSec(production, change) === 0 && !change.waitSec);
}

function findStationFix(
  production: Production,
  { changeA, changeB, resourceId }: ConflictPair,
): Fix | undefined {
  const otherStations = production.stations.filter(({ id }) => id !== resourceId);
  const candidates = [changeB, changeA].flatMap((change) =>
    otherStations.map((station) => ({ ...change, stationId: station.id })),
  );
  const moved = findPlacement(
    production,
    sortBy(candidates, [(candidate) => getWalkingSec(production, candidate)]),
    (candidate) => isStationReachable(production, candidate),
  );
  if (!moved) return undefined;
  const { id, stationId, waitSec } = moved;
  const stationName = getRecordName(production, 'station', stationId);
  const target = `${getChangeName(production, moved)} to ${stationName}${describeNewTurn(production, moved)}`;
  return { label: `Move ${target}`, description: `Moved ${target}`, patches: [{ id, stationId, waitSec }] };
}

/** Returns the most changes that are at the station of `pair` at once, while its two changes overlap. */
function getPeakOccupancy(
  production: Production,
  { resourceId, startSec, overlapSec }: ConflictPair,
): number {
  const overlap = { startSec, endSec: startSec + overlapSec };
  const bookings = (getSchedule(production).byResource.station.get(resourceId) ?? []).filter((booking) =>
    isOverlapping(booking, overlap),
  );
  const endsSec = bookings.map(({ endSec }) => endSec).sort((first, second) => first - second);
  return Math.max(...bookings.map((booking, index) => index + 1 - countAtMost(endsSec, booking.startSec)));
}

/** Raises the capacity by 1 where turns make that enough, and otherwise to the peak occupancy. */
function findCapacityFix(production: Production, pair: ConflictPair): Fix | undefined {
  const station = findRecord(production, 'station', pair.resourceId);
  if (!station) return undefined;
  const peakCount = getPeakOccupancy(production, pair);
  const nextCapacity = station.capacity + 1;
  const order = peakCount > nextCapacity ? findTurnOrder(production, pair, nextCapacity) : undefined;
  const capacity = order ? nextCapacity : peakCount;
  if (capacity > MAX_STATION_CAPACITY) return undefined;
  const label = `${station.name} holds ${capacity}${order ? ', with turns' : ''}`;
  const patches = order ? createTurnFix(production, order).patches : [];
  return { label, description: label, patches, station: { ...station, capacity } };
}

/** Lists the fixes that clear `pair` with another dresser, another station or a larger one, and add no clash. */
export function listResourceFixes(production: Production, pair: ConflictPair): Fix[] {
  const fixes =
    pair.resourceType === 'dresser'
      ? [findDresserFix(production, pair)]
      : [findCapacityFix(production, pair), findStationFix(production, pair)];
  return fixes.filter((fix) => fix !== undefined);
}
