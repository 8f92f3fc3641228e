import type { ReactElement } from 'react';
import { setPerformer } from '../../../edits/change-form/fieldEdits';
import { overrideOffer } from '../../../edits/change-form/offers';
import { CHANGE_FIELDS } from '../../../production/changeFields';
import {
  findWornLookId,
  hasDistinctLooks,
  listPerformerLooks,
  SAME_LOOK_MESSAGE,
} from '../../../production/looks';
import { getRecordName } from '../../../production/records';
import { Text } from '../../../ui/Text';
import { useChangeForm, useFormValues } from '../formContext';
import { SingleRecordPicker } from './SingleRecordPicker';
import { useBusyWarnings } from './useBusyWarnings';

function LookFields({ performerId }: { performerId: string }): ReactElement {
  const { production, editForm } = useChangeForm();
  const { id, cueOrder, fromLookId, toLookId } = useFormValues('id', 'cueOrder', 'fromLookId', 'toLookId');
  const looks = listPerformerLooks(production, performerId);
  const wornLookId = findWornLookId(production, { id, performerId, cueOrder: Number(cueOrder) });
  return (
    <>
      <SingleRecordPicker
        label={CHANGE_FIELDS.fromLookId.label}
        type="look"
        records={looks}
        performerId={performerId}
        selectedId={fromLookId}
        onChange={(lookId) => editForm(overrideOffer('fromLookId', lookId))}
      />
      {wornLookId !== null && wornLookId !== fromLookId && (
        <Text variant="caption" color="muted">
          {`The change before this leaves them in ${getRecordName(production, 'look', wornLookId)}.`}
        </Text>
      )}
      <SingleRecordPicker
        label={CHANGE_FIELDS.toLookId.label}
        type="look"
        records={looks}
        performerId={performerId}
        selectedId={toLookId}
        onChange={(lookId) => editForm((values) => ({ ...values, toLookId: lookId }))}
        error={hasDistinctLooks({ fromLookId, toLookId }) ? undefined : SAME_LOOK_MESSAGE}
      />
    </>
  );
}

export function PerformerFields(): ReactElement {
  const { production, editForm } = useChangeForm();
  const { performerId } = useFormValues('performerId');
  const busyWarnings = useBusyWarnings('performer');
  return (
    <>
      <SingleRecordPicker
        label={CHANGE_FIELDS.performerId.label}
        type="performer"
        records={production.performers}
        warningsById={busyWarnings}
        selectedId={performerId}
        onChange={(id) => editForm(setPerformer(id))}
      />
      {performerId !== null && <LookFields performerId={performerId} />}
    </>
  );
}
