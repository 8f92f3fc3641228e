import { uniq } from 'es-toolkit/array';
import type { ChangeField } from '../../../production/changeFields';
import type { ImportContent } from '../../importContent';
import { COLUMN_FIELDS, type ColumnField } from '../columns/columnFields';
import type { ProposedChange } from './changeReader';

/** Lists the fields that the source gives, in a column of `columnFields` or by other means such as headings. */
export function listProvidedFields(
  columnFields: readonly ColumnField[],
  changes: readonly ProposedChange[],
): Pick<ImportContent, 'providedFields' | 'providedStepFields'> {
  const derivedFields: [ChangeField, (change: ProposedChange) => boolean][] = [
    ['cueLabel', (change) => change.cueLabel !== `Row ${change.rowNumber}`],
    ['section', (change) => change.section !== ''],
    ['windowStartSec', (change) => change.windowStartSec !== null],
    ['windowLengthSec', (change) => change.windowLengthSec !== null],
    ['performerId', (change) => change.performer !== ''],
    ['fromLookId', (change) => change.fromLook !== ''],
    ['stationId', (change) => change.station !== ''],
    ['dresserIds', (change) => change.dressers.length > 0],
    ['isSelfChange', (change) => change.dressers.length > 0],
  ];
  const hasStepTimes = changes.some((change) => change.steps.some((step) => step.durationSec !== null));
  return {
    providedFields: uniq([
      ...columnFields.flatMap((field) => COLUMN_FIELDS[field].changeFields ?? []),
      ...derivedFields.filter(([, hasValue]) => changes.some(hasValue)).map(([field]) => field),
    ]),
    providedStepFields: uniq([
      ...columnFields.flatMap((field) => COLUMN_FIELDS[field].stepFields ?? []),
      ...(hasStepTimes ? (['durationSec'] as const) : []),
    ]),
  };
}
