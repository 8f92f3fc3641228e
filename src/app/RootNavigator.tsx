/* eslint-disable @typescript-eslint/no-require-imports -- `getComponent` loads a screen's modules on first use. */
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { RootParams } from '../commands/routes';
import { ChangeEditorScreen } from '../screens/change-editor/ChangeEditorScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ProductionsScreen } from '../screens/productions/ProductionsScreen';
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
        <Stack.Screen name="About" getComponent={() => require('../screens/about/AboutScreen').AboutScreen} />
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="ChangeEditor" component={ChangeEditorScreen} />
        <Stack.Screen
          name="Reorder"
          getComponent={() => require('../screens/changes/ReorderScreen').ReorderScreen}
        />
        <Stack.Screen
          name="Shift"
          getComponent={() => require('../screens/changes/ShiftScreen').ShiftScreen}
        />
        <Stack.Screen
          name="ConflictPairs"
          getComponent={() => require('../screens/conflicts/ConflictPairsScreen').ConflictPairsScreen}
        />
        <Stack.Screen
          name="Timeline"
          getComponent={() => require('../screens/timeline/TimelineScreen').TimelineScreen}
        />
        <Stack.Screen
          name="DresserPlan"
          getComponent={() => require('../screens/dresser-plan/DresserPlanScreen').DresserPlanScreen}
        />
        <Stack.Screen
          name="PerformerCover"
          getComponent={() => require('../screens/dresser-plan/PerformerCoverScreen').PerformerCoverScreen}
        />
        <Stack.Screen
          name="Import"
          getComponent={() => require('../screens/import/ImportScreen').ImportScreen}
        />
        <Stack.Screen
          name="Export"
          getComponent={() => require('../screens/export/ExportScreen').ExportScreen}
        />
        <Stack.Screen
          name="Rehearse"
          getComponent={() => require('../screens/rehearse/RehearseScreen').RehearseScreen}
        />
        <Stack.Screen
          name="RunThrough"
          getComponent={() => require('../screens/run-through/RunThroughScreen').RunThroughScreen}
        />
        <Stack.Screen name="Wings" getComponent={() => require('../screens/wings/WingsScreen').WingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
