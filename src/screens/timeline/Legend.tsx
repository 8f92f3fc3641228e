import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Hatch } from '../../ui/Hatch';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACE, useColors } from '../../ui/theme';
import { PART_COLORS, WALK_HEIGHT, WINDOW_HEIGHT } from './LaneBars';

const SWATCH_SIZE = 12;

/** Without `part` the swatch is hatched. */
type EntryProps = { label: string; part?: keyof typeof PART_COLORS; height?: number };

function Entry({ label, part, height = SWATCH_SIZE }: EntryProps): ReactElement {
  const colors = useColors();
  const size = { width: SWATCH_SIZE, height };
  return (
    <Row gap="xs">
      {part ? (
        <View style={[size, { backgroundColor: colors[PART_COLORS[part]] }]} />
      ) : (
        <Hatch style={size} />
      )}
      <Text variant="small" color="muted">
        {label}
      </Text>
    </Row>
  );
}

export function Legend({ isDetailed }: { isDetailed: boolean }): ReactElement {
  return (
    <Row aria-hidden wraps style={styles.legend}>
      <Entry label="Steps" part="steps" />
      <Entry label="Booked" part="booked" />
      <Entry label="Window" part="window" height={WINDOW_HEIGHT} />
      {isDetailed && <Entry label="Walk" part="walk" height={WALK_HEIGHT} />}
      <Entry label="Conflict" part="conflictSteps" />
      <Entry label="Overrun" part={isDetailed ? undefined : 'overrun'} />
      <Text variant="small">{isDetailed ? 'Tap to open' : 'Tap to zoom'}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ legend: { paddingVertical: SPACE.sm } });
