import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CueLine, PerformerLine } from '../../components/changeParts';
import { formatStepDuration } from '../../format/showClock';
import { joinParts } from '../../format/text';
import { describeStationName, resolveNames } from '../../production/changeNames';
import type { Production, QuickChange } from '../../production/schema';
import { getTiming } from '../../schedule/schedule';
import { describeTeam } from '../../schedule/staffing';
import { describeTotals } from '../../schedule/timingText';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';

type Props = { production: Production; change: QuickChange };

/** Shows every value that was read, steps included, so that a misreading can be seen. */
export function ProposedChangeCard({ production, change }: Props): ReactElement {
  const timing = getTiming(production, change);
  const names = resolveNames(production, change);
  const stepTexts = change.steps.map(
    ({ description, durationSec }) => `${description}: ${formatStepDuration(durationSec, 'not timed')}`,
  );
  const details = joinParts([describeTotals(timing), joinParts(stepTexts), change.notes], '\n');
  return (
    <Card style={styles.card}>
      <CueLine change={change} timing={timing} />
      <PerformerLine names={names} />
      <Text variant="caption">
        {joinParts([describeStationName(names), describeTeam(names.dressers, change.isSelfChange)])}
      </Text>
      <Text variant="caption" color="muted">
        {details}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.xs } });
