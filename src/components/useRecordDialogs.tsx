import { createRecord } from '../edits/recordEdits';
import type { NamedRecord, RecordType } from '../production/schema';
import { useServices } from '../store/useServices';
import { useShowOverlay } from '../ui/OverlayProvider';
import type { PickerOption, PickerRequest } from './PickerDialog';
import { RecordDialog } from './RecordDialog';
import { usePicker } from './usePicker';

type RecordDialogs = {
  /** Opens the form of a new record. Resolves to undefined if the user cancels. */
  createOption: (name: string) => Promise<PickerOption | undefined>;
  /** Opens a searchable list in which records can also be created. */
  pickRecords: (request: PickerRequest) => Promise<string[] | undefined>;
};

/** `performerId` is the owner of a look that is created. */
export function useRecordDialogs(type: RecordType, performerId?: string): RecordDialogs {
  const picker = usePicker();
  const showOverlay = useShowOverlay();
  const { createId } = useServices();

  async function createOption(name: string): Promise<PickerOption | undefined> {
    const record = await showOverlay<NamedRecord>((close) => (
      <RecordDialog type={type} record={createRecord(type, createId(), name, performerId)} onClose={close} />
    ));
    return record && { id: record.id, label: record.name };
  }

  return { createOption, pickRecords: (request) => picker.pickOptions({ ...request, createOption }) };
}
