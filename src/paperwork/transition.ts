import { formatClock } from '../format/showClock';
import { getRecordName } from '../production/records';
import type { Production, QuickChange } from '../production/schema';
import { getWindow } from '../schedule/schedule';
import { isStationMove } from '../schedule/walks';

/** What follows a change on one person's track. `moveText` is empty when the station stays the same. */
export type Transition = { gapText: string; moveText: string };

export function describeGap(current: QuickChange, next: QuickChange): string {
  const interval = getWindow(current);
  if (!interval || next.windowStartSec === null) return 'gap not timed';
  const gapSec = next.windowStartSec - interval.endSec;
  return gapSec < 0
    ? `starts ${formatClock(-gapSec)} before this one ends`
    : `${formatClock(gapSec)} after this one`;
}

export function buildTransition(
  production: Production,
  current: QuickChange,
  next: QuickChange | undefined,
): Transition {
  if (!next) return { gapText: 'Last change', moveText: '' };
  return {
    gapText: `Next change: ${describeGap(current, next)}`,
    moveText: isStationMove(current, next)
      ? `Move to ${getRecordName(production, 'station', next.stationId)}`
      : '',
  };
}
