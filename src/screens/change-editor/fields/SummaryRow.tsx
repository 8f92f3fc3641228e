import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinParts } from '../../../format/text';
import { Icon } from '../../../ui/Icon';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { SPACE } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import type { FieldGroup } from '../useEditorFocus';
import type { GroupSummary } from './groupSummaries';

type Props = GroupSummary & {
  group: FieldGroup;
  isOpen: boolean;
  onToggle: (group: FieldGroup) => void;
  /** The fields of the group. They are mounted only while it is open. */
  children: ReactNode;
};

export function SummaryRow({ group, text, problem, isOpen, onToggle, children }: Props): ReactElement {
  return (
    <>
      <Touchable
        label={`${group}: ${joinParts([text, problem], ', ')}`}
        aria-expanded={isOpen}
        onPress={() => onToggle(group)}
        style={styles.row}
      >
        <View style={styles.texts}>
          <Text
            variant={isOpen ? 'label' : 'caption'}
            color={isOpen ? 'accent' : 'muted'}
            style={styles.label}
          >
            {group}
          </Text>
          <Text style={styles.value}>
            {text}
            {problem !== '' && (
              <Text variant="label" color="danger">
                {text === '' ? problem : `\n${problem}`}
              </Text>
            )}
          </Text>
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="muted" size={16} />
      </Touchable>
      {isOpen && <Column style={styles.fields}>{children}</Column>}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
  },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  label: { minWidth: 62 },
  value: { flexGrow: 1, flexBasis: 170 },
  fields: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
});
