import { difference } from 'es-toolkit/array';
import { useMemo, useState, type ReactElement } from 'react';
import { useShareFile } from '../../commands/useShareFile';
import { CueListNotice } from '../../components/CueListNotice';
import { Screen } from '../../components/Screen';
import { formatCount } from '../../format/text';
import { buildDefaultName, buildFileName } from '../../paperwork/fileName';
import { getDefaultPaper } from '../../paperwork/paper';
import { buildSheet, SHEET_TITLES, SHEET_TYPES, type SheetType } from '../../paperwork/sheet';
import { renderSheetHtml } from '../../paperwork/sheetHtml';
import { getSheetScope } from '../../paperwork/sheetScope';
import { renderCsv } from '../../spreadsheet/export/sheetCsv';
import { flushWrites } from '../../store/editThunks';
import { useAppDispatch, useProduction } from '../../store/storeHooks';
import { useServices } from '../../store/useServices';
import { useSheetScope } from '../../store/useSheetScope';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ChipField, Field, FieldRow } from '../../ui/Field';
import { Footer } from '../../ui/Footer';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { TextField } from '../../ui/TextField';
import { SheetPreview } from './SheetPreview';

const FORMAT_LABELS = { pdf: 'PDF', csv: 'CSV' };
const PAPER_LABELS = { A4: 'A4', Letter: 'Letter' };

export function ExportScreen(): ReactElement {
  const production = useProduction();
  const dispatch = useAppDispatch();
  const shareFile = useShareFile();
  const { files, getNowMs, getRegionCode } = useServices();
  const filteredScope = useSheetScope(production);
  const [openedAt] = useState(() => new Date(getNowMs()));
  const [filter, setFilter] = useState(filteredScope.filter);
  const [format, setFormat] = useState<keyof typeof FORMAT_LABELS>('pdf');
  const [pdfType, setPdfType] = useState<SheetType>('run');
  const [paper, setPaper] = useState(() => getDefaultPaper(getRegionCode()));
  /** Null until the user edits the name, so that the default follows the sheet type. */
  const [typedName, setTypedName] = useState<string | null>(null);

  const type = format === 'pdf' ? pdfType : 'run';
  const scope = useMemo(() => getSheetScope(production, filter), [production, filter]);
  const sheet = useMemo(
    () => buildSheet(production, scope, type, openedAt),
    [production, scope, type, openedAt],
  );
  const omittedDrafts = useMemo(
    () =>
      difference(
        scope.drafts,
        sheet.sections.flatMap((section) => section.changes),
      ),
    [scope, sheet],
  );
  const name = typedName ?? buildDefaultName(production.title, SHEET_TITLES[type], openedAt);

  async function createAndShare(): Promise<void> {
    await dispatch(flushWrites());
    const fileName = buildFileName(name, production.title, format);
    if (format === 'csv')
      return files.shareTextFile({
        fileName,
        mimeType: 'text/csv',
        text: renderCsv(production, scope.approved),
      });
    const printedSheet = buildSheet(production, scope, type, new Date(getNowMs()));
    return files.sharePdf({
      fileName,
      paper,
      renderHtml: (pageSetup) => renderSheetHtml(printedSheet, pageSetup),
    });
  }

  return (
    <Screen title="Export" subtitle={production.title}>
      <SheetPreview sheet={sheet}>
        <TextField
          label="File name"
          value={name}
          onChangeText={setTypedName}
          autoCorrect={false}
          selectTextOnFocus
        />
        <FieldRow>
          <Field isHalfWidth label="Format">
            <SegmentedControl
              label="Format"
              labelsByValue={FORMAT_LABELS}
              value={format}
              onChange={setFormat}
            />
          </Field>
          {format === 'pdf' && (
            <Field isHalfWidth label="Paper">
              <SegmentedControl
                label="Paper"
                labelsByValue={PAPER_LABELS}
                value={paper}
                onChange={setPaper}
              />
            </Field>
          )}
        </FieldRow>
        {format === 'pdf' && (
          <ChipField label="Sheet">
            {SHEET_TYPES.map((option) => (
              <Chip
                key={option}
                label={SHEET_TITLES[option]}
                isSelected={option === type}
                onPress={() => setPdfType(option)}
              />
            ))}
          </ChipField>
        )}
        <ChipField label="For">
          {filteredScope.filter && (
            <Chip
              label={filteredScope.label}
              isSelected={filter !== null}
              onPress={() => setFilter(filteredScope.filter)}
            />
          )}
          <Chip label="Everyone" isSelected={filter === null} onPress={() => setFilter(null)} />
        </ChipField>
        <CueListNotice
          production={production}
          tone="warning"
          title={`${formatCount(omittedDrafts.length, 'draft')} left out`}
          changes={omittedDrafts}
        />
      </SheetPreview>
      <Footer>
        <Button
          variant="primary"
          icon="share-outline"
          label={`Share ${FORMAT_LABELS[format]}`}
          onPress={() => shareFile(createAndShare)}
        />
      </Footer>
    </Screen>
  );
}
