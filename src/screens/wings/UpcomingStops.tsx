import type { ReactElement } from 'react';
import { EntrySummary } from '../../components/sheetEntryParts';
import { formatCount } from '../../format/text';
import { getSheetEntry } from '../../paperwork/sheetEntry';
import type { Track } from '../../paperwork/tracks/track';
import { describeStationName, getChangeName } from '../../production/changeNames';
import type { Production } from '../../production/schema';
import { TouchableCard } from '../../ui/Card';
import { ScrollArea } from '../../ui/ScrollArea';
import { SectionHeading } from '../../ui/SectionHeading';

const MAX_UPCOMING_COUNT = 8;

type Props = { production: Production; track: Track; index: number; onGoToIndex: (index: number) => void };

/** Beside the current change on a tablet: the next few on the track. */
export function UpcomingStops({ production, track, index, onGoToIndex }: Props): ReactElement {
  const stops = track.stops.slice(index + 1, index + 1 + MAX_UPCOMING_COUNT);
  return (
    <ScrollArea key={index}>
      <SectionHeading>{stops.length === 0 ? 'Nothing more to come' : 'Coming up'}</SectionHeading>
      {stops.map(({ change, carries }, offset) => {
        const entry = getSheetEntry(production, change);
        const carryText =
          carries.length === 0 ? '' : `then ${formatCount(carries.length, 'carry', 'carries')}`;
        return (
          <TouchableCard
            key={change.id}
            label={`Go to ${getChangeName(production, change)}`}
            onPress={() => onGoToIndex(index + 1 + offset)}
          >
            <EntrySummary entry={entry} details={[describeStationName(entry), carryText]} />
          </TouchableCard>
        );
      })}
    </ScrollArea>
  );
}
