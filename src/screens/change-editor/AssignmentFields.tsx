import { memo, useDeferredValue, useRef, type ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { RecordPicker } from '../../components/RecordPicker';
import { parseTimeField, type ChangeFormValues } from '../../edits/forms';
import { findBusyResources } from '../../planning/availability';
import { listPerformerLooks, selectPerformer } from '../../production/looks';
import type { Production, QuickChange } from '../../production/schema';
import { getWindow, type ResourceType } from '../../schedule/schedule';
import { Field } from '../../ui/Field';
import { Text } from '../../ui/Text';

type Props = { production: Production; isNew: boolean };
type WindowFields = Pick<QuickChange, 'windowStartSec' | 'windowLengthSec'>;
type Selection = { selectedIds: string[]; onChange: (ids: string[]) => void; error: string | undefined };

/** Adapts a nullable id field to the props of RecordPicker. */
function useSingleSelection(name: 'performerId' | 'fromLookId' | 'toLookId' | 'stationId'): Selection {
  const { field, fieldState } = useController<ChangeFormValues, typeof name>({
    name,
    rules: name === 'fromLookId' ? { deps: 'toLookId' } : undefined,
  });
  return {
    selectedIds: field.value === null ? [] : [field.value],
    onChange: (ids) => field.onChange(ids[0] ?? null),
    error: fieldState.error?.message,
  };
}

const Pickers = memo(function Pickers({
  production,
  isNew,
  ...windowFields
}: Props & WindowFields): ReactElement {
  const { getValues, setValue } = useFormContext<ChangeFormValues>();
  const performer = useSingleSelection('performerId');
  const fromLook = useSingleSelection('fromLookId');
  const toLook = useSingleSelection('toLookId');
  const station = useSingleSelection('stationId');
  const dressers = useController<ChangeFormValues, 'dresserIds'>({ name: 'dresserIds' }).field;
  const performerId = performer.selectedIds.at(0);
  const canPrefillLookRef = useRef(isNew && performerId === undefined);
  const findBusy = (type: ResourceType): Map<string, string> =>
    new Map(
      Array.from(
        findBusyResources(production, type, getWindow(windowFields), getValues('id')),
        ([id, change]) => [id, `busy: ${change.cueLabel}`],
      ),
    );
  const looks = listPerformerLooks(production, performerId ?? null);

  function changePerformer(ids: string[]): void {
    if (ids[0] === performerId) return;
    const { fromLookId } = selectPerformer(
      production,
      ids[0] ?? null,
      canPrefillLookRef.current ? Number(getValues('cueOrder')) : null,
    );
    canPrefillLookRef.current = false;
    performer.onChange(ids);
    fromLook.onChange(fromLookId === null ? [] : [fromLookId]);
    toLook.onChange([]);
  }

  return (
    <>
      <RecordPicker
        label="Performer"
        type="performer"
        records={production.performers}
        warningsById={findBusy('performer')}
        {...performer}
        onChange={changePerformer}
      />
      {performerId === undefined ? (
        <Field label="Looks">
          <Text color="muted">Choose a performer to see their looks.</Text>
        </Field>
      ) : (
        <>
          <RecordPicker
            label="From look"
            type="look"
            records={looks}
            performerId={performerId}
            {...fromLook}
          />
          <RecordPicker label="To look" type="look" records={looks} performerId={performerId} {...toLook} />
        </>
      )}
      <RecordPicker
        label="Station"
        type="station"
        records={production.stations}
        warningsById={findBusy('station')}
        {...station}
      />
      <RecordPicker
        label="Dressers"
        type="dresser"
        isMultiple
        records={production.dressers}
        warningsById={findBusy('dresser')}
        selectedIds={dressers.value}
        onChange={(ids) => {
          setValue('teamSize', ids.length);
          dressers.onChange(ids);
        }}
      />
    </>
  );
});

/** The busy marks depend on the size of the show, so they are recomputed after a keystroke is painted. */
export function AssignmentFields(props: Props): ReactElement {
  const [startText, lengthText] = useWatch<ChangeFormValues, ['windowStartSec', 'windowLengthSec']>({
    name: ['windowStartSec', 'windowLengthSec'],
  });
  const windowStartSec = useDeferredValue(parseTimeField('windowStartSec', startText));
  const windowLengthSec = useDeferredValue(parseTimeField('windowLengthSec', lengthText));
  return <Pickers {...props} windowStartSec={windowStartSec} windowLengthSec={windowLengthSec} />;
}
