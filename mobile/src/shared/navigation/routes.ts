import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PublishedChart } from '@thirty-west/core/charts';

export type TabRoutes = {
  Plans: undefined;
  Tracks: undefined;
  Map: undefined;
  Simulator: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Edits the draft in the plan draft store. */
  PlanEditor: undefined;
  AircraftPicker: undefined;
  /** The oceanic tracks, ranked for the draft. */
  PlanTracks: undefined;
  PlanSummary: { planId: string };
  AirportCharts: { icao: string };
  ChartViewer: { icao: string; chart: PublishedChart };
  DataSources: undefined;
};

export type StackPageProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export type TabPageProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackPageProps<keyof StackRoutes>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation by declaration merging
    interface RootParamList extends StackRoutes {}
  }
}
