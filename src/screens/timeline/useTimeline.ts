import { useState } from 'react';
import type { Production } from '../../production/schema';
import type { Interval } from '../../schedule/intervals';
import { listVisibleLanes, type VisibleLane } from '../../timeline/laneLayout';
import { buildLanes } from '../../timeline/lanes';
import { listProblems, type Problem } from '../../timeline/problems';
import type { TimelineView } from '../../timeline/timelineView';
import { clampViewport, getShowBounds } from '../../timeline/viewport';

export type Timeline = {
  production: Production;
  view: TimelineView;
  bounds: Interval;
  /** `view.viewport`, inside `bounds`. */
  viewport: Interval;
  lanes: VisibleLane[];
  problems: Problem[];
  /** The problem at `view.cursor`, unless an edit has cleared it. */
  currentProblem: Problem | undefined;
  setView: (view: TimelineView) => void;
  setViewport: (viewport: Interval | null) => void;
};

export function useTimeline(production: Production, initialView: TimelineView): Timeline {
  const [view, setView] = useState(initialView);
  const bounds = getShowBounds(production);
  const viewport = view.viewport ? clampViewport(view.viewport, bounds) : bounds;
  const problems = listProblems(production);
  const currentProblem = problems.find(({ key }) => key === view.cursor?.key);
  return {
    production,
    view,
    bounds,
    viewport,
    lanes: listVisibleLanes(buildLanes(production, view.laneType), viewport, currentProblem),
    problems,
    currentProblem,
    setView,
    setViewport: (nextViewport) => setView((current) => ({ ...current, viewport: nextViewport })),
  };
}
