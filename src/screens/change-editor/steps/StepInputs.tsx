import { useEffect, useRef, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useWindowDimensions, type TextInputInstance } from 'react-native';
import { SuggestionChips } from '../../../components/SuggestionChips';
import type { StepFormFields } from '../../../edits/change-form/formSchema';
import type { ChangeFormValues } from '../../../edits/change-form/formValues';
import { patchStep } from '../../../edits/change-form/stepEdits';
import { formatSuggestion, suggestSteps, type StepSuggestion } from '../../../schedule/suggestions';
import { DragHandle } from '../../../ui/DragHandle';
import { FieldError } from '../../../ui/Field';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { Input, WrappingInput } from '../../../ui/TextField';
import { createStyleHook, SPACE } from '../../../ui/theme';
import { UntimedSwitch } from '../fields/WindowFields';
import { useChangeForm } from '../formContext';
import type { StepInput } from '../useEditorFocus';

export const STEP_PLACEHOLDER = 'What happens';
const DURATION_WIDTH = 52;

type Props = { step: StepFormFields; index: number; activeInput: StepInput };

export function StepInputs({ step, index, activeInput }: Props): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { production, editForm } = useChangeForm();
  const { errors } = useFormState<ChangeFormValues>();
  const descriptionError = errors.steps?.[index]?.description?.message;
  const durationError = errors.steps?.[index]?.durationSec?.message;
  const descriptionRef = useRef<TextInputInstance>(null);
  const durationRef = useRef<TextInputInstance>(null);
  const { id, description, durationSec } = step;

  useEffect(() => {
    (activeInput.field === 'description' ? descriptionRef : durationRef).current?.focus();
  }, [activeInput]);

  function applySuggestion(suggestion: StepSuggestion): void {
    editForm(
      patchStep(id, {
        description: suggestion.description,
        durationSec: String(suggestion.durationSec ?? ''),
      }),
    );
  }

  return (
    <>
      <Row gap="none" style={styles.inputs}>
        <DragHandle label={`Drag step ${index + 1}`} />
        <WrappingInput
          ref={descriptionRef}
          label={`Step ${index + 1} description`}
          placeholder={STEP_PLACEHOLDER}
          value={description}
          onChangeText={(text) => editForm(patchStep(id, { description: text }))}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => durationRef.current?.focus()}
          style={[styles.input, styles.description, descriptionError !== undefined && styles.invalid]}
        />
        <Input
          ref={durationRef}
          label={`Step ${index + 1} seconds`}
          placeholder="–"
          value={durationSec}
          onChangeText={(text) => editForm(patchStep(id, { durationSec: text }))}
          inputMode="numeric"
          selectTextOnFocus={durationSec !== ''}
          style={[
            styles.input,
            styles.duration,
            { width: DURATION_WIDTH * Math.max(1, fontScale) },
            durationError !== undefined && styles.invalid,
          ]}
        />
        <Text variant="strong">s</Text>
      </Row>
      <Column gap="none" style={styles.messages}>
        <FieldError message={descriptionError} />
        <FieldError message={durationError} />
        {durationError !== undefined && durationSec === '' && <UntimedSwitch />}
        {description !== '' && durationSec === '' && (
          <SuggestionChips
            verb="Use"
            items={suggestSteps(production, description, [])}
            formatItem={formatSuggestion}
            onSelect={applySuggestion}
          />
        )}
      </Column>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  inputs: { paddingTop: SPACE.sm, paddingRight: SPACE.md },
  input: {
    paddingHorizontal: SPACE.sm,
    borderRadius: SPACE.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  invalid: { borderColor: colors.danger },
  description: { flex: 1 },
  duration: { marginHorizontal: 6, textAlign: 'right', fontWeight: '700' },
  messages: { paddingHorizontal: SPACE.md },
}));
