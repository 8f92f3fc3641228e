import type { ReactElement } from 'react';
import { useOpenChange } from '../../commands/useOpenChange';
import type { Production } from '../../production/schema';
import type { Warning } from '../../schedule/warnings';
import { describeWarning, WARNING_TITLES } from '../../schedule/warningText';
import { TouchableCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

export function WarningCard({
  production,
  warning,
}: {
  production: Production;
  warning: Warning;
}): ReactElement {
  const openChange = useOpenChange();
  const title = WARNING_TITLES[warning.type];
  const description = describeWarning(production, warning);
  return (
    <TouchableCard label={`${title}: ${description}`} onPress={() => openChange(warning.changes[0])}>
      <Row>
        <Icon name="alert-circle" color="warningFill" size={18} />
        <Text variant="strong">{title}</Text>
      </Row>
      <Text color="muted">{description}.</Text>
    </TouchableCard>
  );
}
