import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { formatClock } from '../../format/showClock';
import { getDresserDemand } from '../../planning/demand';
import { isOverlapping } from '../../schedule/intervals';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { formatRectangle, type PlotScale } from './plotScale';
import type { Timeline } from './useTimeline';

const TICK_LABEL_WIDTH = 50;
const MARKER_HEIGHT = 10;
const DEMAND_HEIGHT = 56;
const COLUMN_WIDTH = 2;

/** The show clock above a histogram of dressers needed. Demand above the crew's size is red. */
export function TimelineAxis({
  timeline: { production, viewport },
  scale,
}: {
  timeline: Timeline;
  scale: PlotScale;
}): ReactElement {
  const colors = useColors();
  const { segments, peak } = getDresserDemand(production);
  const crewCount = production.dressers.length;
  const getY = (count: number): number =>
    Math.round(
      DEMAND_HEIGHT -
        (count / Math.max(peak?.dresserCount ?? 1, crewCount)) * (DEMAND_HEIGHT - MARKER_HEIGHT),
    );

  const columnCounts = new Array<number>(Math.ceil(scale.plotWidth / COLUMN_WIDTH)).fill(0);
  for (const segment of segments.filter((candidate) => isOverlapping(candidate, viewport))) {
    const endIndex = scale.getX(segment.endSec) / COLUMN_WIDTH;
    for (let index = Math.floor(scale.getX(segment.startSec) / COLUMN_WIDTH); index < endIndex; index += 1) {
      columnCounts[index] = Math.max(columnCounts[index], segment.dresserCount);
    }
  }
  const formatColumnsAbove = (baseCount: number): string =>
    columnCounts
      .map((count, index) =>
        count > baseCount
          ? formatRectangle(index * COLUMN_WIDTH, getY(count), COLUMN_WIDTH, getY(baseCount) - getY(count))
          : '',
      )
      .join('');

  return (
    <View aria-hidden>
      <View style={[styles.ticks, { marginLeft: scale.labelWidth }]}>
        {scale.ticks
          .filter((tick) => scale.getX(tick) + TICK_LABEL_WIDTH <= scale.plotWidth)
          .map((tick) => (
            <Text
              key={tick}
              variant="small"
              color="muted"
              style={[styles.tick, { left: scale.getX(tick), borderColor: colors.inputBorder }]}
            >
              {formatClock(tick)}
            </Text>
          ))}
      </View>
      <Row gap="none">
        <Text variant="small" color="muted" style={{ width: scale.labelWidth }}>
          Dressers needed
        </Text>
        <Svg width={scale.plotWidth} height={DEMAND_HEIGHT}>
          <Path d={formatColumnsAbove(0)} fill={colors.chartFill} />
          <Path d={formatColumnsAbove(crewCount)} fill={colors.danger} />
          <Path d={`M0 ${getY(crewCount)}H${scale.plotWidth}`} stroke={colors.muted} strokeDasharray="2 3" />
          {peak && isOverlapping(peak, viewport) && (
            <Path
              d={`M${scale.getX((peak.startSec + peak.endSec) / 2)} ${getY(peak.dresserCount) - 1}l-6 -9h12z`}
              fill={colors.text}
            />
          )}
        </Svg>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  ticks: { height: 20 },
  tick: { position: 'absolute', paddingLeft: 3, borderLeftWidth: 1 },
});
