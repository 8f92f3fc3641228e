/** One scene, number or interval. */
export type Scene = {
  name: string;
  section: string;
  page: string;
  lengthSec: number | null;
  isInterval: boolean;
};

/** Who a row of a chart is about. Either name may be empty. */
export type Part = { performer: string; character: string };

/** One part on stage in one scene. An empty `look` defaults to the character, or else to the scene. */
export type Appearance = Part & { sceneIndex: number; look: string; pieces: string[] };

export type ChartType = 'looks' | 'marks' | 'costumePlot' | 'runningOrder';

/** Who is on in which scene, independent of the layout of the sheet. */
export type Chart = {
  type: ChartType;
  /** In running order. */
  scenes: Scene[];
  /** In row order, which is also the order of a performer's looks within one scene. */
  appearances: Appearance[];
  /** True when no heading says which names are performers and which are characters. */
  hasAmbiguousNames: boolean;
  /** The same cells read with rows and columns exchanged, where that is nearly as plausible. */
  transposed?: Chart;
  /** What was skipped or assumed, in the user's words. */
  problems: string[];
  /** Set instead of scenes and appearances when the chart passes a limit. */
  limitMessage?: string;
};

/** Concatenates consecutive parts of one show, such as a sheet for each act. `charts` must not be empty. */
export function joinCharts(charts: readonly Chart[]): Chart {
  if (charts.length === 1) return charts[0];
  let sceneCount = 0;
  const appearances = charts.flatMap((chart) => {
    const offset = sceneCount;
    sceneCount += chart.scenes.length;
    return chart.appearances.map((appearance) => ({
      ...appearance,
      sceneIndex: appearance.sceneIndex + offset,
    }));
  });
  return {
    type: charts[0].type,
    limitMessage: charts.find((chart) => chart.limitMessage)?.limitMessage,
    scenes: charts.flatMap((chart) => chart.scenes),
    appearances,
    hasAmbiguousNames: charts.some((chart) => chart.hasAmbiguousNames),
    problems: [...new Set(charts.flatMap((chart) => chart.problems))],
  };
}
