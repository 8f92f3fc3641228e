import { findChange } from '../../production/records';
import type { Production, QuickChange } from '../../production/schema';
import { findOverloads, getOverlapSec, isOverlapping, type Interval } from '../../schedule/intervals';
import { getBooking, getCapacity, getHeldInterval, getSchedule, type Booking } from '../../schedule/schedule';
import { getDresserWalkSec, getLongestDresserWalkSec } from '../../schedule/walks';

/**
 * How a proposed version of a change fits among the other changes. "free" clashes with none, "noWorse"
 * keeps only clashes that the stored version has, and "worse" adds one.
 */
export type Fit = 'free' | 'noWorse' | 'worse';

/** The change `ignoredId` is left out. `capacity` replaces that of the station, which must then have room. */
export type FitOptions = { ignoredId?: string; capacity?: number };

/** Returns the seconds that one dresser would lack to work both bookings and walk between them. */
function getShortfallSec(production: Production, first: Booking, second: Booking): number {
  const walkSec = getDresserWalkSec(production, first.change.stationId, second.change.stationId);
  return getOverlapSec(getHeldInterval(first), getHeldInterval(second)) + walkSec;
}

/** Lists the bookings that hold a resource during `interval`, or for a dresser within a walk of it. */
export function listHolders(
  production: Production,
  type: 'dresser' | 'station',
  resourceId: string,
  interval: Interval,
  excludedIds: readonly (string | undefined)[],
): Booking[] {
  const marginSec = type === 'dresser' ? getLongestDresserWalkSec(production) : 0;
  return (getSchedule(production).byResource[type].get(resourceId) ?? []).filter(
    ({ startSec, releaseSec, change }) =>
      startSec - marginSec < interval.endSec &&
      releaseSec + marginSec > interval.startSec &&
      !excludedIds.includes(change.id),
  );
}

type Revision = FitOptions & { production: Production; previous: Booking; next: Booking };

function getDresserFit({ production, previous, next, ignoredId }: Revision, dresserId: string): Fit {
  const others = listHolders(production, 'dresser', dresserId, getHeldInterval(next), [
    next.change.id,
    ignoredId,
  ]);
  const clashes = others.filter(
    (other) => isOverlapping(next, other) || getShortfallSec(production, next, other) > 0,
  );
  if (clashes.length === 0) return 'free';
  // A conflict must not shrink to a short walk either: that would take it off the board unsolved.
  const isKnownClash = (other: Booking): boolean =>
    isOverlapping(next, other) || isOverlapping(previous, other)
      ? isOverlapping(next, other) && isOverlapping(previous, other)
      : getShortfallSec(production, next, other) <= getShortfallSec(production, previous, other);
  return previous.change.dresserIds.includes(dresserId) && clashes.every(isKnownClash) ? 'noWorse' : 'worse';
}

function getStationFit({ production, previous, next, ignoredId, capacity }: Revision): Fit {
  const { id, stationId } = next.change;
  if (stationId === null) return 'free';
  const held = getHeldInterval(next);
  const others = listHolders(production, 'station', stationId, held, [id, ignoredId]).map(getHeldInterval);
  const otherCapacity = (capacity ?? getCapacity(production, 'station', stationId)) - 1;
  const fullIntervals = findOverloads(others, otherCapacity).filter((full) => isOverlapping(full, held));
  if (fullIntervals.length === 0) return 'free';
  if (stationId !== previous.change.stationId || capacity !== undefined) return 'worse';
  const wasBooked = (full: Interval): boolean =>
    Math.max(full.startSec, held.startSec) >= previous.startSec &&
    Math.min(full.endSec, held.endSec) <= previous.endSec;
  return next.change.waitSec === previous.change.waitSec || fullIntervals.every(wasBooked)
    ? 'noWorse'
    : 'worse';
}

/** `candidate` is a timed change of `production` with another team, station or turn. */
export function getFit(production: Production, candidate: QuickChange, options: FitOptions = {}): Fit {
  const stored = findChange(production, candidate.id);
  const previous = stored && getBooking(production, stored);
  const next = getBooking(production, candidate);
  if (!previous || !next)
    throw new Error(`candidate ${candidate.id} is not a timed change of the production`);
  const revision = { ...options, production, previous, next };
  const fits = candidate.dresserIds.map((id) => getDresserFit(revision, id));
  if (fits.includes('worse')) return 'worse';
  const stationFit = getStationFit(revision);
  return stationFit === 'free' && fits.includes('noWorse') ? 'noWorse' : stationFit;
}
