import type { ReactElement } from 'react';
import { setAnswer } from '../../spreadsheet/import/importChoices';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { SectionHeading } from '../../ui/SectionHeading';
import { NewNamesCard } from './NewNamesCard';
import { QuestionCard } from './QuestionCard';
import { listSummaryRows, type SummaryRow } from './summaryRows';
import type { DraftProps } from './useImportDraft';

export function SummaryList({
  draft,
  commands,
  header,
}: DraftProps & { header: ReactElement }): ReactElement {
  function renderRow({ item: row }: { item: SummaryRow }): ReactElement {
    if (row.type === 'heading') return <SectionHeading>{row.text}</SectionHeading>;
    if (row.type === 'names') return <NewNamesCard names={draft.preview.newNames} />;
    if (row.type === 'notice') return <Notice tone={row.tone} text={row.text} />;
    return (
      <QuestionCard
        question={row.question}
        onAnswer={(answer) => commands.setChoices(setAnswer(draft.choices, row.question.id, answer))}
      />
    );
  }
  return (
    <List
      data={listSummaryRows(draft.preview)}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      ListHeaderComponent={header}
    />
  );
}
