import type { ReactElement } from 'react';
import { listChangeOptions } from '../../../components/pickerOptions';
import { SelectField } from '../../../components/SelectField';
import { listPointChanges, parseShiftForm, type ShiftFormValues } from '../../../edits/shiftForm';
import type { Production } from '../../../production/schema';
import { ClockField } from '../../../ui/ClockField';
import { SegmentedControl } from '../../../ui/SegmentedControl';

const SELECTION_LABELS = { earlier: '− Earlier', later: '+ Later' };
const CLOCK_LABELS = { earlier: 'Cut time', later: 'Add time' };
const POINT_TYPE_LABELS = { cue: 'Just before a cue', time: 'At a clock time' };
const FIELD_LABELS = {
  earlier: { amount: 'Time to cut', cue: 'First cue after the cut', point: 'Cut begins at' },
  later: { amount: 'Time to add', cue: 'First cue after the added time', point: 'Added time begins at' },
};

type Props = {
  production: Production;
  values: ShiftFormValues;
  /** Until then, half-typed times are not errors. */
  isSubmitted: boolean;
  onChange: (values: Partial<ShiftFormValues>) => void;
};

export function ShiftFields({ production, values, isSubmitted, onChange }: Props): ReactElement {
  const { amountError, pointError } = parseShiftForm(production, values);
  const cueOptions = listChangeOptions(production, listPointChanges(production));
  const labels = FIELD_LABELS[values.direction];
  const isSelection = values.selectedIds !== undefined;
  return (
    <>
      <SegmentedControl
        label="Direction"
        labelsByValue={isSelection ? SELECTION_LABELS : CLOCK_LABELS}
        value={values.direction}
        onChange={(direction) => onChange({ direction })}
      />
      <ClockField
        label={isSelection ? 'Shift by' : labels.amount}
        value={values.amountText}
        onChangeText={(amountText) => onChange({ amountText })}
        error={isSubmitted ? amountError : undefined}
      />
      {!isSelection && (
        <>
          <SegmentedControl
            label="Where"
            labelsByValue={POINT_TYPE_LABELS}
            value={values.pointType}
            onChange={(pointType) => onChange({ pointType })}
          />
          {values.pointType === 'cue' ? (
            <SelectField
              label={labels.cue}
              options={cueOptions}
              value={values.changeId}
              onChange={(changeId) => onChange({ changeId })}
              error={pointError}
              showsDetail
            />
          ) : (
            <ClockField
              label={labels.point}
              value={values.pointText}
              onChangeText={(pointText) => onChange({ pointText })}
              error={isSubmitted ? pointError : undefined}
              autoFocus
            />
          )}
        </>
      )}
    </>
  );
}
