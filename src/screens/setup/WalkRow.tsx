import type { ReactElement } from 'react';
import { formatStepDuration } from '../../format/showClock';
import { formatCount, joinParts } from '../../format/text';
import type { AreaPair } from '../../schedule/recordUsage';
import { Badge } from '../../ui/Badge';
import { SetupRow } from './SetupRow';

type Props = { title: string; pair: AreaPair; onPress: () => void };

export function WalkRow({ title, pair: { durationSec, changeCount }, onPress }: Props): ReactElement {
  const durationText = formatStepDuration(durationSec);
  const detail = changeCount > 0 ? `Walked in ${formatCount(changeCount, 'change')}` : '';
  return (
    <SetupRow
      title={title}
      detail={detail}
      label={joinParts([title, durationText, detail], ', ')}
      value={
        <Badge text={durationText} tone={durationSec === null && changeCount > 0 ? 'warning' : 'neutral'} />
      }
      onPress={onPress}
    />
  );
}
