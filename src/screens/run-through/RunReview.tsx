import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useRootNavigation } from '../../commands/routes';
import { useCommitEdit } from '../../commands/useCommitEdit';
import { useOfferReapproval } from '../../commands/useOfferReapproval';
import { BufferBadge } from '../../components/changeParts';
import { ProblemDiff } from '../../components/ProblemDiff';
import { previewEdit, type Edit } from '../../edits/edit';
import { formatClock, formatClockRange, formatWindow } from '../../format/showClock';
import { formatCount } from '../../format/text';
import { WINDOW_LENGTH_RANGE, WINDOW_START_RANGE } from '../../production/limits';
import {
  applyMeasuredWindows,
  isAlreadyPlanned,
  listMeasuredWindows,
  type MeasuredWindow,
} from '../../rehearsal/measuredWindows';
import { computeTiming } from '../../schedule/timing';
import { Button, ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Footer } from '../../ui/Footer';
import { Row } from '../../ui/layout';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { CheckboxRow } from '../../ui/OptionRow';
import { toggleItem } from '../../ui/selection';
import { Text } from '../../ui/Text';
import { useDialogs } from '../../ui/useDialogs';
import type { RunPhaseProps } from './RunTimer';

const OUT_OF_RANGE_MESSAGE =
  `Out of range, so it can’t be applied. A window starts by ${formatClock(WINDOW_START_RANGE.maxSec)} ` +
  `and lasts ${formatClockRange(WINDOW_LENGTH_RANGE.minSec, WINDOW_LENGTH_RANGE.maxSec)}.`;

function isSelectable(measured: MeasuredWindow): boolean {
  return measured.isApplicable && !isAlreadyPlanned(measured);
}

function MeasuredWindowCard({
  measured,
  isChecked,
  onToggle,
}: {
  measured: MeasuredWindow;
  isChecked: boolean;
  onToggle: () => void;
}): ReactElement {
  const { change, startSec, lengthSec, isApplicable } = measured;
  return (
    <Card>
      {isSelectable(measured) ? (
        <CheckboxRow isHeading label={change.cueLabel} isChecked={isChecked} onPress={onToggle} />
      ) : (
        <Text variant="heading">{change.cueLabel}</Text>
      )}
      <Row wraps spreads>
        <Text variant="strong">Measured: {formatWindow(startSec, lengthSec)}</Text>
        {isApplicable && (
          <BufferBadge
            timing={computeTiming({
              windowLengthSec: lengthSec ?? change.windowLengthSec,
              steps: change.steps,
            })}
          />
        )}
      </Row>
      <Text color="muted">
        Planned:{' '}
        {isAlreadyPlanned(measured)
          ? 'the same'
          : formatWindow(change.windowStartSec, change.windowLengthSec)}
      </Text>
      {!isApplicable && <Notice tone="warning" text={OUT_OF_RANGE_MESSAGE} />}
    </Card>
  );
}

export function RunReview({ production, run, onChange }: RunPhaseProps): ReactElement {
  const navigation = useRootNavigation();
  const dialogs = useDialogs();
  const commitEdit = useCommitEdit();
  const offerReapproval = useOfferReapproval();
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const windows = useMemo(() => listMeasuredWindows(production, run), [production, run]);
  const selected = useMemo(
    () => windows.filter((measured) => isSelectable(measured) && !excludedIds.includes(measured.change.id)),
    [windows, excludedIds],
  );
  const applySelected = useCallback<Edit>(
    (current, context) => applyMeasuredWindows(current, selected, context),
    [selected],
  );
  const preview = previewEdit(production, applySelected);
  const countText = formatCount(selected.length, 'window');

  async function applyWindows(): Promise<void> {
    const edit = await offerReapproval(applySelected);
    if (edit && commitEdit(`Applied ${countText} from the run-through`, edit, { hasToast: true }))
      navigation.popTo('Home');
  }

  async function discardRun(): Promise<void> {
    const message = 'The measurements of this one are deleted. Windows already applied stay in the plan.';
    if (
      await dialogs.confirm({
        title: 'Start a new run-through?',
        message,
        confirmLabel: 'Discard this one',
        variant: 'danger',
      })
    )
      onChange(null);
  }

  return (
    <>
      <List
        data={windows}
        keyExtractor={({ change }) => change.id}
        renderItem={({ item }) => (
          <MeasuredWindowCard
            measured={item}
            isChecked={selected.includes(item)}
            onToggle={() => setExcludedIds(toggleItem(excludedIds, item.change.id))}
          />
        )}
        ListHeaderComponent={
          <>
            {preview.ok && selected.length > 0 && <ProblemDiff previous={production} next={preview.value} />}
            {windows.some(isSelectable) && (
              <Button
                variant="plain"
                label={selected.length > 0 ? 'Select none' : 'Select all'}
                onPress={() =>
                  setExcludedIds(selected.length > 0 ? windows.map(({ change }) => change.id) : [])
                }
              />
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="stopwatch-outline"
            title="Nothing was measured"
            message="Go back to the clock, or start a new run."
          />
        }
      />
      <Footer>
        <ButtonRow>
          <Button grows label="New run" onPress={discardRun} />
          <Button grows label="Back to the clock" onPress={() => onChange({ ...run, isFinished: false })} />
        </ButtonRow>
        <Button
          variant="primary"
          label={`Apply ${countText}`}
          disabled={selected.length === 0}
          onPress={applyWindows}
        />
      </Footer>
    </>
  );
}
