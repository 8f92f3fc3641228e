import type { ReactElement } from 'react';
import { useOpenChange } from '../../commands/useOpenChange';
import { ChangeCard } from '../../components/ChangeCard';
import type { Verdict } from '../../planning/verdict';
import type { Production } from '../../production/schema';
import { Column } from '../../ui/layout';
import { SectionHeading } from '../../ui/SectionHeading';
import { TimelineCard } from '../timeline/TimelineCard';
import type { BoardRow } from './boardRows';
import { FixButtons } from './FixButtons';
import { GroupCard } from './GroupCard';
import { PairCard } from './PairCard';
import { StaffingCard } from './StaffingCard';
import { WarningCard } from './WarningCard';

/** Without `verdict`, a heading does not say whether its conflicts clear by taking turns. */
type Props = { production: Production; row: BoardRow; verdict: Verdict | undefined };

export function BoardRowView({ production, row, verdict }: Props): ReactElement {
  const openChange = useOpenChange();
  switch (row.type) {
    case 'heading':
      return <SectionHeading>{verdict ? row.section.title : row.section.category}</SectionHeading>;
    case 'pair':
      return <PairCard production={production} pair={row.pair} needsDecision={row.needsDecision} />;
    case 'group':
      return <GroupCard production={production} item={row} verdict={verdict} />;
    case 'bulkFix':
      return <FixButtons fixes={[row.fix]} />;
    case 'staffing':
      return <StaffingCard production={production} change={row.change} />;
    case 'change':
      return <ChangeCard production={production} change={row.change} onPress={openChange} />;
    case 'warning':
      return <WarningCard production={production} warning={row.warning} />;
    case 'timeline':
      return (
        <Column>
          <SectionHeading>Timeline</SectionHeading>
          <TimelineCard production={production} />
        </Column>
      );
  }
}
