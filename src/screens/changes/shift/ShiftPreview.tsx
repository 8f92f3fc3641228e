import type { ReactElement } from 'react';
import { ListNotice } from '../../../components/ListNotice';
import { ProblemDiff } from '../../../components/ProblemDiff';
import type { ClockShift } from '../../../edits/shift';
import type { Shift } from '../../../edits/shiftForm';
import { diffWindows, listSkippedChanges, type WindowChange } from '../../../edits/shiftOutcome';
import { formatClock, formatClockRange, formatOptionalClock } from '../../../format/showClock';
import { formatCount, joinParts } from '../../../format/text';
import { getChangeName } from '../../../production/changeNames';
import type { Production } from '../../../production/schema';
import { getTiming } from '../../../schedule/schedule';
import { describeBuffer } from '../../../schedule/timingText';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { EmptiedWindows } from './EmptiedWindows';

function describeEffect({ pointSec, offsetSec }: ClockShift): string {
  if (offsetSec > 0) return `Everything from ${formatClock(pointSec)} comes ${formatClock(offsetSec)} later.`;
  const range = formatClockRange(pointSec, pointSec - offsetSec);
  return `Cuts ${range}. Everything after it comes ${formatClock(-offsetSec)} sooner.`;
}

function describeMove(production: Production, { previous, next }: WindowChange): string {
  const [from, to] = [previous, next].map((change) => formatOptionalClock(change.windowStartSec));
  return `${getChangeName(production, next)} · ${from} → ${to}`;
}

function describeResize(production: Production, { previous, next }: WindowChange): string {
  const [from, to] = [previous, next].map((change) => formatOptionalClock(change.windowLengthSec));
  return joinParts([
    getChangeName(production, next),
    `${from} → ${to} long`,
    next.windowStartSec !== previous.windowStartSec && `now from ${formatOptionalClock(next.windowStartSec)}`,
    next.waitSec ? `still waits ${formatClock(next.waitSec)}` : null,
    describeBuffer(getTiming(production, next)),
  ]);
}

type Props = {
  shift: Shift;
  previous: Production;
  next: Production;
  deletedIds: readonly string[];
  onChangeDeletedIds: (deletedIds: string[]) => void;
};

export function ShiftPreview({ shift, previous, next, deletedIds, onChangeDeletedIds }: Props): ReactElement {
  const { moved, resized, emptied } = diffWindows(previous, next);
  const skipped = listSkippedChanges(previous, shift);
  return (
    <>
      {'pointSec' in shift && <Text variant="strong">{describeEffect(shift)}</Text>}
      <EmptiedWindows
        production={previous}
        changes={emptied}
        deletedIds={deletedIds}
        onChange={onChangeDeletedIds}
      />
      {next === previous ? (
        <Notice tone="neutral" text="No exit or entrance would move" />
      ) : (
        <ProblemDiff previous={previous} next={next} />
      )}
      <ListNotice
        title={`${formatCount(resized.length, 'window changes', 'windows change')} length`}
        tone="accent"
        items={resized}
        describeItem={(item) => describeResize(next, item)}
      />
      <ListNotice
        title={formatCount(moved.length, 'cue moves', 'cues move')}
        tone="accent"
        items={moved}
        describeItem={(item) => describeMove(next, item)}
      />
      <ListNotice
        title={`${formatCount(skipped.length, 'change')} with no start time will not move`}
        tone="neutral"
        items={skipped}
        describeItem={(change) => getChangeName(previous, change)}
      />
    </>
  );
}
