import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWakeLock } from '../../commands/useWakeLock';
import { Screen } from '../../components/Screen';
import { indexMarks } from '../../rehearsal/runMarks';
import {
  findPendingRowIndex,
  findScrollTargetIndex,
  listRunRows,
  type RunRow,
} from '../../rehearsal/runRows';
import { describeLastTap, describeRunStart } from '../../rehearsal/runText';
import type { RunThrough } from '../../rehearsal/runThrough';
import { isRunning } from '../../rehearsal/stopwatch';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { SplitView, useIsWide } from '../../ui/SplitView';
import { Text } from '../../ui/Text';
import { createStyleHook, MAX_BAR_FONT_SCALE, SPACE } from '../../ui/theme';
import { RunControls } from './RunControls';
import { RUN_SCREEN_TITLE, type RunProps } from './runProps';
import { RunTimerRow } from './RunTimerRow';
import { ShowClock } from './ShowClock';
import { getFullyVisibleRange } from './visibleRange';

export function RunTimer({ production, run }: RunProps): ReactElement {
  useWakeLock();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const listRef = useRef<FlashListRef<RunRow>>(null);
  const rows = listRunRows(production, run);
  const [initialIndex] = useState(() => findPendingRowIndex(rows, run));
  const marksByChangeId = indexMarks(run.marks);
  const isPaused = !isRunning(run.stopwatch);

  /** Called only after a tap outside the list, so that no row moves under a finger. */
  function revealRows(nextRun: RunThrough, changeIds: readonly string[]): void {
    const list = listRef.current;
    if (!list) return;
    const index = findScrollTargetIndex(rows, nextRun, changeIds, getFullyVisibleRange(list));
    if (index !== null) void list.scrollToIndex({ index, animated: true });
  }

  function getFirstVisiblePendingIndex(): number {
    const topIndex =
      listRef.current && rows.length > 0 ? getFullyVisibleRange(listRef.current).startIndex : 0;
    return findPendingRowIndex(rows, run, topIndex);
  }

  const status = (
    <Text
      isCentered
      variant="caption"
      color={isPaused ? 'warning' : 'muted'}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={[styles.status, isPaused && styles.pausedStatus]}
    >
      {isPaused
        ? 'The clock is paused'
        : describeLastTap(rows, production, run) || 'Running. Soonest entrance first.'}
    </Text>
  );
  const list = (
    <List
      ref={listRef}
      data={rows}
      initialScrollIndex={initialIndex}
      keyExtractor={({ change }) => change.id}
      renderItem={({ item: { change, isUnplanned } }) => (
        <RunTimerRow
          production={production}
          change={change}
          isUnplanned={isUnplanned}
          stopwatch={run.stopwatch}
          {...marksByChangeId.get(change.id)}
        />
      )}
      ItemSeparatorComponent={undefined}
      contentContainerStyle={{ paddingBottom: isWide ? insets.bottom : 0 }}
      ListEmptyComponent={
        <EmptyState
          icon="stopwatch-outline"
          title="No changes planned"
          message="Tap Unplanned as each performer exits to change."
        />
      }
    />
  );
  const controls = (
    <RunControls
      production={production}
      run={run}
      onExit={revealRows}
      getNewRowIndex={getFirstVisiblePendingIndex}
    />
  );

  if (!isWide) {
    return (
      <Screen
        title={RUN_SCREEN_TITLE}
        subtitle={describeRunStart(run)}
        actions={<ShowClock stopwatch={run.stopwatch} />}
      >
        {status}
        {list}
        {controls}
      </Screen>
    );
  }
  return (
    <Screen title={RUN_SCREEN_TITLE} subtitle={describeRunStart(run)}>
      <SplitView
        main={list}
        side={
          <>
            <Column grows style={styles.clockPane}>
              <ShowClock isLarge stopwatch={run.stopwatch} />
              {status}
            </Column>
            {controls}
          </>
        }
      />
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  status: { flexShrink: 0, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  pausedStatus: { backgroundColor: colors.warningSoft },
  clockPane: { justifyContent: 'center' },
}));
