import { without } from 'es-toolkit/array';
import { findWornLookId } from '../../production/looks';
import type { ChangeFields, Production } from '../../production/schema';
import { findAdjacentChanges, findImpliedCueOrder } from '../cueOrder';
import { parseTimeField } from '../forms';
import { toFormValues, type ChangeFormValues, type FormEdit, type OfferedField } from './formValues';

/** Sets the offered fields: the cue order that the start implies, and the section and from-look at that cue. */
export function applyOffers(values: ChangeFormValues, production: Production): ChangeFormValues {
  const { offeredFields, performerId } = values;
  const next = { ...values };
  if (offeredFields.includes('cueOrder')) {
    const startSec = parseTimeField('windowStartSec', values.windowStartSec);
    next.cueOrder = String(findImpliedCueOrder(production, startSec));
  }
  const cueOrder = Number(next.cueOrder);
  if (offeredFields.includes('section'))
    next.section = findAdjacentChanges(production, cueOrder).previous?.section ?? '';
  if (offeredFields.includes('fromLookId') && performerId !== null) {
    const wornLookId = findWornLookId(production, { ...values, cueOrder });
    const isUsable = wornLookId !== null && wornLookId !== values.toLookId;
    next.fromLookId = isUsable ? wornLookId : (values.looksByPerformerId[performerId]?.fromLookId ?? null);
  }
  return next;
}

/** Sets `field` to the user's own `value`, after which it no longer follows the time. */
export function overrideOffer<Field extends OfferedField>(
  field: Field,
  value: ChangeFormValues[Field],
): FormEdit {
  return (values, production) =>
    applyOffers(
      { ...values, [field]: value, offeredFields: without(values.offeredFields, field) },
      production,
    );
}

/** Returns the form of `change`, which is blank or a duplicate and is not in `production` yet. */
export function createNewFormValues(
  production: Production,
  change: ChangeFields,
  isUntimed: boolean,
): ChangeFormValues {
  const { performerId, fromLookId, toLookId } = change;
  return applyOffers(
    {
      ...toFormValues(change),
      isUntimed,
      offeredFields: ['cueOrder', 'section', 'fromLookId'],
      looksByPerformerId: performerId === null ? {} : { [performerId]: { fromLookId, toLookId } },
    },
    production,
  );
}
