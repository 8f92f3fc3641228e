import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useRootNavigation } from '../../commands/routes';
import { summarizeBoard } from '../../planning/boardSummary';
import type { Verdict } from '../../planning/verdict';
import type { Production } from '../../production/schema';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';

/** `verdict` is undefined while it is being worked out. */
type Props = { production: Production; verdict: Verdict | undefined; offersPlan: boolean };

export function VerdictCard({ production, verdict, offersPlan }: Props): ReactElement {
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const { title, detail, isAllClear } = summarizeBoard(production, verdict);
  useAnnouncement(isFocused && verdict ? title : undefined);
  if (isAllClear) return <EmptyState icon="checkmark-done" title={title} />;
  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </Column>
      {offersPlan && (
        <Button
          variant="primary"
          label="Fix dresser conflicts"
          onPress={() => navigation.navigate('DresserPlan', {})}
        />
      )}
    </Card>
  );
}
