import type { ComponentProps, ReactElement } from 'react';
import { RecordPicker } from '../../../components/RecordPicker';

type Props = Omit<ComponentProps<typeof RecordPicker>, 'selectedIds' | 'onChange'> & {
  selectedId: string | null;
  onChange: (id: string | null) => void;
};

/** A RecordPicker for a field that holds one id or null. */
export function SingleRecordPicker({ selectedId, onChange, ...props }: Props): ReactElement {
  return (
    <RecordPicker
      {...props}
      isClearable
      selectedIds={selectedId === null ? [] : [selectedId]}
      onChange={(ids) => onChange(ids[0] ?? null)}
    />
  );
}
