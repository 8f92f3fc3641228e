import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { useColors } from '../ui/theme';
import { useSetToast } from '../ui/Toast';
import { ChangeEditorScreen } from './change-editor/ChangeEditorScreen';
import { ReorderScreen } from './changes/ReorderScreen';
import { ShiftScreen } from './changes/ShiftScreen';
import { ConflictPairsScreen } from './conflicts/ConflictPairsScreen';
import { DresserPlanScreen } from './dresser-plan/DresserPlanScreen';
import { ExportScreen } from './export/ExportScreen';
import { HomeScreen } from './home/HomeScreen';
import { ImportScreen } from './import/ImportScreen';
import { ProductionsScreen } from './productions/ProductionsScreen';
import { RehearseScreen } from './rehearse/RehearseScreen';
import type { RootParams } from './routes';
import { RunThroughScreen } from './run-through/RunThroughScreen';
import { TimelineScreen } from './timeline/TimelineScreen';
import { WingsScreen } from './wings/WingsScreen';

const Stack = createNativeStackNavigator<RootParams>();

/** Clears the toast when a screen is pushed, because its Undo action belongs to the previous screen. */
function ScreenLayout({ children }: { children: ReactElement }): ReactElement {
  const setToast = useSetToast();
  useEffect(() => setToast(null), [setToast]);
  return children;
}

export function RootNavigator(): ReactElement {
  const { background } = useColors();
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
      >
        <Stack.Screen name="Productions" component={ProductionsScreen} />
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="ChangeEditor" component={ChangeEditorScreen} />
        <Stack.Screen name="Reorder" component={ReorderScreen} />
        <Stack.Screen name="Shift" component={ShiftScreen} />
        <Stack.Screen name="ConflictPairs" component={ConflictPairsScreen} />
        <Stack.Screen name="Timeline" component={TimelineScreen} />
        <Stack.Screen name="DresserPlan" component={DresserPlanScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Rehearse" component={RehearseScreen} />
        <Stack.Screen name="RunThrough" component={RunThroughScreen} />
        <Stack.Screen name="Wings" component={WingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
