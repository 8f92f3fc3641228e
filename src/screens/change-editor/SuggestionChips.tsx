import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { formatStepDuration } from '../../format/showClock';
import type { StepSuggestion } from '../../schedule/stepSuggestions';
import { Chip } from '../../ui/Chip';

type Props = {
  verb: 'Add' | 'Use';
  suggestions: StepSuggestion[];
  onSelect: (suggestion: StepSuggestion) => void;
};

export function SuggestionChips({ verb, suggestions, onSelect }: Props): ReactElement | null {
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {suggestions.map((suggestion) => {
        const label = `${suggestion.description} · ${formatStepDuration(suggestion.durationSec)}`;
        return (
          <Chip
            key={suggestion.key}
            icon={verb === 'Add' ? 'add' : 'arrow-up'}
            label={label}
            aria-label={`${verb} ${label}`}
            onPress={() => onSelect(suggestion)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ chips: { gap: 6 } });
