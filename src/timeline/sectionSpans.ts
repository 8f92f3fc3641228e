import { memoizeByLists } from '../production/memoize';
import type { Interval } from '../schedule/intervals';
import { getSchedule, SCHEDULE_LISTS } from '../schedule/schedule';
import { groupBySection } from '../schedule/sections';
import { getShowBounds } from './viewport';

export type SectionSpan = Interval & { section: string };

/** A section runs from its first exit to the first exit of the next section. */
export const getSectionSpans = memoizeByLists(SCHEDULE_LISTS, (production): SectionSpan[] => {
  const bookingsByExit = [...getSchedule(production).bookings].sort(
    (first, second) => first.window.startSec - second.window.startSec,
  );
  const groups = groupBySection(bookingsByExit, ({ change }) => change.section);
  const startsSec = groups.map(({ items }) => items[0].window.startSec);
  return groups
    .map(({ section }, index) => ({
      section,
      startSec: startsSec[index],
      endSec: startsSec.at(index + 1) ?? getShowBounds(production).endSec,
    }))
    .filter(({ section }) => section !== '');
});
