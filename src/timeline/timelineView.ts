import type { Production } from '../production/schema';
import { getOverlapSec, type Interval } from '../schedule/intervals';
import type { ResourceType } from '../schedule/schedule';
import { comparePositions, listProblems, type ProblemPosition } from './problems';
import { FOCUS_SPAN_SEC, focusViewport, getShowBounds } from './viewport';

export type TimelineView = {
  laneType: ResourceType;
  /** Null is the whole show. */
  viewport: Interval | null;
  /** The last problem shown. It outlives that problem, so that the next one follows it after an edit. */
  cursor?: ProblemPosition;
};

export const WHOLE_SHOW_VIEW: TimelineView = { laneType: 'dresser', viewport: null };

export function createFocusedView(
  production: Production,
  target: Interval,
  laneType: ResourceType,
): TimelineView {
  return { laneType, viewport: focusViewport(target, getShowBounds(production)) };
}

/** True when `cursor` is so far outside `viewport` that no zoom of its focused view leads there. */
function hasLeftCursor(viewport: Interval, cursor: ProblemPosition): boolean {
  return -getOverlapSec(viewport, cursor) > FOCUS_SPAN_SEC / 2;
}

/** Moves to the problem after the cursor, or after the start of a viewport that has left it. The first follows the last. */
export function showNextProblem(production: Production, view: TimelineView): TimelineView {
  const problems = listProblems(production);
  if (problems.length === 0) return view;
  const viewport = view.viewport ?? getShowBounds(production);
  const { cursor } = view;
  const following =
    cursor && !hasLeftCursor(viewport, cursor)
      ? problems.find((problem) => comparePositions(problem, cursor) > 0)
      : problems.find((problem) => problem.startSec >= viewport.startSec);
  const { key, startSec, endSec, laneType } = following ?? problems[0];
  const nextCursor = { key, startSec, endSec };
  return { ...createFocusedView(production, nextCursor, laneType), cursor: nextCursor };
}
