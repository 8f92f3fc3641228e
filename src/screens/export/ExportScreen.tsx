import { useState, type ReactElement } from 'react';
import { ListNotice } from '../../components/ListNotice';
import { Screen } from '../../components/Screen';
import { SheetPreview } from '../../components/SheetPreview';
import { formatCount, joinParts } from '../../format/text';
import { buildDefaultName, buildFileName } from '../../paperwork/fileName';
import { getDefaultPaper } from '../../paperwork/paper';
import { listDifferences } from '../../paperwork/revisions/revisionSummary';
import { SHEET_TITLES } from '../../paperwork/sheet';
import { findExportError } from '../../paperwork/sheetLimits';
import { useProduction } from '../../store/storeHooks';
import { useServices } from '../../store/useServices';
import { useSheetScope } from '../../store/useSheetScope';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { ScrollArea } from '../../ui/ScrollArea';
import { SectionHeading } from '../../ui/SectionHeading';
import { SplitView, useIsWide } from '../../ui/SplitView';
import { TextField } from '../../ui/TextField';
import { AffectedSheetsCard } from './AffectedSheetsCard';
import { ExportOptions } from './ExportOptions';
import { FORMAT_LABELS, getDefaultSheetType, type ExportSettings } from './exportSettings';
import { useExportSheet } from './useExportSheet';
import { useShareSheet } from './useShareSheet';

export function ExportScreen(): ReactElement {
  const production = useProduction();
  const tabScope = useSheetScope(production);
  const { getRegionCode } = useServices();
  const { shareCsv, sharePdf } = useShareSheet();
  const isWide = useIsWide();
  const [settings, setSettings] = useState<ExportSettings>(() => ({
    format: 'pdf',
    pdfType: getDefaultSheetType(tabScope),
    paper: getDefaultPaper(getRegionCode()),
    filter: tabScope.filter,
    hasFullSteps: false,
    isChangedOnly: false,
  }));
  /** Null until the user edits the name, so that the default follows the sheet type. */
  const [typedName, setTypedName] = useState<string | null>(null);

  const { format } = settings;
  const { sheet, log } = useExportSheet(production, settings);
  const exportError = findExportError(sheet);
  const differences = listDifferences(sheet);
  const name = typedName ?? buildDefaultName(production.title, SHEET_TITLES[sheet.type], sheet.printedAt);

  function updateSettings(patch: Partial<ExportSettings>): void {
    setSettings((current) => ({ ...current, ...patch }));
  }

  function shareSheet(): Promise<void> {
    const fileName = buildFileName(name, production.title, format);
    return format === 'csv' ? shareCsv(sheet, fileName) : sharePdf(sheet, fileName, settings.paper);
  }

  const options = (
    <>
      {log && (
        <AffectedSheetsCard
          production={production}
          log={log}
          selectedType={settings.isChangedOnly && settings.filter === null ? sheet.type : null}
          onSelect={(pdfType) =>
            updateSettings({ format: 'pdf', pdfType, filter: null, isChangedOnly: true })
          }
        />
      )}
      <TextField
        label="File name"
        value={name}
        onChangeText={setTypedName}
        autoCorrect={false}
        selectTextOnFocus
      />
      <ExportOptions sheet={sheet} settings={settings} tabScope={tabScope} onChange={updateSettings} />
      {exportError !== null && <Notice tone="warning" text={exportError} />}
      <ListNotice
        tone="accent"
        title={`${formatCount(differences.length, 'difference')} since the last issue`}
        items={differences}
        describeItem={String}
      />
    </>
  );
  const previewHeading = (
    <SectionHeading>
      {joinParts(['Preview', sheet.scope.label, format === 'pdf' && `Revision ${sheet.revision}`])}
    </SectionHeading>
  );

  return (
    <Screen title="Export" subtitle={production.title}>
      {isWide ? (
        <SplitView
          sidePosition="start"
          side={<ScrollArea>{options}</ScrollArea>}
          main={<SheetPreview key={sheet.type} sheet={sheet} header={previewHeading} />}
        />
      ) : (
        <SheetPreview
          sheet={sheet}
          header={
            <Column gap="md">
              {options}
              {previewHeading}
            </Column>
          }
        />
      )}
      <Footer>
        <Button
          variant="primary"
          icon="share-outline"
          label={`Share ${FORMAT_LABELS[format]}`}
          disabled={exportError !== null}
          onPress={shareSheet}
        />
      </Footer>
    </Screen>
  );
}
