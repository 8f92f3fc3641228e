import { sortBy } from 'es-toolkit/array';
import { lruMemoize } from 'reselect';
import { getRecordName } from '../../production/records';
import type { Production, QuickChange } from '../../production/schema';
import { listPresets, type Preset } from '../../schedule/costumes';
import { appendToGroup } from '../../schedule/grouping';
import { getDresserWalkSec, isStationMove } from '../../schedule/walks';
import { assignCarries, type AssignedCarry } from './carryAssignment';
import { listTrackChanges, sortInWorkingOrder, type TrackOwner } from './trackOrder';
import { getGapSec, getReleaseSec, type Transition } from './transition';

export type TrackStop = {
  change: QuickChange;
  /** The carry that brings the to-look. */
  delivery: AssignedCarry | undefined;
  /** On a dresser's track, their carries before the next change. On others, the carry of the from-look. */
  carries: AssignedCarry[];
  /** Null at the last stop. */
  transition: Transition | null;
};

/** `presets` are sorted by station. `openingCarries` are a dresser's carries before their first change. */
export type Track = { presets: Preset[]; openingCarries: AssignedCarry[]; stops: TrackStop[] };

const indexCostumes = lruMemoize((production: Production) => {
  const carries = assignCarries(production);
  const carriesByDresserStop = new Map<string, AssignedCarry[]>();
  for (const carry of sortBy(carries, [({ trip }) => trip?.startSec ?? 0, ({ trip }) => trip?.endSec ?? 0])) {
    if (carry.trip)
      appendToGroup(carriesByDresserStop, `${carry.trip.dresserId} ${carry.trip.stopIndex}`, carry);
  }
  return {
    carriesByDresserStop,
    carriesByRemoval: new Map(carries.map((carry) => [carry.removal, carry])),
    carriesByUse: new Map(carries.map((carry) => [carry.use, carry])),
    presetsByUse: new Map(listPresets(production).map((preset) => [preset.use, preset])),
  };
});

/** A preset falls to the first dresser of the change that needs it, or to a performer who has none. */
function isPresetDuty(owner: TrackOwner | null, { dresserIds }: QuickChange): boolean {
  if (owner?.type === 'dresser') return dresserIds[0] === owner.id;
  return owner?.type !== 'performer' || dresserIds.length === 0;
}

/** For each of `changes`, finds an earlier one that ends later than it does. */
function listUnfinished(
  production: Production,
  changes: readonly QuickChange[],
  { type }: TrackOwner,
): (QuickChange | null)[] {
  let lastReleased: QuickChange | null = null;
  let lastReleaseSec = 0;
  return changes.map((change) => {
    const releaseSec = getReleaseSec(production, change, type);
    if (releaseSec === null) return null;
    if (releaseSec < lastReleaseSec) return lastReleased;
    lastReleased = change;
    lastReleaseSec = releaseSec;
    return null;
  });
}

/** Builds the whole night of `owner`, drafts included. A null `owner` is everyone. */
export function buildTrack(production: Production, owner: TrackOwner | null): Track {
  const type = owner?.type ?? 'dresser';
  const isDresser = owner?.type === 'dresser';
  const changes = owner
    ? listTrackChanges(production, owner)
    : sortInWorkingOrder(production, production.changes, type);
  const unfinishedChanges = owner ? listUnfinished(production, changes, owner) : [];
  const { carriesByDresserStop, carriesByRemoval, carriesByUse, presetsByUse } = indexCostumes(production);

  function listCarriesAfter(stopIndex: number): AssignedCarry[] {
    if (isDresser) return carriesByDresserStop.get(`${owner.id} ${stopIndex}`) ?? [];
    const carry = carriesByRemoval.get(changes[stopIndex]);
    return carry && type !== 'performer' ? [carry] : [];
  }

  function buildStop(change: QuickChange, index: number): TrackStop {
    const next = changes.at(index + 1);
    const carries = listCarriesAfter(index);
    const origin = carries.at(-1)?.use ?? change;
    const transition = next && {
      next,
      gapSec: getGapSec(production, change, next, type),
      walkSec:
        isDresser && isStationMove(origin, next)
          ? getDresserWalkSec(production, origin.stationId, next.stationId)
          : null,
      unfinished: unfinishedChanges[index] ?? null,
    };
    return { change, delivery: carriesByUse.get(change), carries, transition: transition ?? null };
  }

  const presets = changes
    .filter((change) => isPresetDuty(owner, change))
    .flatMap((change) => presetsByUse.get(change) ?? []);
  return {
    presets: sortBy(presets, [
      ({ use }) => getRecordName(production, 'station', use.stationId),
      ({ use }) => use.cueOrder,
    ]),
    openingCarries: listCarriesAfter(-1),
    stops: changes.map(buildStop),
  };
}
