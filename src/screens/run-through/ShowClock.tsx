import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useElapsedSec } from '../../commands/useElapsedSec';
import { formatClock } from '../../format/showClock';
import { isRunning, type Stopwatch } from '../../rehearsal/stopwatch';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';

export function ShowClock({ stopwatch, isLarge }: { stopwatch: Stopwatch; isLarge?: boolean }): ReactElement {
  const elapsedSec = useElapsedSec(stopwatch);
  return (
    <Text
      role="timer"
      isCentered
      variant={isLarge ? 'clock' : 'display'}
      color={isRunning(stopwatch) ? 'text' : 'warning'}
      maxFontSizeMultiplier={1}
      style={styles.clock}
    >
      {formatClock(elapsedSec)}
    </Text>
  );
}

const styles = StyleSheet.create({ clock: { flexShrink: 0, paddingEnd: SPACE.md } });
