import { useState, type ReactElement, type ReactNode } from 'react';
import { countFindings } from '../../spreadsheet/import/importPreview';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { ScrollArea } from '../../ui/ScrollArea';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SplitView, useIsWide } from '../../ui/SplitView';
import { ColumnFields } from './ColumnFields';
import { ProposedChangeList } from './ProposedChangeList';
import { SheetFields } from './SheetFields';
import { SummaryList } from './SummaryList';
import type { DraftProps } from './useImportDraft';

type Tab = 'summary' | 'changes' | 'columns';
type Props = DraftProps & { header: ReactNode };

/** A list of changes as it was read. On a tablet the changes stay in view beside the other tabs. */
export function PlotPanes({ draft, commands, header }: Props): ReactElement {
  const { preview } = draft;
  const isWide = useIsWide();
  const [selectedTab, setSelectedTab] = useState<Tab>(
    preview.content.changes.length === 0 ? 'columns' : 'summary',
  );
  const tab = isWide && selectedTab === 'changes' ? 'summary' : selectedTab;
  const findingCount = countFindings(preview);
  const tabLabels = {
    summary: findingCount === 0 ? 'Summary' : `To check (${findingCount})`,
    ...(!isWide && { changes: 'Changes' }),
    columns: 'Columns',
  } as Record<Tab, string>;

  const tabHeader = (
    <Column>
      {header}
      <SegmentedControl label="Preview" labelsByValue={tabLabels} value={tab} onChange={setSelectedTab} />
      {preview.blocker !== null && <Notice isAlert tone="danger" text={preview.blocker} />}
    </Column>
  );
  const tabPane = {
    summary: <SummaryList draft={draft} commands={commands} header={tabHeader} />,
    changes: <ProposedChangeList preview={preview} header={tabHeader} />,
    columns: (
      <ScrollArea>
        {tabHeader}
        <SheetFields draft={draft} commands={commands} />
        <ColumnFields draft={draft} commands={commands} />
      </ScrollArea>
    ),
  }[tab];
  return isWide ? (
    <SplitView sidePosition="start" side={tabPane} main={<ProposedChangeList preview={preview} />} />
  ) : (
    tabPane
  );
}
