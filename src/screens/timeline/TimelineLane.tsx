import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useOpenChange } from '../../commands/useOpenChange';
import { formatClock, formatClockRange } from '../../format/showClock';
import { joinParts } from '../../format/text';
import type { Block, Lane } from '../../timeline/lanes';
import { Hatch } from '../../ui/Hatch';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStyleHook, MIN_TARGET_SIZE, SPACE, useColors } from '../../ui/theme';
import { formatRectangle, type PlotScale } from './plotScale';

const MAX_ROW_COUNT = 12;
const OVERVIEW_ROW_HEIGHT = 8;
const OVERVIEW_MIN_BLOCK_WIDTH = 3;
const STACKED_ROW_HEIGHT = 28;

export function describeBlock({ change, startSec, endSec, actualEndSec, isOverlapping }: Block): string {
  const overrunText = actualEndSec > endSec && `overruns by ${formatClock(actualEndSec - endSec)}`;
  return joinParts(
    [
      change.cueLabel,
      formatClockRange(startSec, endSec),
      isOverlapping && 'overlaps another change',
      overrunText,
    ],
    ', ',
  );
}

type BlocksProps = { blocks: Block[]; rowCount: number; scale: PlotScale };

/** Draws any number of blocks as three paths. */
function OverviewBlocks({ blocks, rowCount, scale }: BlocksProps): ReactElement {
  const colors = useColors();
  const paths = { chartFill: '', warningFill: '', danger: '' };
  for (const block of blocks) {
    const x = scale.getX(block.startSec);
    const width = Math.max(OVERVIEW_MIN_BLOCK_WIDTH, scale.getX(block.actualEndSec) - x);
    const timingColor = block.actualEndSec > block.endSec ? 'warningFill' : 'chartFill';
    paths[block.isOverlapping ? 'danger' : timingColor] += formatRectangle(
      x,
      block.rowIndex * OVERVIEW_ROW_HEIGHT,
      width,
      OVERVIEW_ROW_HEIGHT - 1,
    );
  }
  return (
    <Svg aria-hidden width={scale.plotWidth} height={rowCount * OVERVIEW_ROW_HEIGHT}>
      <Path d={paths.chartFill} fill={colors.chartFill} />
      <Path d={paths.warningFill} fill={colors.warningFill} />
      <Path d={paths.danger} fill={colors.danger} />
    </Svg>
  );
}

function DetailedBlocks({ blocks, rowCount, scale }: BlocksProps): ReactElement {
  const styles = useStyles();
  const openChange = useOpenChange();
  const rowHeight = rowCount > 1 || blocks.length === 0 ? STACKED_ROW_HEIGHT : MIN_TARGET_SIZE;
  return (
    <View style={{ width: scale.plotWidth, height: rowCount * rowHeight }}>
      {blocks.map((block) => {
        const left = scale.getX(block.startSec);
        const windowWidth = scale.getX(block.endSec) - left;
        const overrunWidth = scale.getX(block.actualEndSec) - left - windowWidth;
        return (
          <Pressable
            key={block.change.id}
            role="link"
            aria-label={describeBlock(block)}
            onPress={() => openChange(block.change)}
            style={({ pressed }) => [
              styles.block,
              { left, top: block.rowIndex * rowHeight, height: rowHeight },
              pressed && styles.pressed,
            ]}
          >
            <View style={[styles.window, block.isOverlapping && styles.overlapping, { width: windowWidth }]}>
              <Text
                variant="small"
                color={block.isOverlapping ? 'onDanger' : 'accent'}
                numberOfLines={1}
                style={styles.blockLabel}
              >
                {block.change.cueLabel}
              </Text>
            </View>
            {overrunWidth > 0 && <Hatch style={{ width: overrunWidth }} />}
          </Pressable>
        );
      })}
    </View>
  );
}

export function TimelineLane({ lane, scale }: { lane: Lane; scale: PlotScale }): ReactElement {
  const styles = useStyles();
  const blocks = lane.blocks.filter((block) => block.rowIndex < MAX_ROW_COUNT);
  const rowCount = blocks.reduce((count, block) => Math.max(count, block.rowIndex + 1), 1);
  const Blocks = scale.isDetailed ? DetailedBlocks : OverviewBlocks;
  return (
    <Row gap="none" style={styles.lane}>
      <View style={[styles.laneLabel, { width: scale.labelWidth }]}>
        <Text variant="small" numberOfLines={2}>
          {lane.name}
        </Text>
        {blocks.length < lane.blocks.length && (
          <Text variant="small" color="danger">
            +{lane.blocks.length - blocks.length} more
          </Text>
        )}
      </View>
      <Blocks blocks={blocks} rowCount={rowCount} scale={scale} />
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  lane: { minHeight: 24, paddingVertical: 2, borderTopWidth: 1, borderColor: colors.border },
  laneLabel: { paddingRight: SPACE.xs },
  block: { position: 'absolute', flexDirection: 'row', paddingVertical: 2 },
  pressed: { opacity: 0.6 },
  window: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 5,
    borderWidth: 1,
    borderColor: colors.chartFill,
    backgroundColor: colors.accentSoft,
  },
  overlapping: { borderColor: colors.surface, backgroundColor: colors.dangerFill },
  blockLabel: { marginLeft: 3 },
}));
