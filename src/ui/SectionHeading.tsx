import type { ReactElement } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text } from './Text';
import { SPACE } from './theme';

/** The small heading above a group of rows or cards. */
export function SectionHeading({ style, ...props }: TextProps): ReactElement {
  return <Text role="heading" variant="label" color="muted" {...props} style={[styles.heading, style]} />;
}

const styles = StyleSheet.create({ heading: { paddingTop: SPACE.sm, paddingHorizontal: SPACE.xs } });
