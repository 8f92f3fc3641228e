import type { ReactElement } from 'react';
import { Row, Column } from '../../ui/layout';
import { useUpdateRun } from '../../commands/useRunThrough';
import { ProblemDiff } from '../../components/ProblemDiff';
import { previewEdit } from '../../edits/edit';
import { formatClock } from '../../format/showClock';
import { formatCount } from '../../format/text';
import { applyMeasuredWindows } from '../../rehearsal/applyMeasuredWindows';
import { getAppliedAtMs, selectWindows, type MeasuredWindow } from '../../rehearsal/measuredWindows';
import { getLastTapShowSec } from '../../rehearsal/runClock';
import { formatRunDate } from '../../rehearsal/runText';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import type { RunProps } from './runProps';

/** Says when the run stopped and whether it was applied, and previews the effect of the selected `windows`. */
export function RunSummary({
  production,
  run,
  windows,
}: RunProps & { windows: MeasuredWindow[] }): ReactElement {
  const updateRun = useUpdateRun();
  const appliedAtMs = getAppliedAtMs(production, run);
  const selectable = windows.filter(({ isSelectable }) => isSelectable);
  const selected = selectable.filter(({ isSelected }) => isSelected);
  const flaggedCount = selectable.filter(({ warning, isSelected }) => warning && !isSelected).length;
  const hasSelection = selected.length > 0;
  const preview = previewEdit(production, (current, context) =>
    applyMeasuredWindows(current, selected, context),
  );
  return (
    <Column>
      <Row wraps spreads>
        <Text variant="heading">Stopped at {formatClock(getLastTapShowSec(run))}</Text>
        {selectable.length > 0 && (
          <Button
            variant="plain"
            label={hasSelection ? 'Select none' : 'Select all'}
            onPress={() => updateRun((current) => selectWindows(current, selectable, !hasSelection))}
          />
        )}
      </Row>
      {appliedAtMs !== null && <Notice tone="accent" text={`Applied ${formatRunDate(appliedAtMs)}`} />}
      {flaggedCount > 0 && (
        <Notice
          tone="warning"
          text={`${formatCount(flaggedCount, 'window')} left unticked for you to check`}
        />
      )}
      {!preview.ok && <Notice tone="danger" text={preview.message} />}
      {preview.ok && hasSelection && <ProblemDiff previous={production} next={preview.value} />}
    </Column>
  );
}
