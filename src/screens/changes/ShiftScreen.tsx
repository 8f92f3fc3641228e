import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../commands/routes';
import { useCommitEdit } from '../../commands/useCommitEdit';
import { useOfferReapproval } from '../../commands/useOfferReapproval';
import { listChangeOptions } from '../../components/pickerOptions';
import { ProblemDiff } from '../../components/ProblemDiff';
import { Screen } from '../../components/Screen';
import { SelectField } from '../../components/SelectField';
import { previewEdit } from '../../edits/edit';
import { shiftWindows } from '../../edits/shift';
import { CLOCK_FORMAT_MESSAGE, formatClock, parseClock } from '../../format/showClock';
import { formatCount } from '../../format/text';
import { useProduction } from '../../store/storeHooks';
import { Button } from '../../ui/Button';
import { ClockField } from '../../ui/ClockField';
import { Footer } from '../../ui/Footer';
import { Notice } from '../../ui/Notice';
import { ScrollArea } from '../../ui/ScrollArea';
import { SegmentedControl } from '../../ui/SegmentedControl';

const DIRECTION_LABELS = { earlier: '− Earlier', later: '+ Later' };

export function ShiftScreen({ navigation, route }: ScreenProps<'Shift'>): ReactElement {
  const production = useProduction();
  const commitEdit = useCommitEdit();
  const offerReapproval = useOfferReapproval();
  const [firstChangeId, setFirstChangeId] = useState(production.changes[0].id);
  const [direction, setDirection] = useState<keyof typeof DIRECTION_LABELS>('later');
  const [amountText, setAmountText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const cueOptions = useMemo(() => listChangeOptions(production), [production]);

  const selectedIds = route.params.changeIds;
  const changes = useMemo(() => {
    if (!selectedIds)
      return production.changes.slice(production.changes.findIndex((change) => change.id === firstChangeId));
    const selectedIdSet = new Set(selectedIds);
    return production.changes.filter((change) => selectedIdSet.has(change.id));
  }, [production, selectedIds, firstChangeId]);
  const timedIds = useMemo(
    () => changes.filter((change) => change.windowStartSec !== null).map((change) => change.id),
    [changes],
  );
  const countText = formatCount(timedIds.length, 'change');

  const amountSec = parseClock(amountText);
  const offsetSec = (amountSec ?? 0) * (direction === 'later' ? 1 : -1);
  const previewOffsetSec = useDeferredValue(offsetSec);
  const preview = previewEdit(production, (current, context) =>
    shiftWindows(current, timedIds, previewOffsetSec, context),
  );

  async function applyShift(): Promise<void> {
    setIsSubmitted(true);
    if (amountSec === null) return;
    const edit = await offerReapproval((current, context) =>
      shiftWindows(current, timedIds, offsetSec, context),
    );
    // The focus check stops a double tap from shifting twice.
    if (!edit || !navigation.isFocused()) return;
    if (commitEdit(`Shifted ${countText} ${formatClock(amountSec)} ${direction}`, edit, { hasToast: true }))
      navigation.goBack();
  }

  return (
    <Screen
      title="Shift times"
      subtitle={selectedIds ? 'The selected changes' : 'Every window from a cue onward'}
    >
      <ScrollArea>
        {!selectedIds && (
          <SelectField
            label="From cue"
            options={cueOptions}
            value={firstChangeId}
            onChange={setFirstChangeId}
          />
        )}
        <SegmentedControl
          label="Direction"
          labelsByValue={DIRECTION_LABELS}
          value={direction}
          onChange={setDirection}
        />
        <ClockField
          label="Shift by"
          value={amountText}
          onChangeText={setAmountText}
          error={isSubmitted && amountSec === null ? CLOCK_FORMAT_MESSAGE : undefined}
        />
        {timedIds.length < changes.length && (
          <Notice
            tone="neutral"
            text={`${formatCount(changes.length - timedIds.length, 'change')} with no start time will not move.`}
          />
        )}
        {previewOffsetSec !== 0 &&
          (preview.ok ? (
            <ProblemDiff previous={production} next={preview.value} />
          ) : (
            <Notice tone="danger" text={preview.message} />
          ))}
      </ScrollArea>
      <Footer>
        <Button
          variant="primary"
          label={`Shift ${countText}`}
          disabled={timedIds.length === 0 || !preview.ok}
          onPress={applyShift}
        />
      </Footer>
    </Screen>
  );
}
