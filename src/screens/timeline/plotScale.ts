import { clamp } from 'es-toolkit/math';
import type { ViewStyle } from 'react-native';
import type { Interval } from '../../schedule/intervals';
import { getSpanSec } from '../../timeline/viewport';

/** In a right-to-left locale React Native reads `left` as `start`, but mirrors no SVG path, transform or gesture. */
export const LEFT_TO_RIGHT: ViewStyle = { direction: 'ltr' };

/** From this zoom a typical window is wide enough for its label and a tap. */
const MIN_DETAILED_POINTS_PER_SEC = 0.7;

/** Maps show time to the horizontal geometry that the axis and every lane share. */
export type PlotScale = {
  viewport: Interval;
  /** The time that is drawn: the viewport, and what one drag can bring into it. */
  overscan: Interval;
  labelWidth: number;
  /** The width of `viewport`. */
  plotWidth: number;
  /** The width of `overscan`. */
  canvasWidth: number;
  pointsPerSec: number;
  isDetailed: boolean;
  /** Measured from the start of `overscan`, and clamped to it. */
  getX: (timeSec: number) => number;
};

export function createPlotScale(
  viewport: Interval,
  bounds: Interval,
  width: number,
  labelWidth = clamp(Math.round(width * 0.21), 60, 120),
): PlotScale {
  const plotWidth = width - labelWidth;
  const spanSec = getSpanSec(viewport);
  const pointsPerSec = plotWidth / spanSec;
  const overscan = {
    startSec: Math.max(bounds.startSec, viewport.startSec - spanSec),
    endSec: Math.min(bounds.endSec, viewport.endSec + spanSec),
  };
  const canvasWidth = getSpanSec(overscan) * pointsPerSec;
  return {
    viewport,
    overscan,
    labelWidth,
    plotWidth,
    canvasWidth,
    pointsPerSec,
    isDetailed: pointsPerSec >= MIN_DETAILED_POINTS_PER_SEC,
    getX: (timeSec) => clamp((timeSec - overscan.startSec) * pointsPerSec, 0, canvasWidth),
  };
}

/** Returns the position of the part of `interval` that lies in the viewport. */
export function getVisibleBox(
  { viewport, getX }: PlotScale,
  interval: Interval,
): { left: number; width: number } {
  const left = getX(Math.max(interval.startSec, viewport.startSec));
  return { left, width: getX(Math.min(interval.endSec, viewport.endSec)) - left };
}

const MIN_BAR_WIDTH = 2;

/** Returns SVG path data for a bar over `interval`. Many of them are joined into one path. */
export function formatBar({ getX }: PlotScale, interval: Interval, top: number, height: number): string {
  const left = getX(interval.startSec);
  const exactWidth = getX(interval.endSec) - left;
  if (exactWidth <= 0) return '';
  const width = Math.round(Math.max(MIN_BAR_WIDTH, exactWidth) * 4) / 4;
  return `M${Math.round(left * 4) / 4} ${top}h${width}v${height}h${-width}z`;
}
