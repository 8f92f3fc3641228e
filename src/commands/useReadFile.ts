import { assertImportSize } from '../production/fileInput';
import { useServices } from '../store/useServices';
import { useDialogs } from '../ui/useDialogs';
import { getErrorMessage } from './errorMessage';

type ReadFile = <Value>(
  parse: (bytes: Uint8Array) => Value | Promise<Value>,
  fileUri?: string,
) => Promise<{ name: string; content: Value } | null>;

/**
 * Parses the received file at `fileUri`, or without one a file that the user picks.
 * Resolves to null on cancel, or after showing why it failed.
 */
export function useReadFile(): ReadFile {
  const { files } = useServices();
  const dialogs = useDialogs();
  return async (parse, fileUri) => {
    try {
      const file = await (fileUri === undefined ? files.pickFile() : files.getReceivedFile(fileUri));
      if (!file) return null;
      assertImportSize(file.byteCount);
      return {
        name: file.name,
        content: await dialogs.runWithProgress('Reading the file…', async () =>
          parse(await file.readBytes()),
        ),
      };
    } catch (error) {
      await dialogs.alert('Could not read the file', getErrorMessage(error));
      return null;
    }
  };
}
