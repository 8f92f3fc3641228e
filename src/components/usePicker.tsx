import { useShowOverlay } from '../ui/OverlayProvider';
import { PickerDialog, type PickerRequest } from './PickerDialog';

/** Both functions resolve to undefined if the user cancels. */
type Picker = {
  pickOptions: (request: PickerRequest) => Promise<string[] | undefined>;
  pickOption: (request: PickerRequest) => Promise<string | undefined>;
};

export function usePicker(): Picker {
  const showOverlay = useShowOverlay();
  const pickOptions: Picker['pickOptions'] = (request) =>
    showOverlay((close) => <PickerDialog {...request} onClose={close} />);
  return { pickOptions, pickOption: async (request) => (await pickOptions(request))?.[0] };
}
