import { uniq } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useOpenChange } from '../../commands/useOpenChange';
import { formatClock } from '../../format/showClock';
import { formatList } from '../../format/text';
import { getConflictAdvice } from '../../planning/fixes/conflictAdvice';
import { getPerformerLabel } from '../../production/changeNames';
import { getRecordName } from '../../production/records';
import type { Production } from '../../production/schema';
import type { ConflictPair } from '../../schedule/conflicts';
import { describePair, describeResource } from '../../schedule/conflictText';
import { Card } from '../../ui/Card';
import { CardSummary } from './CardSummary';
import { FixButtons } from './FixButtons';
import { OverlapPicture } from './OverlapPicture';

type Props = { production: Production; pair: ConflictPair; needsDecision?: boolean };

export function PairCard({ production, pair, needsDecision = false }: Props): ReactElement {
  const openChange = useOpenChange();
  const { resourceType, resourceId, changeA, changeB, startSec, overlapSec } = pair;
  const { note, changes, fixes } = getConflictAdvice(production, pair, needsDecision);
  const performers = formatList([changeA, changeB], (change) => getPerformerLabel(production, change));
  const cues = formatList(uniq([changeA.cueLabel, changeB.cueLabel]));
  const badgeText = `${overlapSec} s overlap`;
  const startText = `from ${formatClock(startSec)}`;
  return (
    <Card>
      <CardSummary
        label={`${describeResource(production, pair)}, ${badgeText}, ${describePair(production, pair)}, ${startText}`}
        title={`${getRecordName(production, resourceType, resourceId)}: ${performers}`}
        badgeText={badgeText}
        detail={`${cues}, ${startText}. ${note}`}
        onPress={() => openChange(changeA)}
      />
      <OverlapPicture production={production} changes={changes} pair={pair} />
      <FixButtons fixes={fixes} />
    </Card>
  );
}
