import type { ReactElement } from 'react';
import { restoreWindow, setUntimed, setWindowStart } from '../../../edits/change-form/fieldEdits';
import { findAdjacentChanges } from '../../../edits/cueOrder';
import { getChangeName } from '../../../production/changeNames';
import { Chip } from '../../../ui/Chip';
import { FieldRow } from '../../../ui/Field';
import { FormTextField } from '../../../ui/FormTextField';
import { Column, Row } from '../../../ui/layout';
import { SwitchRow } from '../../../ui/SwitchRow';
import { Text } from '../../../ui/Text';
import { useChangeForm, useFormValues } from '../formContext';
import { FormEditField } from './FormEditField';

export function UntimedSwitch(): ReactElement {
  const { editForm } = useChangeForm();
  const { isUntimed } = useFormValues('isUntimed');
  return (
    <SwitchRow label="Not timed yet" value={isUntimed} onChange={(value) => editForm(setUntimed(value))} />
  );
}

/** Says where a new change goes when that is not last. */
function PositionNote(): ReactElement | null {
  const { production } = useChangeForm();
  const { cueOrder, section, offeredFields } = useFormValues('cueOrder', 'section', 'offeredFields');
  if (!offeredFields.includes('cueOrder')) return null;
  const { next } = findAdjacentChanges(production, Number(cueOrder));
  if (!next) return null;
  return (
    <Text variant="caption" color="accent">
      {`By its time this is no. ${cueOrder}${section && ` in ${section}`}, before ${getChangeName(production, next)}.`}
    </Text>
  );
}

function ClearedWindowNote(): ReactElement | null {
  const { editForm } = useChangeForm();
  const { clearedWindow } = useFormValues('clearedWindow');
  if (!clearedWindow) return null;
  return (
    <Row wraps spreads gap="none">
      <Text variant="caption" color="muted">
        {`Cleared ${clearedWindow.windowStartSec} for ${clearedWindow.windowLengthSec}.`}
      </Text>
      <Chip icon="arrow-undo-outline" label="Put back" onPress={() => editForm(restoreWindow)} />
    </Row>
  );
}

export function WindowFields(): ReactElement {
  return (
    <Column gap="xs">
      <FieldRow>
        <FormEditField isHalfWidth name="windowStartSec" label="Window start" createEdit={setWindowStart} />
        <FormTextField isHalfWidth isClock name="windowLengthSec" label="Window length" />
      </FieldRow>
      <PositionNote />
      <UntimedSwitch />
      <ClearedWindowNote />
    </Column>
  );
}
