import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getPerformerLabel } from '../../production/changeNames';
import { listLabelSlots, type LaneRows } from '../../timeline/laneLayout';
import { Text } from '../../ui/Text';
import { getVisibleBox, type PlotScale } from './plotScale';
import type { Timeline } from './useTimeline';

/** Enough for a short name. */
const MIN_LABEL_WIDTH = 40;

type Props = { timeline: Timeline; rows: LaneRows; scale: PlotScale; rowHeight: number };

/** Labels each block of the overview that has room: by performer, or in a performer's own lane by cue. */
export function BlockLabels({ timeline, rows, scale, rowHeight }: Props): ReactElement[] {
  const { production, view } = timeline;
  return listLabelSlots(rows, scale.viewport)
    .filter((slot) => getVisibleBox(scale, slot).width >= MIN_LABEL_WIDTH)
    .map(({ block, ...slot }) => (
      <Text
        key={block.booking.change.id}
        aria-hidden
        variant="small"
        color={block.isConflicted ? 'danger' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={[styles.label, getVisibleBox(scale, slot), { top: block.rowIndex * rowHeight }]}
      >
        {view.laneType === 'performer'
          ? block.booking.change.cueLabel
          : getPerformerLabel(production, block.booking.change)}
      </Text>
    ));
}

const styles = StyleSheet.create({ label: { position: 'absolute', paddingTop: 3, paddingEnd: 2 } });
