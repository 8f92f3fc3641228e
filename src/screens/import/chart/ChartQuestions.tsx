import type { ReactElement } from 'react';
import { truncateText } from '../../../format/text';
import { MAX_LENGTH } from '../../../production/limits';
import type { Chart } from '../../../spreadsheet/charts/chart';
import { orientChart, type ChartAnswers } from '../../../spreadsheet/charts/chartAnswers';
import { Chip } from '../../../ui/Chip';
import { ChipField } from '../../../ui/Field';

type Props = { chart: Chart; answers: ChartAnswers; onAnswersChange: (answers: ChartAnswers) => void };

/** `labels` has the guessed answer first. `isOverridden` selects the second. */
type QuestionProps = {
  question: string;
  labels: string[];
  isOverridden: boolean;
  onChange: (isOverridden: boolean) => void;
};

function BinaryQuestion({ question, labels, isOverridden, onChange }: QuestionProps): ReactElement {
  return (
    <ChipField label={question}>
      <Chip label={labels[0]} isSelected={!isOverridden} onPress={() => onChange(false)} />
      <Chip label={labels[1]} isSelected={isOverridden} onPress={() => onChange(true)} />
    </ChipField>
  );
}

/** Asks only what the headings of `chart` leave open. */
export function ChartQuestions({ chart, answers, onAnswersChange }: Props): ReactElement {
  const { appearances, hasAmbiguousNames } = orientChart(chart, answers);
  const example = appearances.find((appearance) => appearance.performer !== '') ?? appearances[0];
  const quoteName = (name: string): string => `“${truncateText(name, MAX_LENGTH.name)}”`;
  return (
    <>
      {chart.transposed && (
        <BinaryQuestion
          question={`What is ${quoteName(chart.scenes[0].name)}?`}
          labels={['A scene or number', 'A person']}
          isOverridden={answers.isTransposed}
          onChange={(isTransposed) => onAnswersChange({ ...answers, isTransposed })}
        />
      )}
      {hasAmbiguousNames && example && (
        <BinaryQuestion
          question={`Who is ${quoteName(example.performer || example.character)}?`}
          labels={example.performer ? ['A performer', 'A character'] : ['A character', 'A performer']}
          isOverridden={answers.areNamesSwapped}
          onChange={(areNamesSwapped) => onAnswersChange({ ...answers, areNamesSwapped })}
        />
      )}
    </>
  );
}
