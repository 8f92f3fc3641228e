import { memo, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import type { ChangeFormValues } from '../../edits/forms';
import type { Production } from '../../production/schema';
import { suggestSteps, type StepSuggestion } from '../../schedule/stepSuggestions';
import { IconButton } from '../../ui/Button';
import { DragHandle } from '../../ui/DragHandle';
import { FieldError } from '../../ui/Field';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { Input } from '../../ui/TextField';
import { createStyleHook, MIN_TARGET_SIZE, RADIUS, SPACE } from '../../ui/theme';
import { useDialogs } from '../../ui/useDialogs';
import { SuggestionChips } from './SuggestionChips';

type Props = {
  production: Production;
  index: number;
  isLast: boolean;
  isNew: boolean;
  onMove: (fromIndex: number, toIndex: number) => void;
  onRemove: (index: number) => void;
};

export const StepRow = memo(function StepRow({
  production,
  index,
  isLast,
  isNew,
  onMove,
  onRemove,
}: Props): ReactElement {
  const styles = useStyles();
  const dialogs = useDialogs();
  const { fontScale } = useWindowDimensions();
  const { control, setFocus } = useFormContext<ChangeFormValues>();
  const {
    field: { ref: descriptionRef, value: description = '', onChange: setDescription },
    fieldState: descriptionState,
  } = useController({ control, name: `steps.${index}.description` });
  const {
    field: { ref: durationRef, value: durationText = '', onChange: setDurationText },
    fieldState: durationState,
  } = useController({ control, name: `steps.${index}.durationSec` });
  const name = `Step ${index + 1}`;

  function applySuggestion(suggestion: StepSuggestion): void {
    setDescription(suggestion.description);
    setDurationText(String(suggestion.durationSec ?? ''));
  }

  function showMenu(): void {
    void dialogs.showMenu(name, [
      { label: 'Move up', icon: 'arrow-up', disabled: index === 0, onSelect: () => onMove(index, index - 1) },
      { label: 'Move down', icon: 'arrow-down', disabled: isLast, onSelect: () => onMove(index, index + 1) },
      { label: 'Delete step', icon: 'trash-outline', isDestructive: true, onSelect: () => onRemove(index) },
    ]);
  }

  return (
    <Column gap="xs" style={styles.container}>
      <Row
        gap="none"
        style={[styles.row, (descriptionState.invalid || durationState.invalid) && styles.invalid]}
      >
        <DragHandle label={`Drag ${name.toLowerCase()}`} />
        <Input
          ref={descriptionRef}
          label={`${name} description`}
          placeholder="What happens"
          value={description}
          onChangeText={setDescription}
          autoFocus={isNew && description === ''}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus(`steps.${index}.durationSec`)}
          style={styles.description}
        />
        <Input
          ref={durationRef}
          label={`${name} seconds`}
          placeholder="–"
          value={durationText}
          onChangeText={setDurationText}
          inputMode="numeric"
          selectTextOnFocus
          style={[styles.duration, { width: MIN_TARGET_SIZE * Math.max(1, fontScale) }]}
        />
        <Text color="muted">s</Text>
        <IconButton
          label={`Move or delete ${name.toLowerCase()}`}
          icon="ellipsis-vertical"
          color="muted"
          onPress={showMenu}
        />
      </Row>
      <FieldError message={descriptionState.error?.message} />
      <FieldError message={durationState.error?.message} />
      {isNew && description !== '' && durationText === '' && (
        <SuggestionChips
          verb="Use"
          suggestions={suggestSteps(production, description, [])}
          onSelect={applySuggestion}
        />
      )}
    </Column>
  );
});

const useStyles = createStyleHook((colors) => ({
  container: { paddingVertical: 3 },
  row: {
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  description: { flex: 1 },
  duration: { paddingHorizontal: SPACE.xs, textAlign: 'right', fontWeight: '700' },
}));
