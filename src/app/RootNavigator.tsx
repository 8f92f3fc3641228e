import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { RootParams } from '../commands/routes';
import { AboutScreen } from '../screens/about/AboutScreen';
import { ChangeEditorScreen } from '../screens/change-editor/ChangeEditorScreen';
import { ReorderScreen } from '../screens/changes/ReorderScreen';
import { ShiftScreen } from '../screens/changes/ShiftScreen';
import { ConflictPairsScreen } from '../screens/conflicts/ConflictPairsScreen';
import { DresserPlanScreen } from '../screens/dresser-plan/DresserPlanScreen';
import { PerformerCoverScreen } from '../screens/dresser-plan/PerformerCoverScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { ProductionsScreen } from '../screens/productions/ProductionsScreen';
import { RehearseScreen } from '../screens/rehearse/RehearseScreen';
import { RunThroughScreen } from '../screens/run-through/RunThroughScreen';
import { TimelineScreen } from '../screens/timeline/TimelineScreen';
import { WingsScreen } from '../screens/wings/WingsScreen';
import { useColors } from '../ui/theme';
import { ScreenLayout } from './ScreenLayout';
import { getScreenOptions } from './screenOptions';

const Stack = createNativeStackNavigator<RootParams>();

export function RootNavigator(): ReactElement {
  const { background } = useColors();
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={getScreenOptions}
        screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
      >
        <Stack.Screen name="Productions" component={ProductionsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="ChangeEditor" component={ChangeEditorScreen} />
        <Stack.Screen name="Reorder" component={ReorderScreen} />
        <Stack.Screen name="Shift" component={ShiftScreen} />
        <Stack.Screen name="ConflictPairs" component={ConflictPairsScreen} />
        <Stack.Screen name="Timeline" component={TimelineScreen} />
        <Stack.Screen name="DresserPlan" component={DresserPlanScreen} />
        <Stack.Screen name="PerformerCover" component={PerformerCoverScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Rehearse" component={RehearseScreen} />
        <Stack.Screen name="RunThrough" component={RunThroughScreen} />
        <Stack.Screen name="Wings" component={WingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
