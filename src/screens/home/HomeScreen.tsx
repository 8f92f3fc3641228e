import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';
import type { TabParams } from '../../commands/routes';
import { useLeaveGuard } from '../../commands/useLeaveGuard';
import { Screen } from '../../components/Screen';
import { flushWrites } from '../../store/editThunks';
import { selectHasFailedWrite, selectUnsavedTitles } from '../../store/selectors';
import { useAppDispatch, useAppSelector } from '../../store/storeHooks';
import { useSetToast } from '../../ui/Toast';
import { useDialogs } from '../../ui/useDialogs';
import { ChangesTab } from '../changes/ChangesTab';
import { ConflictsTab } from '../conflicts/ConflictsTab';
import { RecoveryBanner } from '../productions/RecoveryBanner';
import { RunSheetTab } from '../run-sheet/RunSheetTab';
import { SetupTab } from '../setup/SetupTab';
import { FieldFailureBanner } from './FieldFailureBanner';
import { HeaderActions } from './HeaderActions';
import { RunThroughBanner } from './RunThroughBanner';
import { TabBar } from './TabBar';
import { TabLayout } from './TabLayout';

const Tabs = createBottomTabNavigator<TabParams>();

export function HomeScreen(): ReactElement | null {
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const setToast = useSetToast();
  const productionId = useAppSelector((state) => state.openProduction.present?.id);
  const title = useAppSelector((state) => state.openProduction.present?.title);
  const unsavedTitles = useAppSelector(selectUnsavedTitles);

  useLeaveGuard(useAppSelector(selectHasFailedWrite), async () => {
    if (await dispatch(flushWrites())) return true;
    return dialogs.confirm({
      title: 'Leave without saving?',
      message: `Your latest work on ${unsavedTitles} is not saved. It will be lost if the app closes before a retry succeeds.`,
      confirmLabel: 'Leave',
      variant: 'danger',
      dismissLabel: 'Stay',
    });
  });

  useEffect(
    () => () => {
      void dispatch(flushWrites());
      setToast(null);
    },
    [dispatch, setToast],
  );

  if (title === undefined) return null;
  return (
    <Screen
      title={title}
      actions={<HeaderActions />}
      banners={
        <>
          <RecoveryBanner />
          <FieldFailureBanner />
        </>
      }
    >
      <RunThroughBanner />
      <Tabs.Navigator
        key={productionId}
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <TabLayout>{children}</TabLayout>}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="Changes" component={ChangesTab} />
        <Tabs.Screen name="Conflicts" component={ConflictsTab} />
        <Tabs.Screen name="Run Sheet" component={RunSheetTab} />
        <Tabs.Screen name="Setup" component={SetupTab} />
      </Tabs.Navigator>
    </Screen>
  );
}
