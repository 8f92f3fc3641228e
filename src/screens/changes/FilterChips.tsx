import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getRecordName } from '../../production/records';
import type { Production } from '../../production/schema';
import { listFilterOptions, type ChangeCriteria, type FilterOption } from '../../schedule/changeFilters';
import { Chip } from '../../ui/Chip';
import { SPACE } from '../../ui/theme';

type Props = {
  production: Production;
  criteria: ChangeCriteria;
  onChange: (criteria: ChangeCriteria) => void;
};

function FilterChip({
  filter,
  count,
  criteria,
  onChange,
}: FilterOption & Omit<Props, 'production'>): ReactElement {
  return (
    <Chip
      label={`${filter} ${count}`}
      isSelected={filter === criteria.filter}
      onPress={() => onChange({ ...criteria, filter })}
    />
  );
}

export function FilterChips({ production, criteria, onChange }: Props): ReactElement {
  const { usedRecord } = criteria;
  const recordName = usedRecord && getRecordName(production, usedRecord.type, usedRecord.id);
  return (
    <ScrollView
      key={usedRecord?.id}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {recordName !== undefined && (
        <Chip
          icon="close"
          label={`Only ${recordName}`}
          aria-label={`Stop showing only ${recordName}`}
          onPress={() => onChange({ ...criteria, usedRecord: undefined })}
        />
      )}
      <View role="radiogroup" aria-label="Filter" style={styles.options}>
        {listFilterOptions(production, criteria).map(({ filter, count }) => (
          <FilterChip key={filter} filter={filter} count={count} criteria={criteria} onChange={onChange} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 6, paddingHorizontal: SPACE.lg },
  options: { flexDirection: 'row', gap: 6 },
});
