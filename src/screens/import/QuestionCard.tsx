import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { joinParts } from '../../format/text';
import type { ImportQuestion, TimeInput } from '../../spreadsheet/import/importLog';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/layout';
import { useShowOverlay } from '../../ui/OverlayProvider';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { TimeAnswerDialog } from './TimeAnswerDialog';

type Props = { question: ImportQuestion; onAnswer: (answer: string) => void };

export function QuestionCard({ question, onAnswer }: Props): ReactElement {
  const showOverlay = useShowOverlay();
  const { sheetName, options, answer, timeInput } = question;
  const text = joinParts([sheetName, question.text], ': ');
  const typedOptions =
    timeInput && !options.some(({ value }) => value === answer)
      ? [{ value: answer, label: timeInput.format(Number(answer)) }]
      : [];

  async function enterTime(input: TimeInput): Promise<void> {
    const seconds = await showOverlay<number>((close) => <TimeAnswerDialog input={input} onClose={close} />);
    if (seconds !== undefined) onAnswer(String(seconds));
  }

  return (
    <Card style={styles.card}>
      <Text>{text}</Text>
      <Row wraps role="radiogroup" aria-label={text} style={styles.options}>
        {[...options, ...typedOptions].map(({ value, label }) => (
          <Chip key={value} label={label} isSelected={value === answer} onPress={() => onAnswer(value)} />
        ))}
        {timeInput && <Chip label="Another time" icon="time-outline" onPress={() => enterTime(timeInput)} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingBottom: SPACE.sm },
  options: { rowGap: 0 },
});
