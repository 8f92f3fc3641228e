import { uniqBy } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { normalizeName, normalizeSearchText, truncateText } from '../../../format/text';
import { MAX_LENGTH } from '../../../production/limits';
import type { Chart } from '../../../spreadsheet/charts/chart';
import {
  getCastingText,
  listCastAppearances,
  listUncastCharacters,
  setCastingText,
  type ChartAnswers,
} from '../../../spreadsheet/charts/chartAnswers';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { Dialog } from '../../../ui/Dialog';
import { ChipField } from '../../../ui/Field';
import { ScrollArea } from '../../../ui/ScrollArea';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';

const MAX_SUGGESTION_COUNT = 12;

type Props = {
  chart: Chart;
  initialAnswers: ChartAnswers;
  /** An index into the result of `listUncastCharacters`. */
  initialIndex: number;
  onAnswersChange: (answers: ChartAnswers) => void;
  onClose: () => void;
};

/** Steps through the uncast characters. Every way of leaving keeps what was typed. */
export function CastingDialog({
  chart,
  initialAnswers,
  initialIndex,
  onAnswersChange,
  onClose,
}: Props): ReactElement {
  const characters = listUncastCharacters(chart, initialAnswers);
  const [answers, setAnswers] = useState(initialAnswers);
  const [index, setIndex] = useState(initialIndex);
  /** Null until the user types. */
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? getCastingText(answers, characters[index]);
  const performers = uniqBy(
    [...new Set(listCastAppearances(chart, answers).map((appearance) => appearance.performer))],
    normalizeName,
  );
  const suggestions = performers.filter((name) =>
    normalizeSearchText(name).includes(normalizeSearchText(typedText ?? '')),
  );

  function saveCasting(performerText: string, nextIndex: number | null): void {
    const nextAnswers = setCastingText(answers, characters[index], performerText.trim());
    setAnswers(nextAnswers);
    onAnswersChange(nextAnswers);
    setTypedText(null);
    if (nextIndex === null || nextIndex === characters.length) onClose();
    else setIndex(nextIndex);
  }

  return (
    <Dialog
      title={`Who plays ${truncateText(characters[index], MAX_LENGTH.name)}?`}
      onDismiss={() => saveCasting(text, null)}
      buttons={
        <>
          <Button grows label="Done" onPress={() => saveCasting(text, null)} />
          <Button
            grows
            variant="primary"
            label="Next"
            disabled={index === characters.length - 1}
            onPress={() => saveCasting(text, index + 1)}
          />
        </>
      }
    >
      <ScrollArea isInDialog>
        <TextField
          label="Performer"
          placeholder="One name, or several with commas"
          value={text}
          onChangeText={setTypedText}
          autoFocus
          autoCapitalize="words"
          autoCorrect={false}
          blurOnSubmit={false}
          enterKeyHint="next"
          onSubmitEditing={() => saveCasting(text, index + 1)}
        />
        {suggestions.length > 0 && (
          <ChipField label="Already in the cast">
            {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((name) => (
              <Chip key={name} label={name} onPress={() => saveCasting(name, index + 1)} />
            ))}
          </ChipField>
        )}
        <Text variant="caption" color="muted">
          Part {index + 1} of {characters.length}
        </Text>
      </ScrollArea>
    </Dialog>
  );
}
