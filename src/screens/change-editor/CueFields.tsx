import { memo, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import type { ChangeFormValues } from '../../edits/forms';
import { FieldRow } from '../../ui/Field';
import { FormTextField } from '../../ui/FormTextField';
import { Column } from '../../ui/layout';
import { SwitchRow } from '../../ui/SwitchRow';

function UntimedSwitch(): ReactElement {
  // `deps` revalidates the time fields, whose rules depend on this switch.
  const { field } = useController<ChangeFormValues, 'isUntimed'>({
    name: 'isUntimed',
    rules: { deps: ['windowStartSec', 'windowLengthSec', 'steps'] },
  });
  return <SwitchRow label="Not timed yet" value={field.value} onChange={field.onChange} />;
}

export const CueFields = memo(function CueFields({ isNew }: { isNew: boolean }): ReactElement {
  const { setFocus } = useFormContext<ChangeFormValues>();
  return (
    <Column>
      <FieldRow>
        <FormTextField
          isHalfWidth
          name="cueLabel"
          label="Cue label"
          autoFocus={isNew}
          selectTextOnFocus={isNew}
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('windowStartSec')}
        />
        <FormTextField isHalfWidth name="cueOrder" label="Cue order" inputMode="numeric" selectTextOnFocus />
      </FieldRow>
      <FieldRow>
        <FormTextField isHalfWidth isClock name="windowStartSec" label="Window start" />
        <FormTextField isHalfWidth isClock name="windowLengthSec" label="Window length" />
      </FieldRow>
      <UntimedSwitch />
    </Column>
  );
});
