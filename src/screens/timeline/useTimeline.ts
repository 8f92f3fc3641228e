import { useMemo, useState } from 'react';
import type { RootParams } from '../../commands/routes';
import type { Production } from '../../production/schema';
import type { Interval } from '../../schedule/intervals';
import type { ResourceType } from '../../schedule/schedule';
import { buildLanes, clipLanes, type Lane } from '../../timeline/lanes';
import { listProblems } from '../../timeline/problems';
import { focusViewport, getShowBounds, panViewport, zoomViewport } from '../../timeline/viewport';

const MAX_IDLE_LANE_COUNT = 12;

type State = RootParams['Timeline'] & { problem?: { index: number; text: string; production: Production } };

export type Timeline = {
  production: Production;
  laneType: ResourceType;
  viewport: Interval;
  /** Clipped to `viewport`. */
  lanes: Lane[];
  /** Describes the problem that `showNextProblem` moved to. Empty after any other move or an edit. */
  problemText: string;
  setLaneType: (laneType: ResourceType) => void;
  zoomBy: (scale: number) => void;
  panBy: (fraction: number) => void;
  focusOn: (target: Interval, laneType?: ResourceType) => void;
  showWholeShow: () => void;
  showNextProblem: () => void;
};

export function useTimeline(production: Production, initialState: State): Timeline {
  const [state, setState] = useState(initialState);
  const { laneType } = state;
  const bounds = getShowBounds(production);
  const viewport = state.viewport ?? bounds;
  const allLanes = useMemo(() => buildLanes(production, laneType), [production, laneType]);
  const lanes = useMemo(() => clipLanes(allLanes, viewport, MAX_IDLE_LANE_COUNT), [allLanes, viewport]);
  const problem = state.problem?.production === production ? state.problem : undefined;

  function moveViewport(move: (current: Interval) => Interval | null): void {
    setState((current) => ({ laneType: current.laneType, viewport: move(current.viewport ?? bounds) }));
  }

  return {
    production,
    laneType,
    viewport,
    lanes,
    problemText: problem?.text ?? '',
    setLaneType: (nextLaneType) => setState({ ...state, laneType: nextLaneType }),
    zoomBy: (scale) => moveViewport((current) => zoomViewport(current, scale, bounds)),
    panBy: (fraction) => moveViewport((current) => panViewport(current, fraction, bounds)),
    focusOn: (target, nextLaneType = laneType) =>
      setState({ laneType: nextLaneType, viewport: focusViewport(target, bounds) }),
    showWholeShow: () => moveViewport(() => null),
    showNextProblem() {
      const problems = listProblems(production);
      if (problems.length === 0) {
        setState({ ...state, problem: { index: 0, text: 'No conflicts or overruns', production } });
        return;
      }
      const index = problem
        ? (problem.index + 1) % problems.length
        : Math.max(
            0,
            problems.findIndex(({ startSec }) => startSec >= viewport.startSec),
          );
      const next = problems[index];
      const text = `Problem ${index + 1} of ${problems.length}. ${next.description}.`;
      setState({
        laneType: next.laneType ?? laneType,
        viewport: focusViewport(next, bounds),
        problem: { index, text, production },
      });
    },
  };
}
