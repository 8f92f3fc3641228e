import type { ReactElement } from 'react';
import { formatClock } from '../../format/showClock';
import type { Production } from '../../production/schema';
import { getSectionSpans } from '../../timeline/sectionSpans';
import { listTicks } from '../../timeline/viewport';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStyleHook } from '../../ui/theme';
import { DEMAND_HEIGHT, DemandChart } from './DemandChart';
import { PlotArea, type PlotProps } from './PlotArea';
import { getVisibleBox, type PlotScale } from './plotScale';

const LABEL_ROW_HEIGHT = 20;
const TICK_LABEL_WIDTH = 58;
const MIN_SECTION_WIDTH = 16;

/** Leaves out the ticks whose label an edge of the viewport would cut. */
function listLabeledTicks({ viewport, overscan, pointsPerSec }: PlotScale): number[] {
  const labelSpanSec = TICK_LABEL_WIDTH / pointsPerSec;
  return listTicks(overscan, labelSpanSec).filter((tickSec) =>
    [viewport.startSec, viewport.endSec].every(
      (edgeSec) => edgeSec <= tickSec || edgeSec >= tickSec + labelSpanSec,
    ),
  );
}

/** The sections and the show clock, above the count of dressers. */
export function TimelineAxis({ production, ...plot }: PlotProps & { production: Production }): ReactElement {
  const styles = useStyles();
  const { scale } = plot;
  const sections = getSectionSpans(production);
  const clockTop = sections.length > 0 ? LABEL_ROW_HEIGHT : 0;
  return (
    <Row aria-hidden gap="none" style={styles.axis}>
      <Text variant="small" color="muted" style={{ width: scale.labelWidth }}>
        Dressers booked
      </Text>
      <PlotArea {...plot} height={clockTop + LABEL_ROW_HEIGHT + DEMAND_HEIGHT}>
        {sections
          .filter((span) => getVisibleBox(scale, span).width >= MIN_SECTION_WIDTH)
          .map((span) => (
            <Text
              key={span.startSec}
              variant="small"
              color="accent"
              numberOfLines={1}
              style={[styles.label, styles.section, getVisibleBox(scale, span)]}
            >
              {span.section}
            </Text>
          ))}
        {listLabeledTicks(scale).map((tick) => (
          <Text
            key={tick}
            variant="small"
            color="muted"
            style={[styles.label, { top: clockTop, left: scale.getX(tick) }]}
          >
            {formatClock(tick)}
          </Text>
        ))}
        <Column style={styles.demand}>
          <DemandChart production={production} scale={scale} />
        </Column>
      </PlotArea>
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  axis: { alignItems: 'flex-end' },
  label: { position: 'absolute', paddingLeft: 3, borderLeftWidth: 1, borderColor: colors.inputBorder },
  section: { paddingVertical: 1, borderColor: colors.accent, backgroundColor: colors.accentSoft },
  demand: { position: 'absolute', bottom: 0 },
}));
