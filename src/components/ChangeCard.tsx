import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Production, QuickChange } from '../production/schema';
import { getTiming } from '../schedule/schedule';
import { TouchableCard } from '../ui/Card';
import { ChangeLines, useIsNarrow } from './ChangeLines';
import { describeChangeRow } from './changeRowText';

type Props = { production: Production; change: QuickChange; onPress: (change: QuickChange) => void };

export function ChangeCard({ production, change, onPress }: Props): ReactElement {
  const isNarrow = useIsNarrow();
  const text = describeChangeRow(production, change);
  return (
    <TouchableCard label={text.accessibleName} onPress={() => onPress(change)} style={styles.card}>
      <ChangeLines change={change} text={text} timing={getTiming(production, change)} isNarrow={isNarrow} />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 2 } });
