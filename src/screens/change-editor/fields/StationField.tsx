import type { ReactElement } from 'react';
import { CHANGE_FIELDS } from '../../../production/changeFields';
import { useChangeForm, useFormValues } from '../formContext';
import { SingleRecordPicker } from './SingleRecordPicker';
import { useBusyWarnings } from './useBusyWarnings';

export function StationField(): ReactElement {
  const { production, editForm } = useChangeForm();
  const { stationId } = useFormValues('stationId');
  const busyWarnings = useBusyWarnings('station');
  return (
    <SingleRecordPicker
      label={CHANGE_FIELDS.stationId.label}
      type="station"
      records={production.stations}
      warningsById={busyWarnings}
      selectedId={stationId}
      onChange={(id) => editForm((values) => ({ ...values, stationId: id }))}
    />
  );
}
