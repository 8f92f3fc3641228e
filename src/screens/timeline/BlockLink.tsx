import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { joinParts } from '../../format/text';
import { getRecordName } from '../../production/records';
import type { Production } from '../../production/schema';
import { describeBlock } from '../../timeline/blocks';
import type { StackedBlock } from '../../timeline/laneLayout';
import { Hatch } from '../../ui/Hatch';
import { acceptTap } from '../../ui/tapGuard';
import { Text } from '../../ui/Text';
import { createStyleHook } from '../../ui/theme';
import { getVisibleBox, type PlotScale } from './plotScale';
import type { RowMetrics } from './rowMetrics';

type Props = {
  production: Production;
  block: StackedBlock;
  scale: PlotScale;
  metrics: RowMetrics;
  onPress: () => void;
};

/** The label, overrun and touch target that lie over a block's bars. */
export function BlockLink({ production, block, scale, metrics, onPress }: Props): ReactElement {
  const styles = useStyles();
  const { rowHeight, centerY, barHeight } = metrics;
  const { change, window } = block.booking;
  const top = block.rowIndex * rowHeight;
  const overrunBox = getVisibleBox(scale, { startSec: window.endSec, endSec: block.endSec });
  return (
    <>
      {overrunBox.width > 0 && (
        <Hatch
          style={[styles.overrun, overrunBox, { top: top + centerY - barHeight / 2, height: barHeight }]}
        />
      )}
      <Pressable
        role="link"
        aria-label={describeBlock(production, block) + (block.isMarked ? ', in this problem' : '')}
        onPress={(event) => acceptTap(event) && onPress()}
        style={({ pressed }) => [
          styles.link,
          getVisibleBox(scale, block),
          { top, height: rowHeight },
          block.isMarked && styles.marked,
          pressed && styles.pressed,
        ]}
      >
        <Text variant="small" color={block.isConflicted ? 'danger' : 'text'} numberOfLines={1}>
          {joinParts([getRecordName(production, 'performer', change.performerId), change.cueLabel])}
        </Text>
      </Pressable>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  overrun: { position: 'absolute' },
  link: { position: 'absolute', padding: 1, borderRadius: 6, borderWidth: 2, borderColor: 'transparent' },
  marked: { borderColor: colors.text },
  pressed: { borderColor: colors.accent },
}));
