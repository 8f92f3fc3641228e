import { runEdit } from '../../src/edits/edit';
import { applyUpdate } from '../../src/spreadsheet/update/applyUpdate';
import { listKeys } from '../../src/spreadsheet/update/updateItem';
import { planUpdate } from '../../src/spreadsheet/update/updatePlan';
import { context } from './builders';

export const PLOT_FIELDS = [
  'cueLabel',
  'windowStartSec',
  'windowLengthSec',
  'performerId',
  'fromLookId',
  'toLookId',
  'stationId',
  'dresserIds',
  'steps',
];

/** Builds the content of a sheet that has the usual columns. */
export function buildContent(changes, overrides = {}) {
  return {
    changes,
    records: {},
    providedFields: PLOT_FIELDS,
    providedStepFields: ['description', 'durationSec'],
    ...overrides,
  };
}

/** Applies the items that satisfy `isAccepted`. Throws if the result cannot be stored. */
export function updateProduction(production, content, isAccepted = () => true) {
  const plan = planUpdate(production, content);
  const keys = listKeys(plan.items.filter(isAccepted));
  const result = runEdit(production, (current) => applyUpdate(current, plan, keys, context), context);
  if (!result.ok) throw new Error(result.message);
  return result.value;
}
