import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { StepFormFields } from '../../../edits/change-form/formSchema';
import type { ChangeFormValues } from '../../../edits/change-form/formValues';
import { deleteStep, moveStep, patchStep } from '../../../edits/change-form/stepEdits';
import { getOwnerName } from '../../../production/changeNames';
import { SELF_OWNER_ID } from '../../../production/schema';
import { IconButton } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { ChipField } from '../../../ui/Field';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { SPACE } from '../../../ui/theme';
import { useChangeForm, useFormValues } from '../formContext';

function OwnerChips({ stepId, ownerId }: { stepId: string; ownerId: string | null }): ReactElement {
  const { production, editForm } = useChangeForm();
  const { dresserIds } = useFormValues('dresserIds');
  return (
    <ChipField label="By">
      {[null, ...dresserIds, SELF_OWNER_ID].map((id) => (
        <Chip
          key={id ?? ''}
          label={getOwnerName(production, id) || 'Anyone'}
          isSelected={id === ownerId}
          onPress={() => editForm(patchStep(stepId, { ownerId: id }))}
        />
      ))}
    </ChipField>
  );
}

function usesOwners({ steps }: ChangeFormValues): boolean {
  return steps.some((step) => step.ownerId !== null || step.isWithPrevious);
}

type Props = { step: StepFormFields; index: number; isLast: boolean };

/** "By" and "With previous" wait behind a button until a step of the change uses one of them. */
export function StepOptions({ step, index, isLast }: Props): ReactElement {
  const { form, editForm } = useChangeForm();
  const { id, ownerId, isWithPrevious } = step;
  const [showsOwners, setShowsOwners] = useState(() => usesOwners(form.getValues()));
  return (
    <Column gap="none" style={styles.options}>
      {showsOwners && <OwnerChips stepId={id} ownerId={ownerId} />}
      {isWithPrevious && ownerId === null && (
        <Text variant="caption" color="muted">
          Steps overlap only when different people do them. Choose who does this one.
        </Text>
      )}
      <Row wraps gap="none">
        {!showsOwners && (
          <Chip icon="person-outline" label="Who does it" onPress={() => setShowsOwners(true)} />
        )}
        {showsOwners && index > 0 && (
          <Chip
            role="checkbox"
            icon="git-merge-outline"
            label="With previous"
            isSelected={isWithPrevious}
            onPress={() => editForm(patchStep(id, { isWithPrevious: !isWithPrevious }))}
          />
        )}
        <Row gap="none" style={styles.actions}>
          <IconButton
            label="Move up"
            icon="arrow-up"
            disabled={index === 0}
            onPress={() => editForm(moveStep(index, index - 1))}
          />
          <IconButton
            label="Move down"
            icon="arrow-down"
            disabled={isLast}
            onPress={() => editForm(moveStep(index, index + 1))}
          />
          <IconButton label="Delete step" icon="trash-outline" onPress={() => editForm(deleteStep(index))} />
        </Row>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  options: { paddingLeft: SPACE.md, paddingRight: SPACE.xs, paddingVertical: SPACE.xs },
  actions: { marginLeft: 'auto' },
});
