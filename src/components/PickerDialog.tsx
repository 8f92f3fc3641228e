import { difference, partition, union } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { normalizeSearchText, splitParts } from '../format/text';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { DialogList } from '../ui/DialogList';
import { List } from '../ui/List';
import { CheckboxRow, OptionRow } from '../ui/OptionRow';
import { toggleItem } from '../ui/selection';
import { Text } from '../ui/Text';
import { SearchField } from '../ui/TextField';
import { SPACE } from '../ui/theme';

const MAX_UNSEARCHED_OPTION_COUNT = 8;
const MIN_ROW_HEIGHT = 48;
/** How many options show above the selected one when a long list opens. */
const LEADING_ROW_COUNT = 2;

export type PickerOption = { id: string; label: string; detail?: string; isDisabled?: boolean };
export type PickerRequest = {
  title: string;
  options: PickerOption[];
  selectedIds?: readonly string[];
  /** The label of the confirm button. Setting it allows several options to be selected. */
  multipleLabel?: string;
  /** With `multipleLabel`, offers to select every option that matches the search. */
  hasSelectAll?: boolean;
  /** Creates an option, given the search text. Resolves to undefined if the user cancels. */
  createOption?: (query: string) => Promise<PickerOption | undefined>;
};

/** Keeps the options whose label or detail holds every word of `query`. Those whose label holds all of it come first. */
function filterOptions(options: PickerOption[], query: string): PickerOption[] {
  const searchText = normalizeSearchText(query);
  const words = splitParts(searchText, ' ');
  if (words.length === 0) return options;
  const matches = options.filter(({ label, detail = '' }) => {
    const text = normalizeSearchText(`${label} ${detail}`);
    return words.every((word) => text.includes(word));
  });
  return partition(matches, ({ label }) => normalizeSearchText(label).includes(searchText)).flat();
}

export function PickerDialog({
  title,
  multipleLabel,
  hasSelectAll,
  createOption,
  onClose,
  ...initial
}: PickerRequest & { onClose: (ids?: string[]) => void }): ReactElement {
  const [options, setOptions] = useState(initial.options);
  const [selectedIds, setSelectedIds] = useState([...(initial.selectedIds ?? [])]);
  const [query, setQuery] = useState('');
  const { height: windowHeight } = useWindowDimensions();
  const isLong = options.length > MAX_UNSEARCHED_OPTION_COUNT;
  const selectedIndex = multipleLabel ? -1 : initial.options.findIndex(({ id }) => id === selectedIds[0]);
  const initialIndex = selectedIndex > LEADING_ROW_COUNT ? selectedIndex - LEADING_ROW_COUNT : undefined;
  const matches = filterOptions(options, query);
  const selectableIds = matches.filter((option) => !option.isDisabled).map((option) => option.id);
  const isAllSelected = difference(selectableIds, selectedIds).length === 0;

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

  function renderOption({ item: { id, label, detail, isDisabled } }: { item: PickerOption }): ReactElement {
    const isChecked = selectedIds.includes(id);
    const props = { label, detail, disabled: isDisabled, onPress: () => selectOption(id) };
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

  const listProps = {
    data: matches,
    keyExtractor: (option: PickerOption) => option.id,
    renderItem: renderOption,
    ListEmptyComponent: <Text color="muted">Nothing to choose from.</Text>,
  };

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
      {isLong && (
        <View style={styles.padded}>
          <SearchField label="Search" value={query} onChangeText={setQuery} />
        </View>
      )}
      {hasSelectAll && selectableIds.length > 0 && (
        <Button
          variant="plain"
          label={isAllSelected ? 'Select none' : 'Select all'}
          onPress={() =>
            setSelectedIds(
              isAllSelected ? difference(selectedIds, selectableIds) : union(selectedIds, selectableIds),
            )
          }
          style={styles.selectAll}
        />
      )}
      {isLong ? (
        // A fixed height keeps the search field still while the matches change.
        <View style={[styles.longList, { height: Math.min(windowHeight, options.length * MIN_ROW_HEIGHT) }]}>
          <List
            {...listProps}
            initialScrollIndex={initialIndex}
            scrollResetKey={query || undefined}
            ItemSeparatorComponent={null}
            contentContainerStyle={styles.padded}
          />
        </View>
      ) : (
        <DialogList {...listProps} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  longList: { flexShrink: 1 },
  padded: { paddingHorizontal: SPACE.lg },
  selectAll: { alignSelf: 'flex-start', marginHorizontal: SPACE.sm },
});
