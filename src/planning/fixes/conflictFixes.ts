import { sortBy } from 'es-toolkit/array';
import { replaceTeam } from '../../edits/teams';
import { getChangeName } from '../../production/changeNames';
import { getRecordName } from '../../production/records';
import type { Production, QuickChange } from '../../production/schema';
import type { ConflictPair } from '../../schedule/conflicts';
import { getTiming } from '../../schedule/schedule';
import { describeTurnOrder } from '../../schedule/turns';
import { findPairCapacityFix } from './capacityFixes';
import type { Fix } from './fix';
import { describeNewTurn, findPlacement } from './placement';
import { findTeamPlacement, listCandidateDressers } from './staffingFixes';
import type { TurnOrder } from './turnOrder';

export function createTurnFix(production: Production, order: TurnOrder): Fix {
  const label = describeTurnOrder(production, ...order);
  const [firstName, secondName] = order.map((change) => getChangeName(production, change));
  const patches = order.map(({ id, waitSec }) => ({ id, waitSec }));
  return { label, description: `Put ${firstName} before ${secondName}`, patches };
}

export function findDresserFix(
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

/** Lists the fixes that clear `pair` with another dresser, another station or a larger one, and add no clash. */
export function listResourceFixes(production: Production, pair: ConflictPair): Fix[] {
  const fixes =
    pair.resourceType === 'dresser'
      ? [findDresserFix(production, pair)]
      : [findPairCapacityFix(production, pair), findStationFix(production, pair)];
  return fixes.filter((fix) => fix !== undefined);
}
