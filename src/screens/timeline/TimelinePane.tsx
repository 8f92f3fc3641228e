import type { ReactElement } from 'react';
import { useRootNavigation } from '../../commands/routes';
import type { Production } from '../../production/schema';
import { WHOLE_SHOW_VIEW } from '../../timeline/timelineView';
import { IconButton } from '../../ui/Button';
import { ActionBar } from '../../ui/Footer';
import { Column, Row, useGutter } from '../../ui/layout';
import { TimelineChart } from './TimelineChart';
import { BusiestMomentRow, LaneTypeControl, ViewportControls } from './timelineControls';
import { useTimeline } from './useTimeline';

/** The full-height timeline beside the board. */
export function TimelinePane({ production }: { production: Production }): ReactElement {
  const navigation = useRootNavigation();
  const timeline = useTimeline(production, WHOLE_SHOW_VIEW);
  return (
    <Column grows gap="none">
      <Column gap="xs" style={{ paddingHorizontal: useGutter() }}>
        <Row gap="none">
          <Column grows>
            <BusiestMomentRow production={production} onShow={timeline.setView} />
          </Column>
          <IconButton
            label="Full-screen timeline"
            icon="expand"
            onPress={() => navigation.navigate('Timeline', timeline.view)}
          />
        </Row>
        <LaneTypeControl timeline={timeline} />
      </Column>
      <TimelineChart timeline={timeline} />
      <ActionBar>
        <ViewportControls timeline={timeline} />
      </ActionBar>
    </Column>
  );
}
