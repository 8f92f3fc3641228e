import { memo, useCallback, type ReactElement } from 'react';
import { useElapsedSec } from '../../commands/useElapsedSec';
import { useWakeLock } from '../../commands/useWakeLock';
import { formatClock, formatWindow } from '../../format/showClock';
import { joinParts } from '../../format/text';
import { findChange, getRecordName } from '../../production/records';
import type { Production, QuickChange } from '../../production/schema';
import { listPendingChanges, type PendingChange } from '../../rehearsal/measuredWindows';
import { addMarks, undoLastTap } from '../../rehearsal/runMarks';
import type { MarkType, RunThrough } from '../../rehearsal/runThrough';
import { isRunning, togglePause, type Stopwatch } from '../../rehearsal/stopwatch';
import { useAppStore } from '../../store/storeHooks';
import { useServices } from '../../store/useServices';
import { Badge } from '../../ui/Badge';
import { Button, ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Footer } from '../../ui/Footer';
import { Column, Row, useGutter } from '../../ui/layout';
import { List } from '../../ui/List';
import { Text } from '../../ui/Text';

const MARK_LABELS: Record<MarkType, string> = { exit: 'Exit', entrance: 'Entrance', skip: 'Skip' };

export type RunPhaseProps = {
  production: Production;
  run: RunThrough;
  onChange: (run: RunThrough | null) => void;
};

function ShowClock({ stopwatch }: { stopwatch: Stopwatch }): ReactElement {
  return (
    <Text role="timer" isCentered variant="clock" color={isRunning(stopwatch) ? 'text' : 'muted'}>
      {formatClock(useElapsedSec(stopwatch))}
    </Text>
  );
}

function OffstageTime({ stopwatch, exitMs }: { stopwatch: Stopwatch; exitMs: number }): ReactElement {
  return <Badge tone="accent" text={`Off ${formatClock(useElapsedSec(stopwatch, exitMs))}`} />;
}

type CardProps = PendingChange & {
  performer: string;
  stopwatch: Stopwatch;
  onMark: (change: QuickChange, type: MarkType) => void;
};

const PendingCard = memo(function PendingCard({
  change,
  exitMs,
  performer,
  stopwatch,
  onMark,
}: CardProps): ReactElement {
  const isOpen = exitMs !== undefined;
  const getButtonProps = (type: MarkType): { label: string; 'aria-label': string; onPress: () => void } => ({
    label: MARK_LABELS[type],
    'aria-label': `${MARK_LABELS[type]} ${change.cueLabel}`,
    onPress: () => onMark(change, type),
  });
  return (
    <Card>
      <Row>
        <Column grows gap="none">
          <Text variant="heading">{joinParts([change.cueLabel, performer])}</Text>
          <Text variant="caption" color="muted">
            Planned: {formatWindow(change.windowStartSec, change.windowLengthSec)}
          </Text>
        </Column>
        {isOpen && <OffstageTime stopwatch={stopwatch} exitMs={exitMs} />}
      </Row>
      <ButtonRow>
        <Button
          grows
          isLarge
          variant={isOpen ? 'secondary' : 'primary'}
          disabled={isOpen}
          {...getButtonProps('exit')}
        />
        <Button
          grows
          isLarge
          variant={isOpen ? 'primary' : 'secondary'}
          disabled={!isOpen}
          {...getButtonProps('entrance')}
        />
        <Button variant="plain" {...getButtonProps('skip')} />
      </ButtonRow>
    </Card>
  );
});

export function RunTimer({ production, run, onChange }: RunPhaseProps): ReactElement {
  useWakeLock();
  const store = useAppStore();
  const { getNowMs } = useServices();
  const { stopwatch } = run;
  const lastMark = run.marks.at(-1);
  const lastTapText =
    lastMark &&
    `Last tap: ${MARK_LABELS[lastMark.type]} ${findChange(production, lastMark.changeId)?.cueLabel ?? ''}`;

  // Reads the run from the store so that the callback is stable and a tap re-renders only its own card.
  const markChange = useCallback(
    (change: QuickChange, type: MarkType) => {
      const current = store.getState().openProduction.workspace.runThrough;
      if (current) onChange(addMarks(current, [change], type, getNowMs()));
    },
    [store, onChange, getNowMs],
  );

  return (
    <>
      <Column gap="none" style={{ paddingHorizontal: useGutter() }}>
        <ShowClock stopwatch={stopwatch} />
        <Text isCentered color="muted" numberOfLines={1}>
          {joinParts([isRunning(stopwatch) ? 'Running' : 'Paused', lastTapText])}
        </Text>
      </Column>
      <List
        data={listPendingChanges(production, run)}
        keyExtractor={({ change }) => change.id}
        renderItem={({ item }) => (
          <PendingCard
            {...item}
            performer={getRecordName(production, 'performer', item.change.performerId)}
            stopwatch={stopwatch}
            onMark={markChange}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-done"
            title="That was the last change"
            message="Tap Finish to compare with the plan."
          />
        }
      />
      <Footer>
        <ButtonRow>
          <Button grows label="Undo tap" disabled={!lastMark} onPress={() => onChange(undoLastTap(run))} />
          <Button
            grows
            variant={isRunning(stopwatch) ? 'secondary' : 'primary'}
            label={isRunning(stopwatch) ? 'Pause' : 'Resume'}
            onPress={() => onChange({ ...run, stopwatch: togglePause(stopwatch, getNowMs()) })}
          />
          {/* The clock keeps running, so that a mistaken Finish loses no time. */}
          <Button grows label="Finish" onPress={() => onChange({ ...run, isFinished: true })} />
        </ButtonRow>
      </Footer>
    </>
  );
}
