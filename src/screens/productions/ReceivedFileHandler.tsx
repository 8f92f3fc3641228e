import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useRootNavigation } from '../../commands/routes';
import { useReadFile } from '../../commands/useReadFile';
import { isBackupFile, readBackup } from '../../store/backupFile';
import { useAppSelector } from '../../store/storeHooks';
import { useServices } from '../../store/useServices';
import { useHasOverlay } from '../../ui/OverlayProvider';
import { useDialogs } from '../../ui/useDialogs';
import { useOpenBackup } from './useOpenBackup';

/** An object, so that two deliveries of one URI stay distinct. */
type ReceivedFile = { uri: string };

/**
 * Opens the files that other apps hand over, one at a time. Opening one switches the open production, so a
 * file waits until no dialog is open and the user has returned to Productions, past every leave guard.
 */
export function ReceivedFileHandler(): null {
  const { files } = useServices();
  const navigation = useRootNavigation();
  const dialogs = useDialogs();
  const readFile = useReadFile();
  const openBackup = useOpenBackup();
  const isFocused = useIsFocused();
  const hasOverlay = useHasOverlay();
  const isLibraryReady = useAppSelector((state) => state.library.status === 'ready');
  const [pendingFiles, setPendingFiles] = useState<ReceivedFile[]>([]);
  const announcedFileRef = useRef<ReceivedFile>(undefined);
  const openedFileRef = useRef<ReceivedFile>(undefined);

  const returnToProductions = useEffectEvent(async () => {
    const isConfirmed =
      navigation.getState().routes.at(-1)?.name === 'Home' ||
      (await dialogs.confirm({
        title: 'Open the file now?',
        message: 'That closes this screen. Otherwise the file opens when you go back to Productions.',
        confirmLabel: 'Open now',
        dismissLabel: 'Later',
      }));
    if (isConfirmed) navigation.popToTop();
  });

  const openFile = useEffectEvent(async (file: ReceivedFile) => {
    const result = await readFile((bytes) => (isBackupFile(bytes) ? readBackup(bytes) : null), file.uri);
    if (result?.content) await openBackup(result.content);
    else if (result) navigation.navigate('Import', { target: 'new', fileUri: file.uri });
    setPendingFiles((current) => current.filter((other) => other !== file));
  });

  useEffect(
    () => files.subscribeToReceivedFiles((uri) => setPendingFiles((current) => [...current, { uri }])),
    [files],
  );

  useEffect(() => {
    if (pendingFiles.length === 0 || !isLibraryReady || hasOverlay) return;
    const isNewArrival = announcedFileRef.current !== pendingFiles.at(-1);
    announcedFileRef.current = pendingFiles.at(-1);
    if (!navigation.isFocused()) {
      if (isNewArrival) void returnToProductions();
    } else if (openedFileRef.current !== pendingFiles[0]) {
      openedFileRef.current = pendingFiles[0];
      void openFile(pendingFiles[0]);
    }
  }, [pendingFiles, isLibraryReady, hasOverlay, isFocused, navigation]);

  return null;
}
