import type { ReactElement } from 'react';
import { createRecord } from '../edits/recordEdits';
import { joinParts } from '../format/text';
import type { NamedRecord, QuickChange, RecordType } from '../production/schema';
import { useServices } from '../store/useServices';
import { Chip } from '../ui/Chip';
import { ChipField } from '../ui/Field';
import { useShowOverlay } from '../ui/OverlayProvider';
import { toggleItem } from '../ui/selection';
import type { PickerOption } from './PickerDialog';
import { RecordDialog } from './RecordDialog';
import { usePicker } from './usePicker';

const MAX_CHIP_COUNT = 12;

type Props = {
  label: string;
  type: RecordType;
  records: readonly NamedRecord[];
  selectedIds: readonly string[];
  onChange: (ids: string[]) => void;
  /** The change that books each busy record. */
  busyChanges?: ReadonlyMap<string, QuickChange>;
  /** The owner of a look that is created here. */
  performerId?: string;
  isMultiple?: boolean;
  error?: string;
};

/** Selects or creates records. Tapping a selected chip clears it. */
export function RecordPicker({
  label,
  type,
  records,
  selectedIds,
  onChange,
  busyChanges,
  performerId,
  isMultiple,
  error,
}: Props): ReactElement {
  const picker = usePicker();
  const showOverlay = useShowOverlay();
  const { createId } = useServices();
  const isLongList = records.length > MAX_CHIP_COUNT;

  function describeBusy(id: string): string | undefined {
    const change = busyChanges?.get(id);
    return change && `busy: ${change.cueLabel}`;
  }

  function toggleRecord(id: string): void {
    onChange(isMultiple || selectedIds.includes(id) ? toggleItem(selectedIds, id) : [id]);
  }

  async function createOption(name: string): Promise<PickerOption | undefined> {
    const record = await showOverlay<NamedRecord>((close) => (
      <RecordDialog type={type} record={createRecord(type, createId(), name, performerId)} onClose={close} />
    ));
    return record && { id: record.id, label: record.name };
  }

  async function addRecord(): Promise<void> {
    const option = await createOption('');
    if (option) toggleRecord(option.id);
  }

  async function searchRecords(): Promise<void> {
    const options = records.map((record) => ({
      id: record.id,
      label: record.name,
      detail: joinParts([describeBusy(record.id), 'role' in record && record.role]),
    }));
    const ids = await picker.pickOptions({
      title: label,
      options,
      selectedIds,
      createOption,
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
          warning={describeBusy(id)}
          isSelected={selectedIds.includes(id)}
          onPress={() => toggleRecord(id)}
        />
      ))}
      {isLongList && (
        <Chip icon="search" label="Choose" aria-label={`Choose ${type}`} onPress={searchRecords} />
      )}
      <Chip icon="add" label="New" aria-label={`New ${type}`} onPress={addRecord} />
    </ChipField>
  );
}
