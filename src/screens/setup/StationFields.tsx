import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { RecordPicker } from '../../components/RecordPicker';
import type { Station } from '../../production/schema';
import { selectProduction } from '../../store/selectors';
import { useAppSelector } from '../../store/storeHooks';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';

/** A station's side and capacity, bound to the enclosing form. They are hidden until the production uses either. */
export function StationFields(): ReactElement {
  const { areas, stations } = useAppSelector(selectProduction);
  const area = useController<Station, 'areaId'>({ name: 'areaId' });
  const capacity = useController<Station, 'capacity'>({ name: 'capacity' });
  const [isShown, setIsShown] = useState(
    areas.length > 0 || stations.some((station) => station.capacity > 1),
  );
  if (!isShown)
    return (
      <Button
        variant="plain"
        icon="add"
        label="Side, and how many it holds"
        onPress={() => setIsShown(true)}
      />
    );
  return (
    <>
      <RecordPicker
        label="Side"
        type="area"
        records={areas}
        isClearable
        selectedIds={area.field.value === null ? [] : [area.field.value]}
        onChange={(ids) => area.field.onChange(ids[0] ?? null)}
      />
      <TextField
        label="Holds (changes at once)"
        inputMode="numeric"
        selectTextOnFocus
        maxLength={3}
        value={String(capacity.field.value || '')}
        onChangeText={(text) => capacity.field.onChange(Number(text.replace(/\D/g, '')))}
        error={capacity.fieldState.error?.message}
      />
    </>
  );
}
