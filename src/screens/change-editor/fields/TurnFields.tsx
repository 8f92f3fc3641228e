import type { ReactElement } from 'react';
import { formatClock, formatClockRange } from '../../../format/showClock';
import { canTakeTurn } from '../../../production/steps';
import { getBooking } from '../../../schedule/schedule';
import { FormTextField } from '../../../ui/FormTextField';
import { Notice } from '../../../ui/Notice';
import { SwitchRow } from '../../../ui/SwitchRow';
import { Text } from '../../../ui/Text';
import { useChangeForm, useFormValues, usePreviewChange } from '../formContext';

function TurnNote(): ReactElement {
  const { production } = useChangeForm();
  const change = usePreviewChange();
  if (!canTakeTurn(change))
    return <Notice tone="warning" text="A turn is saved only when there are steps and each has a time." />;
  const booking = change.waitSec === null ? null : getBooking(production, change);
  const period = booking
    ? `from ${formatClockRange(booking.startSec, booking.endSec)}`
    : 'while the steps run';
  return (
    <Text variant="caption" color="muted">
      {`The dressers and station are booked only ${period}, not for the whole window.`}
    </Text>
  );
}

export function TurnFields(): ReactElement {
  const { stored, editForm } = useChangeForm();
  const hasTurn = useFormValues('waitSec').waitSec !== null;

  function setHasTurn(value: boolean): void {
    editForm((values) => ({ ...values, waitSec: value ? formatClock(stored?.waitSec ?? 0) : null }));
  }

  return (
    <>
      <SwitchRow label="Takes a turn" value={hasTurn} onChange={setHasTurn} />
      {hasTurn && (
        <>
          <FormTextField isClock name="waitSec" label="Wait before the steps" selectTextOnFocus />
          <TurnNote />
        </>
      )}
    </>
  );
}
