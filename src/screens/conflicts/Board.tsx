import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { usePlanSearch } from '../../commands/usePlanSearch';
import { canPlanHelp } from '../../planning/boardSummary';
import { searchVerdict } from '../../planning/verdict';
import type { Production } from '../../production/schema';
import { buildBoard } from '../../schedule/conflictBoard';
import { getConflicts } from '../../schedule/conflicts';
import { Column, useGutter } from '../../ui/layout';
import { SPACE } from '../../ui/theme';
import { AbsenceButtons } from './AbsenceButtons';
import { getRowKey, listSectionRows } from './boardRows';
import { BoardRowView } from './BoardRowView';
import { BoardToolbar } from './BoardToolbar';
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
  const isFocused = useIsFocused();
  const gutter = useGutter();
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
      {/* FlatList paints its first rows in one pass. FlashList measures a screenful of cards before it paints. */}
      <FlatList
        key={category}
        data={rows}
        keyExtractor={getRowKey}
        renderItem={({ item }) => (
          <BoardRowView production={production} row={item} hasVerdict={verdict !== undefined} />
        )}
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
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm, paddingTop: SPACE.sm, paddingBottom: SPACE.lg },
});
