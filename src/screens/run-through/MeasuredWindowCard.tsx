import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUpdateRun } from '../../commands/useRunThrough';
import { BufferBadge } from '../../components/changeParts';
import { getChangeName } from '../../production/changeNames';
import type { Production } from '../../production/schema';
import { selectWindows, type MeasuredWindow } from '../../rehearsal/measuredWindows';
import {
  describeMeasuredTimes,
  describePlannedTimes,
  WINDOW_WARNING_MESSAGES,
} from '../../rehearsal/runText';
import { getTiming } from '../../schedule/schedule';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { CheckboxRow } from '../../ui/OptionRow';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useShowMarkMenu } from './useShowMarkMenu';

type Props = { production: Production; measured: MeasuredWindow };

export function MeasuredWindowCard({ production, measured }: Props): ReactElement {
  const updateRun = useUpdateRun();
  const showMarkMenu = useShowMarkMenu(production);
  const { warning, isSelected } = measured;
  const changeName = getChangeName(production, measured.change);
  return (
    <Card style={styles.card}>
      <Row>
        <Column grows>
          {measured.isSelectable ? (
            <CheckboxRow
              isHeading
              label={changeName}
              isChecked={isSelected}
              onPress={() => updateRun((run) => selectWindows(run, [measured], !isSelected))}
            />
          ) : (
            <Text variant="heading">{changeName}</Text>
          )}
        </Column>
        <IconButton
          icon="create-outline"
          label={`Mend ${changeName}`}
          onPress={() => showMarkMenu(measured)}
        />
      </Row>
      <Row wraps spreads>
        <Text variant="strong">{describeMeasuredTimes(measured)}</Text>
        {warning !== 'outOfRange' && <BufferBadge timing={getTiming(production, measured.measuredChange)} />}
      </Row>
      <Text color="muted">{describePlannedTimes(measured)}</Text>
      {warning && <Notice tone="warning" text={WINDOW_WARNING_MESSAGES[warning]} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.xs, paddingTop: SPACE.xs } });
