import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { canPlanHelp } from '../../planning/boardSummary';
import type { Production } from '../../production/schema';
import { buildBoard } from '../../schedule/conflictBoard';
import { Column, useGutter } from '../../ui/layout';
import { SPACE } from '../../ui/theme';
import { AbsenceButtons } from './AbsenceButtons';
import { getRowKey, listSectionRows } from './boardRows';
import { BoardRowView } from './BoardRowView';
import { BoardToolbar } from './BoardToolbar';
import { FixesEnabledContext } from './FixButtons';
import { useVerdict } from './useVerdict';
import { VerdictCard } from './VerdictCard';

/** A heading and the card that fits under the verdict on a phone. */
const FIRST_PAINT_ROW_COUNT = 2;
const BATCH_ROW_COUNT = 6;
const RENDERED_SCREEN_COUNT = 4;

/** Without `offersTimeline`, the timeline is shown elsewhere or has nothing to show. */
export function Board({
  production,
  offersTimeline,
}: {
  production: Production;
  offersTimeline: boolean;
}): ReactElement {
  const gutter = useGutter();
  const [selectedCategory, setSelectedCategory] = useState<string | null>(null);
  const { verdict, lastVerdict, isSettled } = useVerdict(production);
  // After an edit the last verdict keeps the cards in order until the next one arrives.
  const sections = buildBoard(production, lastVerdict);
  const category = sections.some((section) => section.category === selectedCategory)
    ? selectedCategory
    : null;
  const rows = sections
    .filter((section) => category === null || section.category === category)
    .flatMap((section) => listSectionRows(production, section))
    .concat(offersTimeline && category === null ? { type: 'timeline' } : []);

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
      <FixesEnabledContext value={isSettled}>
        {/* FlatList paints its first rows in one pass. FlashList measures a screenful of cards before it paints. */}
        <FlatList
          key={category}
          data={rows}
          keyExtractor={getRowKey}
          renderItem={({ item }) => <BoardRowView production={production} row={item} verdict={verdict} />}
          initialNumToRender={FIRST_PAINT_ROW_COUNT}
          maxToRenderPerBatch={BATCH_ROW_COUNT}
          windowSize={RENDERED_SCREEN_COUNT}
          tabIndex={0}
          contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
          ListHeaderComponent={
            category === null ? (
              <Column>
                <VerdictCard
                  production={production}
                  verdict={verdict}
                  offersPlan={canPlanHelp(production, lastVerdict)}
                />
                <AbsenceButtons production={production} />
              </Column>
            ) : undefined
          }
        />
      </FixesEnabledContext>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm, paddingTop: SPACE.sm, paddingBottom: SPACE.lg },
});
