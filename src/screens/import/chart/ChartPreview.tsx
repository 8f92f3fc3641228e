import { useState, type ReactElement, type ReactNode } from 'react';
import type { Chart } from '../../../spreadsheet/charts/chart';
import {
  getCastingText,
  listUncastCharacters,
  orientChart,
  type ChartAnswers,
} from '../../../spreadsheet/charts/chartAnswers';
import type { ChartProposal } from '../../../spreadsheet/charts/chartProposal';
import { describeChart } from '../../../spreadsheet/charts/chartText';
import { TouchableCard } from '../../../ui/Card';
import { Column, Row } from '../../../ui/layout';
import { List } from '../../../ui/List';
import { Notice } from '../../../ui/Notice';
import { useShowOverlay } from '../../../ui/OverlayProvider';
import { SectionHeading } from '../../../ui/SectionHeading';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Text } from '../../../ui/Text';
import { CastingDialog } from './CastingDialog';
import { ChartChangeCard } from './ChartChangeCard';
import { ChartQuestions } from './ChartQuestions';
import { listChartChangeRows, type ChartRow } from './chartRows';
import { SceneGapField } from './SceneGapField';

type Section = 'changes' | 'casting' | 'problems';

type Props = {
  chart: Chart;
  answers: ChartAnswers;
  /** The result of `proposeChartChanges(chart, answers)`. */
  proposal: ChartProposal;
  onAnswersChange: (answers: ChartAnswers) => void;
  /** Scrolls with the list, above everything else. */
  header?: ReactNode;
};

/** The questions about a chart and the changes that follow from it. */
export function ChartPreview({ chart, answers, proposal, onAnswersChange, header }: Props): ReactElement {
  const showOverlay = useShowOverlay();
  const characters = listUncastCharacters(chart, answers);
  const [selectedSection, setSection] = useState<Section>(
    proposal.allChanges.length === 0 ? 'casting' : 'changes',
  );
  const section = selectedSection === 'casting' && characters.length === 0 ? 'changes' : selectedSection;

  function listRows(): ChartRow[] {
    if (section === 'casting') return characters.map((character) => ({ type: 'character', character }));
    if (section === 'problems') return proposal.problems.map((text) => ({ type: 'problem', text }));
    return listChartChangeRows(proposal.changes);
  }

  function editCasting(firstIndex: number): void {
    void showOverlay((close) => (
      <CastingDialog
        chart={chart}
        initialAnswers={answers}
        initialIndex={firstIndex}
        onAnswersChange={onAnswersChange}
        onClose={close}
      />
    ));
  }

  function renderRow({ item, index }: { item: ChartRow; index: number }): ReactElement {
    if (item.type === 'heading') return <SectionHeading>{item.text}</SectionHeading>;
    if (item.type === 'change') return <ChartChangeCard change={item.change} />;
    if (item.type === 'problem') return <Notice tone="warning" text={item.text} />;
    const performers = getCastingText(answers, item.character);
    return (
      <TouchableCard
        label={`${item.character}: ${performers || 'not cast'}`}
        onPress={() => editCasting(index)}
      >
        <Row wraps spreads>
          <Text variant="strong">{item.character}</Text>
          <Text color={performers ? 'text' : 'accent'}>{performers || 'Who plays this?'}</Text>
        </Row>
      </TouchableCard>
    );
  }

  const sectionLabels = {
    changes: 'Changes',
    ...(characters.length > 0 && { casting: 'Who plays whom' }),
    problems: `To check (${proposal.problems.length})`,
  } as Record<Section, string>;

  return (
    <List
      data={listRows()}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      ListEmptyComponent={section === 'problems' ? <Notice tone="neutral" text="Nothing to check." /> : null}
      ListHeaderComponent={
        <Column>
          {header}
          {!chart.limitMessage && <Text color="muted">{describeChart(orientChart(chart, answers))}</Text>}
          <ChartQuestions chart={chart} answers={answers} onAnswersChange={onAnswersChange} />
          <SegmentedControl
            label="Preview"
            labelsByValue={sectionLabels}
            value={section}
            onChange={setSection}
          />
          {proposal.blocker !== null && <Notice tone="accent" text={proposal.blocker} />}
          {section === 'changes' && (
            <SceneGapField
              changes={proposal.allChanges}
              value={answers.maxScenesBetween}
              onChange={(maxScenesBetween) => onAnswersChange({ ...answers, maxScenesBetween })}
            />
          )}
        </Column>
      }
    />
  );
}
