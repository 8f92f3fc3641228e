import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useExportSpreadsheet } from '../../commands/useExportSpreadsheet';
import { catchValidationError } from '../../production/validationError';
import { SHEET_EXAMPLES } from '../../spreadsheet/import/examples';
import { readSpreadsheetText } from '../../spreadsheet/import/importFile';
import { Button, ButtonRow } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { ScrollArea } from '../../ui/ScrollArea';
import { SectionHeading } from '../../ui/SectionHeading';
import { SplitView, useIsWide } from '../../ui/SplitView';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { ExampleCard } from './ExampleCard';
import type { ImportSource } from './useImportDraft';

type Props = {
  pastedText: string;
  onPastedTextChange: (text: string) => void;
  onPickFile: () => void;
  onReadCells: (source: ImportSource) => void;
  /** Set when there is a preview to return to. */
  onResume?: () => void;
};

export function SourcePicker({
  pastedText,
  onPastedTextChange,
  onPickFile,
  onReadCells,
  onResume,
}: Props): ReactElement {
  const isWide = useIsWide();
  const { exportTemplate } = useExportSpreadsheet();
  const [error, setError] = useState<string>();
  const hasPastedText = pastedText.trim() !== '';

  function changePastedText(text: string): void {
    setError(undefined);
    onPastedTextChange(text);
  }

  function readPastedText(): void {
    const result = catchValidationError(() => readSpreadsheetText(pastedText));
    if (result.ok) onReadCells({ fileName: '', tables: result.value });
    else setError(result.message);
  }

  const controls = (
    <>
      <Text>
        Choose an Excel, OpenDocument or CSV file, or paste cells. You see a preview before anything is saved.
      </Text>
      {onResume && <Button icon="arrow-forward" label="Return to the preview" onPress={onResume} />}
      <TextField
        label="Pasted cells"
        placeholder="Copy the cells with their headings"
        multiline
        autoCorrect={false}
        value={pastedText}
        onChangeText={changePastedText}
        error={error}
        style={styles.pastedText}
      />
      <Button
        variant="plain"
        icon="download-outline"
        label="Get an empty template"
        onPress={exportTemplate}
      />
    </>
  );
  const examples = (
    <>
      <SectionHeading>What it can read</SectionHeading>
      {SHEET_EXAMPLES.map((example) => (
        <ExampleCard key={example.title} example={example} />
      ))}
    </>
  );
  return (
    <>
      <SplitView
        sidePosition="start"
        side={isWide && <ScrollArea>{controls}</ScrollArea>}
        main={
          <ScrollArea>
            {!isWide && controls}
            {examples}
          </ScrollArea>
        }
      />
      <Footer>
        <ButtonRow>
          <Button
            grows
            variant={hasPastedText ? 'secondary' : 'primary'}
            icon="folder-open-outline"
            label="Choose a file"
            onPress={onPickFile}
          />
          {hasPastedText && (
            <Button grows variant="primary" label="Read pasted cells" onPress={readPastedText} />
          )}
        </ButtonRow>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({ pastedText: { maxHeight: 200 } });
