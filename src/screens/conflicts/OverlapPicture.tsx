import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useOpenChange } from '../../commands/useOpenChange';
import { StepBar } from '../../components/StepBar';
import { formatOptionalClock } from '../../format/showClock';
import { getChangeName, getPerformerLabel } from '../../production/changeNames';
import type { Production, QuickChange } from '../../production/schema';
import type { ConflictPair } from '../../schedule/conflicts';
import type { Interval } from '../../schedule/intervals';
import { getBooking } from '../../schedule/schedule';
import { formatTotal } from '../../schedule/timingText';
import { getBlockEndSec } from '../../timeline/blocks';
import { getSpanSec } from '../../timeline/viewport';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStyleHook, MAX_BAR_FONT_SCALE, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const MAX_TRAILING_SEC = 120;

function getPlacement(interval: Interval, extent: Interval): ViewStyle {
  const toPercentage = (seconds: number): `${number}%` => `${(100 * seconds) / getSpanSec(extent)}%`;
  return {
    left: toPercentage(interval.startSec - extent.startSec),
    width: toPercentage(getSpanSec(interval)),
  };
}

/** `changes` may have proposed turns. The overlap of `pair` is tinted. */
type Props = { production: Production; changes: readonly QuickChange[]; pair: ConflictPair };

/** The step bars of several changes on one clock. Each row opens its change. */
export function OverlapPicture({ production, changes, pair }: Props): ReactElement {
  const styles = useStyles();
  const openChange = useOpenChange();
  const bookings = changes.flatMap((change) => getBooking(production, change) ?? []);
  const startSec = Math.min(...bookings.map(({ window }) => window.startSec));
  const lastWorkEndSec = Math.max(...bookings.map(({ work }) => work.endSec));
  const endSec = Math.max(...bookings.map(getBlockEndSec));
  // A long window is cropped, or it would shrink the steps to a sliver.
  const extent = { startSec, endSec: Math.min(endSec, lastWorkEndSec + MAX_TRAILING_SEC) };
  const overlap = { startSec: pair.startSec, endSec: pair.startSec + pair.overlapSec };
  return (
    <View>
      {bookings.map((booking) => {
        const { change, timing, window } = booking;
        return (
          <Touchable
            key={change.id}
            label={`Open ${getChangeName(production, change)}`}
            onPress={() => openChange(change)}
            style={styles.row}
          >
            <View style={styles.name}>
              <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {getPerformerLabel(production, change)}
              </Text>
              <Text
                variant="footnote"
                color="muted"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {`${formatTotal(timing, '?')} of ${formatOptionalClock(timing.windowLengthSec)}`}
              </Text>
            </View>
            <View style={styles.plot}>
              <View style={[styles.overlap, getPlacement(overlap, extent)]} />
              <View
                style={getPlacement({ startSec: window.startSec, endSec: getBlockEndSec(booking) }, extent)}
              >
                <StepBar timing={timing} spans={[{ startSec: 0, endSec: timing.totalSec }]} />
              </View>
            </View>
            <Icon name="chevron-forward" color="muted" size={16} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  name: { width: 92 },
  plot: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', overflow: 'hidden' },
  overlap: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.dangerSoft },
}));
