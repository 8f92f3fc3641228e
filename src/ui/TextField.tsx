import { useContext, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputInstance, type TextInputProps } from 'react-native';
import { Field, type FieldProps } from './Field';
import { Row } from './layout';
import {
  ColorSchemeContext,
  createStyleHook,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACE,
  TYPOGRAPHY,
  useColors,
} from './theme';

type InputProps = TextInputProps & { label: string; ref?: Ref<TextInputInstance> };

/** A themed text input with no border or visible label. */
export function Input({ label, style, ...props }: InputProps): ReactElement {
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      keyboardAppearance={useContext(ColorSchemeContext)}
      placeholderTextColor={useColors().muted}
      {...props}
      style={[styles.input, props.multiline && styles.multiline, style]}
    />
  );
}

export type TextFieldProps = InputProps & FieldProps & { accessory?: ReactNode };

function OutlinedInput({ error, accessory, ...props }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row
      gap="none"
      style={[styles.outline, isFocused && styles.focused, error !== undefined && styles.invalid]}
    >
      <Input
        {...props}
        style={[styles.outlinedInput, props.style]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {accessory}
    </Row>
  );
}

export function TextField({ isHalfWidth, ...props }: TextFieldProps): ReactElement {
  return (
    <Field label={props.label} error={props.error} isHalfWidth={isHalfWidth}>
      <OutlinedInput {...props} />
    </Field>
  );
}

export function SearchField(props: TextFieldProps): ReactElement {
  return (
    <OutlinedInput
      role="searchbox"
      placeholder={props.label}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      {...props}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  input: {
    ...TYPOGRAPHY.input,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    color: colors.text,
    fontVariant: ['tabular-nums'],
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 88, maxHeight: 200, paddingVertical: SPACE.md, textAlignVertical: 'top' },
  outlinedInput: { flex: 1, paddingHorizontal: SPACE.md },
  outline: {
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.accent,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.accent,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
