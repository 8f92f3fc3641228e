import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useOpenChange } from '../../commands/useOpenChange';
import { usePlanSearch } from '../../commands/usePlanSearch';
import { ChangeCard } from '../../components/ChangeCard';
import { canPlanHelp } from '../../planning/boardSummary';
import { searchVerdict } from '../../planning/verdict';
import type { Production } from '../../production/schema';
import { buildBoard } from '../../schedule/conflictBoard';
import { getConflicts } from '../../schedule/conflicts';
import { useIsAfterFirstPaint } from '../../ui/AfterFirstPaint';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { SectionHeading } from '../../ui/SectionHeading';
import { TimelineCard } from '../timeline/TimelineCard';
import { AbsenceButtons } from './AbsenceButtons';
import { listSectionRows, type BoardRow } from './boardRows';
import { BoardToolbar } from './BoardToolbar';
import { FixButtons } from './FixButtons';
import { GroupCard } from './GroupCard';
import { PairCard } from './PairCard';
import { StaffingCard } from './StaffingCard';
import { VerdictCard } from './VerdictCard';
import { WarningCard } from './WarningCard';

/** The verdict, a heading and the cards that fit under them on a phone. */
const FIRST_PAINT_ROW_COUNT = 4;

/** Without `offersTimeline`, the timeline is shown elsewhere or has nothing to show. */
export function Board({
  production,
  offersTimeline,
}: {
  production: Production;
  offersTimeline: boolean;
}): ReactElement {
  const openChange = useOpenChange();
  const isFocused = useIsFocused();
  const isAfterFirstPaint = useIsAfterFirstPaint();
  const [selectedCategory, setSelectedCategory] = useState<string | null>(null);
  const { result: verdict, lastResult: lastVerdict } = usePlanSearch(searchVerdict, {
    production,
    isEnabled: isFocused && getConflicts(production).pairCount > 0,
  });
  // After an edit the last verdict keeps the cards in order, so that none jumps under the finger.
  const sections = buildBoard(production, lastVerdict);
  const category = sections.some((section) => section.category === selectedCategory)
    ? selectedCategory
    : null;
  const sectionRows = sections
    .filter((section) => category === null || section.category === category)
    .flatMap((section) => listSectionRows(production, section, verdict === undefined));
  const timelineRows: BoardRow[] = offersTimeline
    ? [{ type: 'heading', title: 'Timeline' }, { type: 'timeline' }]
    : [];
  const rows: BoardRow[] =
    category === null ? [{ type: 'verdict' }, ...sectionRows, ...timelineRows] : sectionRows;

  function renderRow({ item: row }: { item: BoardRow }): ReactElement {
    switch (row.type) {
      case 'verdict':
        return (
          <Column>
            <VerdictCard
              production={production}
              verdict={verdict}
              offersPlan={canPlanHelp(production, lastVerdict)}
            />
            <AbsenceButtons production={production} />
          </Column>
        );
      case 'heading':
        return <SectionHeading>{row.title}</SectionHeading>;
      case 'pair':
        return <PairCard production={production} pair={row.pair} needsDecision={row.needsDecision} />;
      case 'group':
        return <GroupCard production={production} item={row} />;
      case 'bulkFix':
        return <FixButtons fixes={[row.fix]} />;
      case 'staffing':
        return <StaffingCard production={production} change={row.change} />;
      case 'change':
        return <ChangeCard production={production} change={row.change} onPress={openChange} />;
      case 'warning':
        return <WarningCard production={production} warning={row.warning} />;
      case 'timeline':
        return <TimelineCard production={production} />;
    }
  }

  return (
    <Column grows gap="none">
      {sections.length > 0 && (
        <BoardToolbar
          sections={sections}
          category={category}
          onSelect={setSelectedCategory}
          offersTimeline={offersTimeline}
        />
      )}
      {/* The verdict is a row, not a list header: FlashList leaves rows blank when a tall header shrinks. */}
      <List
        data={isAfterFirstPaint ? rows : rows.slice(0, FIRST_PAINT_ROW_COUNT)}
        getItemType={(row) => row.type}
        scrollResetKey={category ?? ''}
        renderItem={renderRow}
      />
    </Column>
  );
}
