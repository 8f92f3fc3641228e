import { memo, type ReactElement } from 'react';
import { useRootNavigation } from '../../commands/routes';
import { useCommitEdit } from '../../commands/useCommitEdit';
import { useOfferReapproval } from '../../commands/useOfferReapproval';
import { useOpenChange } from '../../commands/useOpenChange';
import { patchChanges } from '../../edits/changes';
import { formatClock, formatClockRange } from '../../format/showClock';
import { formatCount, formatList } from '../../format/text';
import { findConflictFix, type ConflictFix } from '../../planning/availability';
import { getChangeName } from '../../production/changeNames';
import type { Production } from '../../production/schema';
import type { ConflictGroup, ConflictPair, ConflictResource } from '../../schedule/conflicts';
import { describePair, describeResource } from '../../schedule/conflictText';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const RESOURCE_ICONS = { station: 'location', dresser: 'person' } as const;
const NO_FIX_MESSAGES = { station: 'No other station is free.', dresser: 'Nobody else is free.' };

type SummaryProps = {
  production: Production;
  resource: ConflictResource;
  badgeText: string;
  detail: string;
  onPress: () => void;
};

function ConflictSummary({ production, resource, badgeText, detail, onPress }: SummaryProps): ReactElement {
  const title = describeResource(production, resource);
  return (
    <Touchable label={`${title}, ${badgeText}, ${detail}`} onPress={onPress} style={{ gap: SPACE.xs }}>
      <Row wraps spreads gap="xs">
        <Row>
          <Icon name={RESOURCE_ICONS[resource.resourceType]} color="danger" size={18} />
          <Text variant="heading">{title}</Text>
        </Row>
        <Badge tone="danger" text={badgeText} />
      </Row>
      <Text color="muted">{detail}</Text>
    </Touchable>
  );
}

export const PairCard = memo(function PairCard({
  production,
  pair,
}: {
  production: Production;
  pair: ConflictPair;
}): ReactElement {
  const openChange = useOpenChange();
  const commitEdit = useCommitEdit();
  const offerReapproval = useOfferReapproval();
  const fix = findConflictFix(production, pair);

  async function applyFix({ description, patch }: ConflictFix): Promise<void> {
    const edit = await offerReapproval((current, context) => patchChanges(current, [patch], context));
    if (edit) commitEdit(description, edit, { hasToast: true });
  }

  return (
    <Card>
      <ConflictSummary
        production={production}
        resource={pair}
        badgeText={`${pair.overlapSec} s overlap`}
        detail={`${describePair(production, pair)}, from ${formatClock(pair.startSec)}`}
        onPress={() => openChange(pair.changeA)}
      />
      {fix ? (
        <Button label={fix.label} onPress={() => applyFix(fix)} />
      ) : (
        <Text variant="label" color="muted">
          {NO_FIX_MESSAGES[pair.resourceType]}
        </Text>
      )}
    </Card>
  );
});

export function GroupCard({
  production,
  group,
}: {
  production: Production;
  group: ConflictGroup;
}): ReactElement {
  const navigation = useRootNavigation();
  const { resourceId, startSec, endSec, claims, pairCount } = group;
  const openPairs = (): void =>
    navigation.navigate('ConflictPairs', { resourceId, interval: { startSec, endSec } });
  const detail = `${formatList(claims, ({ booking }) => getChangeName(production, booking.change))}, ${formatClockRange(startSec, endSec)}`;
  return (
    <Card>
      <ConflictSummary
        production={production}
        resource={group}
        badgeText={formatCount(pairCount, 'conflict')}
        detail={detail}
        onPress={openPairs}
      />
      <Button label={`Show all ${formatCount(pairCount, 'pair')}`} onPress={openPairs} />
    </Card>
  );
}
