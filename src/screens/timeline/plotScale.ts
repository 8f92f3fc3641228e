import { clamp } from 'es-toolkit/math';
import type { Interval } from '../../schedule/intervals';
import { getSpanSec, listTicks } from '../../timeline/viewport';

const MIN_TICK_SPACING = 54;
/** From this zoom a typical window is wide enough for its label and a tap. */
const MIN_DETAILED_POINTS_PER_SEC = 0.7;

/** Maps show time to the horizontal geometry that the axis and every lane share. */
export type PlotScale = {
  labelWidth: number;
  plotWidth: number;
  isDetailed: boolean;
  ticks: number[];
  /** Clamped to the plot. */
  getX: (timeSec: number) => number;
};

export function createPlotScale(viewport: Interval, width: number): PlotScale {
  const labelWidth = clamp(Math.round(width * 0.21), 60, 120);
  const plotWidth = width - labelWidth;
  const pointsPerSec = plotWidth / getSpanSec(viewport);
  return {
    labelWidth,
    plotWidth,
    isDetailed: pointsPerSec >= MIN_DETAILED_POINTS_PER_SEC,
    ticks: listTicks(viewport, MIN_TICK_SPACING / pointsPerSec),
    getX: (timeSec) => clamp((timeSec - viewport.startSec) * pointsPerSec, 0, plotWidth),
  };
}

/** Returns SVG path data for a rectangle. Many of them are joined into one path. */
export function formatRectangle(x: number, y: number, width: number, height: number): string {
  const roundedWidth = Math.round(width * 4) / 4;
  return `M${Math.round(x * 4) / 4} ${y}h${roundedWidth}v${height}h${-roundedWidth}z`;
}
