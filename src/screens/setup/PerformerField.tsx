import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { RecordPicker } from '../../components/RecordPicker';
import { selectProduction } from '../../store/selectors';
import { useAppSelector } from '../../store/storeHooks';

/** Picks the owner of a look, bound to `performerId` in the enclosing form. */
export function PerformerField(): ReactElement {
  const { performers } = useAppSelector(selectProduction);
  const { field, fieldState } = useController<{ performerId: string }>({ name: 'performerId' });
  return (
    <RecordPicker
      label="Performer"
      type="performer"
      records={performers}
      selectedIds={[field.value]}
      onChange={(ids) => field.onChange(ids[0] ?? field.value)}
      error={fieldState.error?.message}
    />
  );
}
