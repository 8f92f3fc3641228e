import { useImperativeHandle, useRef, type ReactElement } from 'react';
import type { TextInputInstance } from 'react-native';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';
import { createStyleHook, RADIUS } from './theme';
import { Touchable } from './Touchable';

/** A number-pad field with its own colon key, which number pads lack. */
export function ClockField({ ref, ...props }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const inputRef = useRef<TextInputInstance>(null);
  const selectionRef = useRef<{ start: number; end: number } | null>(null);
  useImperativeHandle<TextInputInstance | null, TextInputInstance | null>(ref, () => inputRef.current);

  function changeText(text: string): void {
    selectionRef.current = null;
    props.onChangeText?.(text);
  }

  function insertColon(): void {
    const text = props.value ?? '';
    const { start, end } = selectionRef.current ?? { start: text.length, end: text.length };
    changeText(`${text.slice(0, start) || '0'}:${text.slice(end)}`);
    inputRef.current?.focus();
  }

  return (
    <TextField
      inputMode="numeric"
      placeholder="mm:ss"
      {...props}
      ref={inputRef}
      onChangeText={changeText}
      onSelectionChange={(event) => {
        selectionRef.current = event.nativeEvent.selection;
      }}
      accessory={
        <Touchable label={`Type a colon in ${props.label}`} onPress={insertColon} style={styles.colonKey}>
          <Text variant="title" color="accent">
            :
          </Text>
        </Touchable>
      }
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  colonKey: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentSoft,
    borderTopRightRadius: RADIUS.control - 1,
    borderBottomRightRadius: RADIUS.control - 1,
  },
}));
