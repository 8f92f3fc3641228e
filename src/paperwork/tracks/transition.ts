import { formatClock } from '../../format/showClock';
import { joinParts } from '../../format/text';
import { getChangeName } from '../../production/changeNames';
import { getRecordName } from '../../production/records';
import type { Production, QuickChange } from '../../production/schema';
import { getBooking, getTiming, type ResourceType } from '../../schedule/schedule';
import { getDueSec } from './trackOrder';

/** What lies between a change and `next` on one track. */
export type Transition = {
  next: QuickChange;
  /** From the real end of the change until `next` is due, walking included. Null when not timed. */
  gapSec: number | null;
  /** The dresser's walk to `next`, after any carries. Null when they are there already. */
  walkSec: number | null;
  /** An earlier change of the track that runs on into the gap. */
  unfinished: QuickChange | null;
};

/** Returns when `change` really lets a resource of `type` go, overrun included. */
export function getReleaseSec(
  production: Production,
  change: QuickChange,
  type: ResourceType,
): number | null {
  const booking = getBooking(production, change);
  if (!booking) return null;
  if (type !== 'performer') return booking.releaseSec;
  return booking.window.endSec - Math.min(0, booking.timing.bufferSec ?? 0);
}

/** A turn counts from the performer's arrival, so an untimed walk leaves its time unknown. */
export function isTurnUntimed(production: Production, change: QuickChange): boolean {
  return change.waitSec !== null && getTiming(production, change).walkInSec === null;
}

export function getGapSec(
  production: Production,
  current: QuickChange,
  next: QuickChange,
  type: ResourceType,
): number | null {
  if (type !== 'performer' && (isTurnUntimed(production, current) || isTurnUntimed(production, next)))
    return null;
  const releaseSec = getReleaseSec(production, current, type);
  const dueSec = getDueSec(production, next, type);
  return releaseSec === null || dueSec === null ? null : dueSec - releaseSec;
}

export function describeGap(production: Production, { gapSec, unfinished }: Transition): string {
  if (gapSec === null) return 'gap not timed';
  if (gapSec < 0) return `overlaps this one by ${formatClock(-gapSec)}`;
  if (gapSec === 0) return 'straight after this one';
  return joinParts(
    [
      `${formatClock(gapSec)} after this one`,
      unfinished && `but ${getChangeName(production, unfinished)} is not over`,
    ],
    ', ',
  );
}

/** Returns an empty string when the dresser stays where they are. */
export function describeMove(production: Production, { next, gapSec, walkSec }: Transition): string {
  if (walkSec === null) return '';
  const move = `Move to ${getRecordName(production, 'station', next.stationId)}`;
  if (walkSec === 0) return move;
  const walk = `${formatClock(walkSec)} walk`;
  const dueSec = getDueSec(production, next, 'dresser');
  if (dueSec === null || gapSec === null || gapSec < 0) return `${move} (${walk})`;
  if (gapSec < walkSec) return `${move} at once (${walk}, ${formatClock(walkSec - gapSec)} late)`;
  if (gapSec === walkSec) return `${move} at once (${walk})`;
  return `${move}: leave by ${formatClock(dueSec - walkSec)} (${walk})`;
}
