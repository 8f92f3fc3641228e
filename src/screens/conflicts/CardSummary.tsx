import type { ReactElement } from 'react';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

/** `label` is what a screen reader says. */
type Props = { label: string; title: string; badgeText: string; detail: string; onPress: () => void };

/** The head of a problem's card. */
export function CardSummary({ label, title, badgeText, detail, onPress }: Props): ReactElement {
  return (
    <Touchable label={label} onPress={onPress}>
      <Row wraps spreads gap="xs">
        <Text variant="strong" numberOfLines={4}>
          {title}
        </Text>
        <Badge tone="danger" text={badgeText} />
      </Row>
      <Text variant="caption" color="muted">
        {detail}
      </Text>
    </Touchable>
  );
}
