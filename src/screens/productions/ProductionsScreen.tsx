import { useEffect, type ReactElement } from 'react';
import type { ScreenProps } from '../../commands/routes';
import { Screen } from '../../components/Screen';
import { verifyLibrary } from '../../store/libraryThunks';
import { useAppDispatch, useAppSelector, useFocusedSelector } from '../../store/storeHooks';
import { IconButton } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { ScrollArea } from '../../ui/ScrollArea';
import { waitForPaint } from '../../ui/waitForPaint';
import { EmptyLibrary } from './EmptyLibrary';
import { NewProductionButtons } from './NewProductionButtons';
import { ProductionGrid } from './ProductionGrid';
import { ReceivedFileHandler } from './ReceivedFileHandler';
import { RecoveryBanner } from './RecoveryBanner';

export function ProductionsScreen({ navigation }: ScreenProps<'Productions'>): ReactElement {
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.library.status);
  const isEmpty = useFocusedSelector((state) => Object.keys(state.library.entries).length === 0);

  useEffect(() => {
    if (status === 'ready') void waitForPaint().then(() => dispatch(verifyLibrary()));
  }, [dispatch, status]);

  return (
    <Screen
      isRoot
      title="Productions"
      banners={<RecoveryBanner />}
      actions={
        <IconButton
          label="About"
          icon="information-circle-outline"
          onPress={() => navigation.navigate('About')}
        />
      }
    >
      <ReceivedFileHandler />
      {isEmpty ? (
        <ScrollArea>
          <EmptyLibrary />
        </ScrollArea>
      ) : (
        <ProductionGrid />
      )}
      <Footer>{!isEmpty && <NewProductionButtons />}</Footer>
    </Screen>
  );
}
