import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../commands/routes';
import { useLeaveGuard } from '../../commands/useLeaveGuard';
import { useReadFile } from '../../commands/useReadFile';
import { Screen } from '../../components/Screen';
import { DEFAULT_CHOICES } from '../../spreadsheet/import/importChoices';
import { readSpreadsheetFile } from '../../spreadsheet/import/importFile';
import { useAppSelector } from '../../store/storeHooks';
import { confirmDiscard } from '../../ui/FormDialog';
import { useDialogs } from '../../ui/useDialogs';
import { DraftHeader } from './DraftHeader';
import { DraftPreview } from './DraftPreview';
import { SourcePicker } from './SourcePicker';
import { useImportDraft, type ImportSource } from './useImportDraft';

export function ImportScreen({ route, navigation }: ScreenProps<'Import'>): ReactElement {
  const { target, fileUri } = route.params;
  const dialogs = useDialogs();
  const readFile = useReadFile();
  const openProduction = useAppSelector((state) => (target === 'open' ? state.openProduction.present : null));
  const [draft, commands] = useImportDraft(openProduction);
  const [pastedText, setPastedText] = useState('');
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const isSavedRef = useRef(false);

  const hasUnsavedInput = pastedText !== '' || (draft !== null && draft.choices !== DEFAULT_CHOICES);
  useLeaveGuard(isPreviewOpen || hasUnsavedInput, (action) => {
    if (isSavedRef.current) return true;
    // Back closes only the preview, whereas opening a received file closes the screen.
    if (!isPreviewOpen || action.type === 'POP_TO_TOP') return !hasUnsavedInput || confirmDiscard(dialogs);
    setIsPreviewOpen(false);
    return false;
  });

  async function previewSource(source: ImportSource): Promise<void> {
    await dialogs.runWithProgress('Finding the changes…', () => {
      commands.openSource(source);
      setIsPreviewOpen(true);
    });
  }

  async function previewFile(uri?: string): Promise<void> {
    const file = await readFile(readSpreadsheetFile, uri);
    if (file) await previewSource({ fileName: file.name, tables: file.content });
  }

  const previewReceivedFile = useEffectEvent(previewFile);
  useEffect(() => {
    if (fileUri !== undefined) void previewReceivedFile(fileUri);
  }, [fileUri]);

  function showProduction(): void {
    isSavedRef.current = true;
    if (target === 'open') navigation.goBack();
    else navigation.replace('Home');
  }

  const targetTitle = (draft?.target ?? openProduction)?.title;
  return (
    <Screen
      title="Import a spreadsheet"
      subtitle={targetTitle ? `Into ${targetTitle}` : 'As a new production'}
    >
      {draft && isPreviewOpen ? (
        <DraftPreview
          key={draft.target?.id}
          draft={draft}
          commands={commands}
          header={
            <DraftHeader
              draft={draft}
              commands={commands}
              canChooseTarget={target === 'new'}
              onRestart={() => setIsPreviewOpen(false)}
            />
          }
          onDone={showProduction}
        />
      ) : (
        <SourcePicker
          pastedText={pastedText}
          onPastedTextChange={setPastedText}
          onPickFile={() => previewFile()}
          onReadCells={previewSource}
          onResume={draft ? () => setIsPreviewOpen(true) : undefined}
        />
      )}
    </Screen>
  );
}
