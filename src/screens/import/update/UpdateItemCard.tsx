import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { joinParts } from '../../../format/text';
import type { UpdateItem } from '../../../spreadsheet/update/updateItem';
import { TouchableCard } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Column } from '../../../ui/layout';
import { getCheckboxIcon } from '../../../ui/OptionRow';
import { Text } from '../../../ui/Text';
import { SPACE } from '../../../ui/theme';

type Props = { item: UpdateItem; isChecked: boolean; onChange: (isChecked: boolean) => void };

export function UpdateItemCard({ item, isChecked, onChange }: Props): ReactElement {
  const outcome = item.type === 'missing' && (isChecked ? 'Will be deleted' : 'Kept. Tick to delete it.');
  return (
    <TouchableCard
      role="checkbox"
      aria-checked={isChecked}
      label={joinParts([item.title, ...item.lines, outcome], ', ')}
      onPress={() => onChange(!isChecked)}
      style={styles.card}
    >
      <Icon name={getCheckboxIcon(isChecked)} size={24} />
      <Column grows gap="xs">
        <Text variant="strong">{item.title}</Text>
        {item.lines.length > 0 && <Text variant="caption">{item.lines.join('\n')}</Text>}
        {outcome && (
          <Text variant="label" color={isChecked ? 'danger' : 'muted'}>
            {outcome}
          </Text>
        )}
      </Column>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', gap: SPACE.md } });
