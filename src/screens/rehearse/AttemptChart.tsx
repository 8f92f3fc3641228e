import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatClock } from '../../format/showClock';
import type { Attempt } from '../../production/attemptSchema';
import { getAttemptTotalSec } from '../../rehearsal/attempts';
import { Hatch } from '../../ui/Hatch';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStyleHook } from '../../ui/theme';

const PLOT_HEIGHT = 90;
/** A line above this multiple of the tallest bar would flatten the bars, so it is omitted. */
const MAX_LINE_RATIO = 2;

type Props = { attempts: readonly Attempt[]; availableSec: number | null };

/** One bar for each attempt, oldest first, against a line at `availableSec`. */
export function AttemptChart({ attempts, availableSec }: Props): ReactElement {
  const styles = useStyles();
  const totalsSec = attempts.map(getAttemptTotalSec);
  const hasLine = availableSec !== null && availableSec <= MAX_LINE_RATIO * Math.max(...totalsSec);
  const limitSec = hasLine ? Math.max(0, availableSec) : null;
  const pointsPerSec = PLOT_HEIGHT / Math.max(1, limitSec ?? 0, ...totalsSec);
  const caption =
    limitSec === null
      ? 'Seconds for each try.'
      : `Seconds for each try. The line is the ${formatClock(limitSec)} allowed.`;
  return (
    <Column accessible role="img" aria-label={`${caption} Oldest first: ${totalsSec.join(', ')}`} gap="xs">
      <Row gap="xs" style={styles.plot}>
        {totalsSec.map((totalSec, index) => (
          <View
            key={index}
            style={[styles.slot, styles.bar, { height: Math.max(2, totalSec * pointsPerSec) }]}
          >
            {limitSec !== null && totalSec > limitSec && (
              <Hatch style={{ height: (totalSec - limitSec) * pointsPerSec }} />
            )}
          </View>
        ))}
        {limitSec !== null && <View style={[styles.limitLine, { bottom: limitSec * pointsPerSec }]} />}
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
  limitLine: { position: 'absolute', left: 0, right: 0, height: 1.5, backgroundColor: colors.accent },
}));
