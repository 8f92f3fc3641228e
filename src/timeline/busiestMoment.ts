import { formatCount } from '../format/text';
import { getBookedDemand, getUnavoidableDemand, type DemandSegment } from '../planning/demand';
import { listPresentDressers } from '../production/records';
import type { Production } from '../production/schema';

/** `isShortage` is true when no order of turns lets the dressers who are in fill every team. */
export type BusiestMoment = DemandSegment & { isShortage: boolean; description: string };

/** Returns the worst shortage of dressers, or else the moment at which the most are booked. */
export function findBusiestMoment(production: Production): BusiestMoment | null {
  const presentCount = listPresentDressers(production).length;
  const needed = getUnavoidableDemand(production).peak;
  if (needed && needed.dresserCount > presentCount) {
    const description = `Needs ${formatCount(needed.dresserCount, 'dresser')} even with turns; you have ${presentCount}`;
    return { ...needed, isShortage: true, description };
  }
  const booked = getBookedDemand(production).peak;
  if (!booked) return null;
  const description = `${formatCount(booked.dresserCount, 'dresser')} booked; you have ${presentCount}`;
  return { ...booked, isShortage: false, description };
}
