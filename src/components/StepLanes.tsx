import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SELF_OWNER_ID, type Production, type Step } from '../production/schema';
import { getLaneName } from '../schedule/laneNames';
import { listStepLanes } from '../schedule/stepLanes';
import type { Timing } from '../schedule/timing';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { StepBar } from './StepBar';

type Props = {
  production: Production;
  performerId: string | null;
  /** The steps that `timing` was computed from. */
  steps: readonly Pick<Step, 'ownerId'>[];
  timing: Timing;
};

/** A step bar for each person, or a single one when no step names anybody. */
export function StepLanes({ production, performerId, steps, timing }: Props): ReactElement {
  const lanes = listStepLanes(steps);
  if (lanes.every((lane) => lane.ownerId === null)) return <StepBar timing={timing} />;
  const walkingLane = lanes.find((lane) => lane.ownerId === SELF_OWNER_ID) ?? lanes.at(-1);
  return (
    <Column aria-hidden gap="none">
      {lanes.map((lane) => (
        <Row key={lane.ownerId}>
          <Text variant="small" color="muted" numberOfLines={1} style={styles.name}>
            {getLaneName(production, performerId, lane.ownerId)}
          </Text>
          <Column grows>
            <StepBar
              timing={timing}
              spans={lane.stepIndexes.map((index) => timing.stepSpans[index])}
              hidesWalks={lane !== walkingLane}
            />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ name: { width: 64 } });
