import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const MIN_HALF_FIELD_WIDTH = 130;

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  return message ? (
    <Text role="alert" variant="label" color="danger">
      {message}
    </Text>
  ) : null;
}

export type FieldProps = { label: string; error?: string; isHalfWidth?: boolean };

/** A label above a control and its error below. `isHalfWidth` fields belong in a FieldRow. */
export function Field({
  label,
  error,
  isHalfWidth,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Column
      gap="xs"
      style={isHalfWidth && [styles.halfWidth, { flexBasis: MIN_HALF_FIELD_WIDTH * fontScale }]}
    >
      <Text variant="label" color="muted">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
    </Column>
  );
}

export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wraps style={styles.row}>
      {children}
    </Row>
  );
}

export function ChipField({ children, ...props }: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Field {...props}>
      <Row wraps role="group" aria-label={props.label} style={styles.chips}>
        {children}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  halfWidth: { flexGrow: 1, flexShrink: 1 },
  row: { alignItems: 'flex-start' },
  chips: { columnGap: 6, rowGap: 0 },
});
