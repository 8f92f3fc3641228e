import {
  useContext,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, TextInput, type TextInputInstance, type TextInputProps } from 'react-native';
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
export function Input({ label, ref, style, onFocus, ...props }: InputProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useContext(ColorSchemeContext);
  const inputRef = useRef<TextInputInstance>(null);
  useImperativeHandle<TextInputInstance | null, TextInputInstance | null>(ref, () => inputRef.current, []);
  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.muted}
      // An iOS number pad has no return key. Given a hint, React Native adds one in a bar above it.
      enterKeyHint={props.inputMode === 'numeric' ? 'done' : undefined}
      {...props}
      ref={inputRef}
      onFocus={(event) => {
        // iOS applies `selectTextOnFocus` only in focus(), which a tap does not reach (react/react-native#41988).
        if (props.selectTextOnFocus && Platform.OS === 'ios') {
          inputRef.current?.setSelection(0, props.value?.length ?? 0);
        }
        onFocus?.(event);
      }}
      style={[styles.input, props.multiline && styles.multiline, style]}
    />
  );
}

/** An Input for one line of text that wraps and grows. Return submits, and pasted line breaks become spaces. */
export function WrappingInput({ onChangeText, ...props }: InputProps): ReactElement {
  return (
    <Input
      multiline
      blurOnSubmit
      scrollEnabled={false}
      enterKeyHint="done"
      {...props}
      onChangeText={(text) => onChangeText?.(text.replace(/[\r\n]+/g, ' '))}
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
        style={[styles.outlinedInput, props.multiline && styles.textArea, props.style]}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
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
  multiline: { paddingVertical: SPACE.md, textAlignVertical: 'top' },
  textArea: { minHeight: 88, maxHeight: 200 },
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
