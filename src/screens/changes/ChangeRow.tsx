import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChangeLines } from '../../components/ChangeLines';
import { describeChangeRow } from '../../components/changeRowText';
import { findChange } from '../../production/records';
import { getTiming } from '../../schedule/schedule';
import { useProduction } from '../../store/storeHooks';
import { Icon } from '../../ui/Icon';
import { getCheckboxIcon } from '../../ui/OptionRow';
import { createStyleHook, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { CHECKBOX_INDENT, TableCells } from './ChangeTable';
import type { TableColumn } from './tableColumns';

type Props = {
  changeId: string;
  /** Undefined outside a table. */
  columns: TableColumn[] | undefined;
  isNarrow: boolean;
  isOpen: boolean;
  /** When defined, the row is a checkbox. */
  isSelected: boolean | undefined;
  onPress: (changeId: string) => void;
};

/** It reads the production itself, so that an edit does not re-render the list cell around every row. */
export function ChangeRow({
  changeId,
  columns,
  isNarrow,
  isOpen,
  isSelected,
  onPress,
}: Props): ReactElement | null {
  const styles = useStyles();
  const production = useProduction();
  const change = findChange(production, changeId);
  // The list drops the row of a deleted change one frame later.
  if (!change) return null;
  const text = describeChangeRow(production, change);
  const timing = getTiming(production, change);
  const isCheckbox = isSelected !== undefined;
  return (
    <Touchable
      label={text.accessibleName}
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      onPress={() => onPress(change.id)}
      style={[
        styles.row,
        columns && styles.tableRow,
        isCheckbox && styles.indented,
        (isSelected ?? isOpen) && styles.highlighted,
      ]}
    >
      {isCheckbox && (
        <View style={styles.checkbox}>
          <Icon name={getCheckboxIcon(isSelected)} />
        </View>
      )}
      {columns ? (
        <TableCells columns={columns} change={change} text={text} timing={timing} />
      ) : (
        <ChangeLines change={change} text={text} timing={timing} isNarrow={isNarrow} />
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    gap: 2,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 7,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tableRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: 3 },
  indented: { paddingLeft: CHECKBOX_INDENT },
  highlighted: { backgroundColor: colors.accentSoft },
  checkbox: { position: 'absolute', left: 10, top: 0, bottom: 0, justifyContent: 'center' },
}));
