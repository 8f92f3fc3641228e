import { formatOptionalClock } from '../format/showClock';
import { joinParts } from '../format/text';
import { getRecordName } from '../production/records';
import type { NamedRecord, Production } from '../production/schema';
import type { PickerOption } from './PickerDialog';

export function listChangeOptions(production: Production, changes = production.changes): PickerOption[] {
  return changes.map((change) => ({
    id: change.id,
    label: change.cueLabel,
    detail: joinParts([
      formatOptionalClock(change.windowStartSec),
      getRecordName(production, 'performer', change.performerId),
    ]),
  }));
}

export function listRecordOptions(
  records: readonly NamedRecord[],
  excludedId?: string | null,
): PickerOption[] {
  return records.filter(({ id }) => id !== excludedId).map(({ id, name }) => ({ id, label: name }));
}
