import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { Interval } from '../schedule/intervals';
import type { Timing } from '../schedule/timing';
import { Hatch } from '../ui/Hatch';
import { createStyleHook } from '../ui/theme';

/** Positions the seconds `startSec` to `endSec` after the exit on a track that spans the window and any overrun. */
function getPlacement(
  { leadSec, totalSec, walkOutSec, windowLengthSec }: Timing,
  startSec: number,
  endSec: number,
): ViewStyle {
  const scaleSec = Math.max(leadSec + totalSec + (walkOutSec ?? 0), windowLengthSec ?? 0, 1);
  return { left: `${(100 * startSec) / scaleSec}%`, width: `${(100 * (endSec - startSec)) / scaleSec}%` };
}

/** `spans` defaults to every step. */
type Props = { timing: Timing; spans?: readonly Interval[]; hidesWalks?: boolean };

/** Segments are the steps, pale ones the walks, the track is the window, and the part beyond it is hatched. */
export function StepBar({ timing, spans, hidesWalks }: Props): ReactElement {
  const styles = useStyles();
  const { leadSec, totalSec, walkInSec, walkOutSec, windowLengthSec, isOverrun } = timing;
  const workEndSec = leadSec + totalSec;
  const entranceSec = workEndSec + (walkOutSec ?? 0);
  return (
    <View aria-hidden style={styles.track}>
      {walkInSec && !hidesWalks ? (
        <View style={[styles.part, styles.walk, getPlacement(timing, 0, walkInSec)]} />
      ) : null}
      {(spans ?? timing.stepSpans).map(({ startSec, endSec }, index) =>
        endSec > startSec ? (
          <View
            key={index}
            style={[styles.part, styles.step, getPlacement(timing, leadSec + startSec, leadSec + endSec)]}
          />
        ) : null,
      )}
      {walkOutSec && !hidesWalks ? (
        <View style={[styles.part, styles.walk, getPlacement(timing, workEndSec, entranceSec)]} />
      ) : null}
      {isOverrun && (
        <Hatch
          style={[
            styles.part,
            styles.overrun,
            { width: getPlacement(timing, windowLengthSec ?? 0, entranceSec).width },
          ]}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.track },
  part: { position: 'absolute', top: 0, bottom: 0 },
  step: { backgroundColor: colors.accent, borderRightWidth: 1.5, borderColor: colors.surface },
  walk: { backgroundColor: colors.chartFill },
  overrun: { right: 0, minWidth: 8 },
}));
