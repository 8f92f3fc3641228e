import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatClock } from '../../format/showClock';
import type { QuickChange } from '../../production/schema';
import { getAttemptTotalSec } from '../../rehearsal/attempts';
import { Hatch } from '../../ui/Hatch';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStyleHook } from '../../ui/theme';

const PLOT_HEIGHT = 90;

/** One bar for each attempt, oldest first, against a line at the window length. */
export function AttemptChart({ change }: { change: QuickChange }): ReactElement {
  const styles = useStyles();
  const { windowLengthSec } = change;
  const totalsSec = change.attempts.map(getAttemptTotalSec);
  const pointsPerSec = PLOT_HEIGHT / Math.max(1, windowLengthSec ?? 0, ...totalsSec);
  const caption =
    windowLengthSec === null
      ? 'Seconds for each try.'
      : `Seconds for each try. The line is the ${formatClock(windowLengthSec)} window.`;
  return (
    <Column accessible role="img" aria-label={`${caption} Oldest first: ${totalsSec.join(', ')}`} gap="xs">
      <Row gap="xs" style={styles.plot}>
        {totalsSec.map((totalSec, index) => (
          <View
            key={index}
            style={[styles.slot, styles.bar, { height: Math.max(2, totalSec * pointsPerSec) }]}
          >
            {windowLengthSec !== null && totalSec > windowLengthSec && (
              <Hatch style={{ height: (totalSec - windowLengthSec) * pointsPerSec }} />
            )}
          </View>
        ))}
        {windowLengthSec !== null && (
          <View style={[styles.windowLine, { bottom: windowLengthSec * pointsPerSec }]} />
        )}
      </Row>
      <Row gap="xs">
        {totalsSec.map((totalSec, index) => (
          <Text key={index} isCentered variant="small" style={styles.slot}>
            {totalSec}
          </Text>
        ))}
      </Row>
      <Text variant="caption" color="muted">
        {caption}
      </Text>
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  plot: { height: PLOT_HEIGHT, alignItems: 'flex-end' },
  slot: { flex: 1, maxWidth: 48 },
  bar: {
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.chartFill,
  },
  windowLine: { position: 'absolute', left: 0, right: 0, height: 1.5, backgroundColor: colors.accent },
}));
