import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount, formatList, joinParts } from '../../format/text';
import { RECORD_NOUNS } from '../../production/records';
import type { RecordType } from '../../production/schema';
import type { RecordName } from '../../spreadsheet/import/contentNames';
import { OptionRow } from '../../ui/OptionRow';
import { RowGroup } from '../../ui/RowGroup';
import { SPACE } from '../../ui/theme';
import { useDialogs } from '../../ui/useDialogs';

const TYPE_ORDER: readonly RecordType[] = ['performer', 'dresser', 'station', 'area', 'look'];

/** Counts and names the records that an import creates. A tap lists all of one type. */
export function NewNamesCard({ names }: { names: readonly RecordName[] }): ReactElement | null {
  const dialogs = useDialogs();
  if (names.length === 0) return null;

  function renderRow(type: RecordType): ReactElement | null {
    const namesOfType = names.filter((recordName) => recordName.type === type);
    if (namesOfType.length === 0) return null;
    const title = formatCount(namesOfType.length, RECORD_NOUNS[type]);
    const details = namesOfType.map(({ name, performer }) => ({
      heading: joinParts([name, performer]),
      listLines: () => [],
    }));
    return (
      <OptionRow
        key={type}
        label={title}
        detail={formatList(namesOfType, ({ name }) => name)}
        onPress={() => dialogs.alert(title, '', details)}
        style={styles.row}
      />
    );
  }

  return <RowGroup>{TYPE_ORDER.map(renderRow)}</RowGroup>;
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACE.md } });
