import type { ReactElement } from 'react';
import { getSchedule } from '../../schedule/schedule';
import { useProduction } from '../../store/storeHooks';
import { AfterFirstPaint } from '../../ui/AfterFirstPaint';
import { SplitView, useIsWide } from '../../ui/SplitView';
import { TimelinePane } from '../timeline/TimelinePane';
import { Board } from './Board';

export function ConflictsTab(): ReactElement {
  const production = useProduction();
  const isWide = useIsWide();
  const hasTimedChanges = getSchedule(production).bookings.length > 0;
  if (!isWide || !hasTimedChanges) return <Board production={production} offersTimeline={hasTimedChanges} />;
  return (
    <SplitView
      sidePosition="start"
      side={<Board production={production} offersTimeline={false} />}
      main={
        <AfterFirstPaint>
          <TimelinePane production={production} />
        </AfterFirstPaint>
      }
    />
  );
}
