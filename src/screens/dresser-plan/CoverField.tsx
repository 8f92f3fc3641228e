import { partition, union } from 'es-toolkit/array';
import type { ReactElement, ReactNode } from 'react';
import { usePicker } from '../../components/usePicker';
import { findRecordByName } from '../../production/records';
import type { NamedRecord } from '../../production/schema';
import { Chip } from '../../ui/Chip';
import { ChipField } from '../../ui/Field';
import { useShowOverlay } from '../../ui/OverlayProvider';
import { NameDialog } from './NameDialog';

/** More names than this are offered in a searchable picker. */
const MAX_CHIP_COUNT = 12;

type Props<Person> = {
  label: string;
  type: 'dresser' | 'performer';
  people: readonly Person[];
  isAvailable: (person: Person) => boolean;
  /** The name of one of `people`, or of someone new. */
  name: string | undefined;
  onChange: (name: string) => void;
  /** Further chips. */
  children?: ReactNode;
};

/** Chooses a substitute or cover by name. Nothing is saved. */
export function CoverField<Person extends NamedRecord>({
  label,
  type,
  people,
  isAvailable,
  name,
  onChange,
  children,
}: Props<Person>): ReactElement {
  const picker = usePicker();
  const showOverlay = useShowOverlay();
  const [availablePeople, unavailablePeople] = partition(people, isAvailable);
  const names = availablePeople.map((person) => person.name);
  const isLongList = names.length > MAX_CHIP_COUNT;
  const chipNames = union(isLongList ? [] : names, name === undefined ? [] : [name]);

  function selectName(selected: string | undefined): void {
    if (selected !== undefined) onChange(findRecordByName(people, selected)?.name ?? selected);
  }

  const searchName = (): Promise<void> =>
    picker.pickOption({ title: label, options: names.map((id) => ({ id, label: id })) }).then(selectName);
  const enterName = (): Promise<void> =>
    showOverlay<string>((close) => (
      <NameDialog type={type} unavailablePeople={unavailablePeople} onClose={close} />
    )).then(selectName);

  return (
    <ChipField label={label}>
      {chipNames.map((chipName) => (
        <Chip
          key={chipName}
          label={chipName}
          isSelected={chipName === name}
          onPress={() => onChange(chipName)}
        />
      ))}
      {children}
      {isLongList && <Chip icon="search" label="Choose" aria-label={`Choose ${type}`} onPress={searchName} />}
      <Chip icon="add" label="New" aria-label={`New ${type}`} onPress={enterName} />
    </ChipField>
  );
}
