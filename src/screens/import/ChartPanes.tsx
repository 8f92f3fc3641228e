import type { ReactElement, ReactNode } from 'react';
import { ListNotice } from '../../components/ListNotice';
import type { ChartReading } from '../../spreadsheet/import/chartContent';
import { setAnswer } from '../../spreadsheet/import/importChoices';
import { describeProblem } from '../../spreadsheet/import/importLog';
import { ScrollArea } from '../../ui/ScrollArea';
import { SectionHeading } from '../../ui/SectionHeading';
import { SplitView, useIsWide } from '../../ui/SplitView';
import { ChartPreview } from './chart/ChartPreview';
import { NewNamesCard } from './NewNamesCard';
import { QuestionCard } from './QuestionCard';
import { SheetFields } from './SheetFields';
import type { DraftProps } from './useImportDraft';

type Props = DraftProps & { reading: ChartReading; header: ReactNode };

/** The changes that follow from a chart, with what the file as a whole raises above or beside them. */
export function ChartPanes({ draft, commands, reading, header }: Props): ReactElement {
  const { preview, choices } = draft;
  const isWide = useIsWide();
  const summary = (
    <>
      {header}
      <SheetFields draft={draft} commands={commands} />
      {preview.questions.map((question) => (
        <QuestionCard
          key={question.id}
          question={question}
          onAnswer={(answer) => commands.setChoices(setAnswer(choices, question.id, answer))}
        />
      ))}
      {preview.newNames.length > 0 && <SectionHeading>To be created</SectionHeading>}
      <NewNamesCard names={preview.newNames} />
      <ListNotice
        title="About this file"
        tone="warning"
        items={preview.problems}
        describeItem={describeProblem}
      />
    </>
  );
  return (
    <SplitView
      sidePosition="start"
      side={isWide && <ScrollArea>{summary}</ScrollArea>}
      main={
        <ChartPreview
          {...reading}
          answers={choices.chartAnswers}
          onAnswersChange={(chartAnswers) => commands.setChoices({ ...choices, chartAnswers })}
          header={!isWide && summary}
        />
      }
    />
  );
}
