import { uniq } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useRootNavigation } from '../../commands/routes';
import { formatClockRange } from '../../format/showClock';
import { formatCount, formatList } from '../../format/text';
import { listGroupFixes } from '../../planning/fixes/groupFixes';
import type { Verdict } from '../../planning/verdict';
import { formatChangeNames, getPerformerLabel } from '../../production/changeNames';
import { getRecordName } from '../../production/records';
import type { Production } from '../../production/schema';
import type { GroupItem } from '../../schedule/conflictBoard';
import { describeResource } from '../../schedule/conflictText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CardSummary } from './CardSummary';
import { FixButtons } from './FixButtons';
import { OverlapPicture } from './OverlapPicture';

const MAX_DRAWN_CHANGE_COUNT = 4;

type Props = { production: Production; item: GroupItem; verdict: Verdict | undefined };

export function GroupCard({ production, item, verdict }: Props): ReactElement {
  const navigation = useRootNavigation();
  const { group, changes } = item;
  const { resourceType, resourceId, startSec, endSec } = group;
  const openPairs = (): void =>
    navigation.navigate('ConflictPairs', { resourceId, interval: { startSec, endSec } });
  const performers = formatList(uniq(changes.map((change) => getPerformerLabel(production, change))));
  const cues = formatList(uniq(changes.map((change) => change.cueLabel)));
  const badgeText = formatCount(item.pairCount, 'conflict');
  const timeText = formatClockRange(startSec, endSec);
  return (
    <Card>
      <CardSummary
        label={`${describeResource(production, group)}, ${badgeText}, ${formatChangeNames(production, changes)}, ${timeText}`}
        title={`${getRecordName(production, resourceType, resourceId)}: ${performers}`}
        badgeText={badgeText}
        detail={`${cues}, ${timeText}.`}
        onPress={openPairs}
      />
      <OverlapPicture
        production={production}
        changes={changes.slice(0, MAX_DRAWN_CHANGE_COUNT)}
        pair={item.firstPair}
      />
      <FixButtons fixes={listGroupFixes(production, item, verdict?.planned)} />
      <Button
        variant="plain"
        label={`Show all ${formatCount(group.pairCount, 'pair')}`}
        onPress={openPairs}
      />
    </Card>
  );
}
