import type { ReactElement } from 'react';
import { joinParts } from '../format/text';
import { RECORD_NOUNS } from '../production/records';
import type { NamedRecord, RecordType } from '../production/schema';
import { Chip } from '../ui/Chip';
import { ChipField } from '../ui/Field';
import { toggleItem } from '../ui/selection';
import { useRecordDialogs } from './useRecordDialogs';

const MAX_CHIP_COUNT = 12;

type Props = {
  label: string;
  type: RecordType;
  records: readonly NamedRecord[];
  selectedIds: readonly string[];
  onChange: (ids: string[]) => void;
  /** Shown beside the name of a record, by record id. */
  warningsById?: ReadonlyMap<string, string>;
  /** The owner of a look that is created here. */
  performerId?: string;
  isMultiple?: boolean;
  /** Offers "None" once a single choice is made. */
  isClearable?: boolean;
  error?: string;
};

/** Selects or creates records. Tapping the chosen chip of a single choice does nothing. */
export function RecordPicker({
  label,
  type,
  records,
  selectedIds,
  onChange,
  warningsById,
  performerId,
  isMultiple,
  isClearable,
  error,
}: Props): ReactElement {
  const { createOption, pickRecords } = useRecordDialogs(type, performerId);
  const isLongList = records.length > MAX_CHIP_COUNT;

  function selectRecord(id: string): void {
    if (isMultiple) onChange(toggleItem(selectedIds, id));
    else if (!selectedIds.includes(id)) onChange([id]);
  }

  async function addRecord(): Promise<void> {
    const option = await createOption('');
    if (option) selectRecord(option.id);
  }

  async function searchRecords(): Promise<void> {
    const options = records.map((record) => ({
      id: record.id,
      label: record.name,
      detail: joinParts([warningsById?.get(record.id), 'role' in record && record.role]),
    }));
    const ids = await pickRecords({
      title: label,
      options,
      selectedIds,
      multipleLabel: isMultiple ? 'Done' : undefined,
    });
    if (ids) onChange(ids);
  }

  return (
    <ChipField label={label} error={error}>
      {(isLongList ? records.filter(({ id }) => selectedIds.includes(id)) : records).map(({ id, name }) => (
        <Chip
          key={id}
          role={isMultiple ? 'checkbox' : 'radio'}
          label={name}
          warning={warningsById?.get(id)}
          isSelected={selectedIds.includes(id)}
          onPress={() => selectRecord(id)}
        />
      ))}
      {isLongList && (
        <Chip
          icon="search"
          label="Choose"
          aria-label={`Choose ${RECORD_NOUNS[type]}`}
          onPress={searchRecords}
        />
      )}
      <Chip icon="add" label="New" aria-label={`New ${RECORD_NOUNS[type]}`} onPress={addRecord} />
      {isClearable && selectedIds.length > 0 && <Chip label="None" onPress={() => onChange([])} />}
    </ChipField>
  );
}
