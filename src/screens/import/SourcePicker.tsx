import { useState, type ReactElement } from 'react';
import { useLeaveGuard } from '../../commands/useLeaveGuard';
import { useReadFile } from '../../commands/useReadFile';
import { catchValidationError } from '../../production/validationError';
import { readSpreadsheetFile, readSpreadsheetText } from '../../spreadsheet/import/importFile';
import { guessInterpretation, type Interpretation } from '../../spreadsheet/import/interpretation';
import type { Table } from '../../spreadsheet/import/table';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { confirmDiscard } from '../../ui/FormDialog';
import { ScrollArea } from '../../ui/ScrollArea';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useDialogs } from '../../ui/useDialogs';

export type ImportSource = { fileName: string; tables: Table[]; guess: Interpretation };

function interpretTables(tables: Table[]): Omit<ImportSource, 'fileName'> {
  return { tables, guess: guessInterpretation(tables) };
}

export function SourcePicker({ onRead }: { onRead: (source: ImportSource) => void }): ReactElement {
  const readFile = useReadFile();
  const dialogs = useDialogs();
  const [pastedText, setPastedText] = useState('');
  const [error, setError] = useState<string>();
  useLeaveGuard(pastedText !== '', () => confirmDiscard(dialogs));

  async function pickSpreadsheet(): Promise<void> {
    const file = await readFile(async (bytes) => interpretTables(await readSpreadsheetFile(bytes)));
    if (file) onRead({ fileName: file.name, ...file.content });
  }

  async function readPastedText(): Promise<void> {
    const result = await dialogs.runWithProgress('Reading the cells…', () =>
      catchValidationError(() => interpretTables(readSpreadsheetText(pastedText))),
    );
    if (result.ok) onRead({ fileName: '', ...result.value });
    else setError(result.message);
  }

  return (
    <>
      <ScrollArea>
        <Text>
          Choose a CSV, TSV or XLSX file, or paste cells. Headings such as Cue, Start, Length, Performer,
          From, To, Station and Dressers are recognised. You will see a preview before anything is saved.
        </Text>
        <TextField
          label="Pasted cells"
          placeholder="Copy the cells with their headings"
          multiline
          autoCorrect={false}
          value={pastedText}
          onChangeText={setPastedText}
          error={error}
        />
      </ScrollArea>
      <Footer>
        {pastedText.trim() === '' ? (
          <Button
            variant="primary"
            icon="folder-open-outline"
            label="Choose a file"
            onPress={pickSpreadsheet}
          />
        ) : (
          <Button variant="primary" label="Read pasted cells" onPress={readPastedText} />
        )}
      </Footer>
    </>
  );
}
