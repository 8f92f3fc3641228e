import type { ReactElement } from 'react';
import { useRootNavigation } from '../../commands/routes';
import type { Production } from '../../production/schema';
import { listProblems } from '../../timeline/problems';
import { showNextProblem, WHOLE_SHOW_VIEW, type TimelineView } from '../../timeline/timelineView';
import { getShowBounds } from '../../timeline/viewport';
import { Button, ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useGutter, useSafeWidth } from '../../ui/layout';
import { SPACE } from '../../ui/theme';
import { DemandChart } from './DemandChart';
import { createPlotScale } from './plotScale';
import { BusiestMomentRow } from './timelineControls';

/** The padding and border on each side of a Card. */
const CARD_INSET = SPACE.md + 1;

/** The whole show in small, which leads to the full-screen timeline. */
export function TimelineCard({ production }: { production: Production }): ReactElement {
  const navigation = useRootNavigation();
  const bounds = getShowBounds(production);
  const scale = createPlotScale(bounds, bounds, useSafeWidth() - 2 * (useGutter() + CARD_INSET), 0);
  const openTimeline = (view: TimelineView): void => navigation.navigate('Timeline', view);
  return (
    <Card>
      <BusiestMomentRow production={production} onShow={openTimeline} />
      <DemandChart production={production} scale={scale} />
      <ButtonRow>
        <Button grows label="Full-screen timeline" onPress={() => openTimeline(WHOLE_SHOW_VIEW)} />
        {listProblems(production).length > 0 && (
          <Button
            grows
            label="Next problem"
            onPress={() => openTimeline(showNextProblem(production, WHOLE_SHOW_VIEW))}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
