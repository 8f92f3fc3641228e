import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { normalizeSearchText } from '../format/text';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { DialogList } from '../ui/DialogList';
import { CheckboxRow, OptionRow } from '../ui/OptionRow';
import { toggleItem } from '../ui/selection';
import { Text } from '../ui/Text';
import { SearchField } from '../ui/TextField';
import { SPACE } from '../ui/theme';

const MAX_UNSEARCHED_OPTION_COUNT = 8;

export type PickerOption = { id: string; label: string; detail?: string };
export type PickerRequest = {
  title: string;
  options: PickerOption[];
  selectedIds?: readonly string[];
  /** The label of the confirm button. Setting it allows several options to be selected. */
  multipleLabel?: string;
  /** Creates an option, given the search text. Resolves to undefined if the user cancels. */
  createOption?: (query: string) => Promise<PickerOption | undefined>;
};

export function PickerDialog({
  title,
  multipleLabel,
  createOption,
  onClose,
  ...initial
}: PickerRequest & { onClose: (ids?: string[]) => void }): ReactElement {
  const [options, setOptions] = useState(initial.options);
  const [selectedIds, setSelectedIds] = useState([...(initial.selectedIds ?? [])]);
  const [query, setQuery] = useState('');
  const searchText = normalizeSearchText(query);
  const matches =
    searchText === ''
      ? options
      : options.filter(({ label, detail = '' }) =>
          normalizeSearchText(`${label} ${detail}`).includes(searchText),
        );

  function selectOption(id: string): void {
    if (multipleLabel) setSelectedIds((current) => toggleItem(current, id));
    else onClose([id]);
  }

  async function addOption(): Promise<void> {
    const option = await createOption?.(query);
    if (!option) return;
    setOptions([option, ...options]);
    selectOption(option.id);
  }

  function renderOption({ item: { id, label, detail } }: { item: PickerOption }): ReactElement {
    const isChecked = selectedIds.includes(id);
    const props = { label, detail, onPress: () => selectOption(id) };
    if (multipleLabel) return <CheckboxRow {...props} isChecked={isChecked} />;
    return (
      <OptionRow
        {...props}
        role="radio"
        aria-checked={isChecked}
        icon={isChecked ? 'radio-button-on' : 'radio-button-off'}
      />
    );
  }

  return (
    <Dialog
      title={title}
      onDismiss={onClose}
      buttons={
        <>
          <Button grows label="Cancel" onPress={() => onClose()} />
          {createOption && <Button grows icon="add" label="New" onPress={addOption} />}
          {multipleLabel ? (
            <Button grows variant="primary" label={multipleLabel} onPress={() => onClose(selectedIds)} />
          ) : null}
        </>
      }
    >
      {options.length > MAX_UNSEARCHED_OPTION_COUNT && (
        <View style={styles.search}>
          <SearchField label="Search" value={query} onChangeText={setQuery} />
        </View>
      )}
      <DialogList
        data={matches}
        keyExtractor={(option) => option.id}
        renderItem={renderOption}
        ListEmptyComponent={<Text color="muted">Nothing to choose from.</Text>}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACE.lg } });
