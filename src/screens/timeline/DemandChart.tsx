import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { getBookedDemand, getUnavoidableDemand, type DemandSegment } from '../../planning/demand';
import { listPresentDressers } from '../../production/records';
import type { Production } from '../../production/schema';
import { isOverlapping } from '../../schedule/intervals';
import { findBusiestMoment } from '../../timeline/busiestMoment';
import { useColors } from '../../ui/theme';
import { formatBar, type PlotScale } from './plotScale';

export const DEMAND_HEIGHT = 48;
const MARKER_HEIGHT = 10;

/** A histogram of dressers booked. The dotted line is the crew, and red is what no order of turns brings below it. */
export function DemandChart({
  production,
  scale,
}: {
  production: Production;
  scale: PlotScale;
}): ReactElement {
  const colors = useColors();
  const booked = getBookedDemand(production);
  const busiest = findBusiestMoment(production);
  const presentCount = listPresentDressers(production).length;
  const maxCount = Math.max(1, presentCount, booked.peak?.dresserCount ?? 0, busiest?.dresserCount ?? 0);
  const getY = (count: number): number =>
    Math.round(DEMAND_HEIGHT - (count / maxCount) * (DEMAND_HEIGHT - MARKER_HEIGHT));
  const formatColumns = (segments: readonly DemandSegment[], baseCount: number): string =>
    segments
      .filter((segment) => segment.dresserCount > baseCount && isOverlapping(segment, scale.overscan))
      .map((segment) => {
        const top = getY(segment.dresserCount);
        return formatBar(scale, segment, top, getY(baseCount) - top);
      })
      .join('');

  return (
    <Svg aria-hidden width={scale.canvasWidth} height={DEMAND_HEIGHT}>
      <Path d={formatColumns(booked.segments, 0)} fill={colors.chartFill} />
      <Path d={formatColumns(getUnavoidableDemand(production).segments, presentCount)} fill={colors.danger} />
      <Path d={`M0 ${getY(presentCount)}H${scale.canvasWidth}`} stroke={colors.muted} strokeDasharray="2 3" />
      {busiest && isOverlapping(busiest, scale.viewport) && (
        <Path d={`M${scale.getX(busiest.startSec)} ${MARKER_HEIGHT - 1}l-6 -9h12z`} fill={colors.text} />
      )}
    </Svg>
  );
}
