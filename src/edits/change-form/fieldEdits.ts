import { hasEmptyTime, type FormEdit, type LookPair } from './formValues';
import { applyOffers } from './offers';

export function setWindowStart(text: string): FormEdit {
  return (values, production) => applyOffers({ ...values, windowStartSec: text }, production);
}

/** Puts back what "Not timed yet" emptied, unless another time has been typed since. */
export const restoreWindow: FormEdit = ({ clearedWindow, ...values }, production) =>
  applyOffers(
    {
      ...values,
      windowStartSec: values.windowStartSec || (clearedWindow?.windowStartSec ?? ''),
      windowLengthSec: values.windowLengthSec || (clearedWindow?.windowLengthSec ?? ''),
      clearedWindow: null,
    },
    production,
  );

/** The switch allows empty times. Where there is none it would have no effect, so it empties the window. */
export function setUntimed(isUntimed: boolean): FormEdit {
  return (values, production) => {
    if (!isUntimed) return restoreWindow({ ...values, isUntimed }, production);
    if (hasEmptyTime(values)) return { ...values, isUntimed };
    const { windowStartSec, windowLengthSec } = values;
    return {
      ...values,
      isUntimed,
      windowStartSec: '',
      windowLengthSec: '',
      clearedWindow: { windowStartSec, windowLengthSec },
    };
  };
}

const NO_LOOKS: LookPair = { fromLookId: null, toLookId: null };

/** Changing the performer clears both looks, and changing back restores them. The first one is offered a from-look. */
export function setPerformer(performerId: string | null): FormEdit {
  return (values, production) => {
    const { performerId: previousId, fromLookId, toLookId, looksByPerformerId } = values;
    if (performerId === previousId) return values;
    const next = { ...values, performerId, ...(looksByPerformerId[performerId ?? ''] ?? NO_LOOKS) };
    if (previousId === null) return applyOffers(next, production);
    return { ...next, looksByPerformerId: { ...looksByPerformerId, [previousId]: { fromLookId, toLookId } } };
  };
}
