import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AircraftPickerPage } from '@/pages/aircraft-picker';
import { AirportChartsPage } from '@/pages/airport-charts';
import { ChartViewerPage } from '@/pages/chart-viewer';
import { DataSourcesPage } from '@/pages/data-sources';
import { PlanEditorPage } from '@/pages/plan-editor';
import { PlanSummaryPage } from '@/pages/plan-summary';
import { PlanTracksPage } from '@/pages/tracks';
import type { StackRoutes } from '@/shared/navigation';
import { useColors, useIsDarkTheme } from '@/shared/theme';

import { PageErrorBoundary } from './PageErrorBoundary';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

function useNavigationTheme(): Theme {
  const { accent, page } = useColors();
  const baseTheme = useIsDarkTheme() ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, primary: accent, background: page } };
}

export function RootNavigator(): ReactElement {
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={PageErrorBoundary}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="PlanEditor" component={PlanEditorPage} />
        <Stack.Screen name="AircraftPicker" component={AircraftPickerPage} />
        <Stack.Screen name="PlanTracks" component={PlanTracksPage} />
        <Stack.Screen name="PlanSummary" component={PlanSummaryPage} />
        <Stack.Screen name="AirportCharts" component={AirportChartsPage} />
        <Stack.Screen
          name="ChartViewer"
          component={ChartViewerPage}
          // From iOS 26 a swipe anywhere goes back by default, which would take over panning.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="DataSources" component={DataSourcesPage} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
