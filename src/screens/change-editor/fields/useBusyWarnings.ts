import { useDeferredValue } from 'react';
import { useWatch } from 'react-hook-form';
import { toPreviewChange, type ChangeFormValues } from '../../../edits/change-form/formValues';
import { getChangeName } from '../../../production/changeNames';
import { getRecords } from '../../../production/records';
import type { QuickChange } from '../../../production/schema';
import { findBusyResources } from '../../../schedule/busyResources';
import type { ResourceType } from '../../../schedule/schedule';
import { useChangeForm } from '../formContext';

/** Blanks the texts that no booking depends on, so that typing them does not re-render a picker. */
function toBookingInput(values: ChangeFormValues): QuickChange {
  const steps = values.waitSec === null ? [] : values.steps.map((step) => ({ ...step, description: '' }));
  return toPreviewChange({ ...values, cueLabel: '', section: '', notes: '', steps });
}

/** Maps each record of `type` that another change books at the typed time to "busy: Q4 (Ada)". */
export function useBusyWarnings(type: ResourceType): Map<string, string> {
  const { production } = useChangeForm();
  // The search depends on the size of the show, so it follows the keystroke's paint.
  const change = useDeferredValue(useWatch({ compute: toBookingInput }));
  const recordIds = getRecords(production, type).map((record) => record.id);
  return new Map(
    Array.from(findBusyResources(production, type, change, recordIds), ([id, other]) => [
      id,
      `busy: ${type === 'performer' ? other.cueLabel : getChangeName(production, other)}`,
    ]),
  );
}
