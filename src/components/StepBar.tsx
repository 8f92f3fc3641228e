import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { getTiming, type TimingInput } from '../schedule/timing';
import { Hatch } from '../ui/Hatch';
import { createStyleHook } from '../ui/theme';

/** Segments are the steps, the track is the window, and the part beyond the window is hatched. */
export function StepBar({ change }: { change: TimingInput }): ReactElement {
  const styles = useStyles();
  const { totalSec, bufferSec } = getTiming(change);
  const scaleSec = Math.max(totalSec, change.windowLengthSec ?? 0, 1);
  const toWidth = (seconds: number): DimensionValue => `${(100 * seconds) / scaleSec}%`;
  return (
    <View aria-hidden style={styles.track}>
      {change.steps.map(({ durationSec }, index) =>
        durationSec ? <View key={index} style={[styles.segment, { width: toWidth(durationSec) }]} /> : null,
      )}
      {bufferSec !== null && bufferSec < 0 && (
        <Hatch style={[styles.overrun, { width: toWidth(-bufferSec) }]} />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    flexDirection: 'row',
    height: 8,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  segment: { backgroundColor: colors.accent, borderRightWidth: 1.5, borderColor: colors.surface },
  overrun: { position: 'absolute', top: 0, bottom: 0, right: 0, minWidth: 8 },
}));
