import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { Position } from '@thirty-west/core/geo';
import type { ReactElement } from 'react';

import { findPointAt, selectChartDetail, type MapPoint } from '@/entities/map';
import { useMapPlan } from '@/entities/plan';
import { InformationPanel, useInformationPanel } from '@/features/information-panel';
import {
  AirwayLayerButton,
  LayerChips,
  PlanPill,
  ScaleBar,
  useMapLayers,
} from '@/features/map-controls';
import { MapSearch } from '@/features/map-search';
import {
  FollowButton,
  TrackingBar,
  useFollowMode,
  useTrackedAircraft,
} from '@/features/track-flight';
import { useWeatherLayer, WeatherLegend } from '@/features/weather-layer';
import { MapCanvas, useMapCamera } from '@/shared/map';
import { EMPTY_SCENE, projectToWorld, unprojectFromWorld, type Size } from '@/shared/map/model';
import { SPACING } from '@/shared/theme';
import { Badge, IconButton } from '@/shared/ui';

import { MapOverlay } from './MapOverlay';
import { useMapInsets } from './useMapInsets';
import { useMapScene } from './useMapScene';
import { usePlanFit } from './usePlanFit';

const INITIAL_CAMERA = { ...projectToWorld({ lat: 46, lon: -36 }), zoom: 1.25 };
/** Close enough for fixes, airway names and frequencies. */
const SEARCH_RESULT_ZOOM = 7;

export function MapScreen({ size }: { size: Size }): ReactElement {
  const mapPlan = useMapPlan();
  const { plan } = mapPlan;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const tabBarHeight = useBottomTabBarHeight();
  const [layers, updateLayers] = useMapLayers(plan?.cruiseFt);
  const panel = useInformationPanel();
  const weather = useWeatherLayer(layers.weatherLayer);
  const aircraft = useTrackedAircraft();

  const { insets, panelInsets, routeInsetOptions, setHeaderHeight } = useMapInsets(size);
  const visibleInsets = panel.point ? panelInsets : insets;
  const { camera, viewport, target, controls } = useMapCamera(size, INITIAL_CAMERA);
  const followMode = useFollowMode({
    position: aircraft?.sample ?? null,
    controls,
    insets,
    isSuspended: !isFocused || panel.point !== null,
  });
  const fitPlan = usePlanFit(
    mapPlan,
    controls,
    panel.point ? [panelInsets] : routeInsetOptions,
    followMode,
  );
  const { scene, hasFailed } = useMapScene(viewport, { plan, layers, selectedPoint: panel.point });
  const hasHiddenAirways =
    layers.hasEnroute && !selectChartDetail(camera.zoom, layers.airwayLayer).airwayLayer;

  function handleMapPress(position: Position): void {
    const point = findPointAt(position, scene, viewport);
    if (!point) return panel.close();
    panel.showPoint(point);
    controls.revealPosition(point, panelInsets);
  }

  function showSearchResult(point: MapPoint): void {
    followMode.stopFollowing();
    panel.showPoint(point);
    controls.centerOn(point, panelInsets, SEARCH_RESULT_ZOOM);
  }

  return (
    <>
      <MapCanvas
        viewport={viewport}
        target={target}
        bottomInset={tabBarHeight + SPACING.sm}
        scene={scene}
        liveScene={aircraft?.scene ?? EMPTY_SCENE}
        raster={weather.kind === 'ready' ? weather.raster : null}
        onCameraChange={controls.recordCamera}
        onDragStart={followMode.stopFollowing}
        onPress={handleMapPress}
      />
      <MapOverlay
        isLandscape={size.width > size.height}
        onHeaderHeightChange={setHeaderHeight}
        banner={
          aircraft && (
            <TrackingBar
              aircraft={aircraft}
              plan={plan}
              onOpenTab={(screen) => navigation.navigate('Tabs', { screen })}
            />
          )
        }
        toolbar={
          <>
            <MapSearch origin={unprojectFromWorld(camera)} onSelect={showSearchResult} />
            {plan && (
              <PlanPill
                title={`${plan.dep} → ${plan.dest}`}
                onOpen={() => navigation.navigate('PlanSummary', { planId: plan.id })}
                onHide={() => mapPlan.setPlanId(null)}
              />
            )}
          </>
        }
        chips={<LayerChips layers={layers} onChange={updateLayers} />}
        notes={
          <>
            {hasHiddenAirways && weather.kind === 'off' && (
              <Badge tone="overlay" label="Zoom in for airways" />
            )}
            {hasFailed && (
              <Badge tone="danger" icon="alert-circle" label="Couldn’t load chart data" />
            )}
            <WeatherLegend state={weather} />
            {aircraft && !followMode.isFollowing && (
              <FollowButton onPress={followMode.startFollowing} />
            )}
            <ScaleBar camera={camera} />
          </>
        }
        buttons={
          <>
            {layers.hasEnroute && (
              <AirwayLayerButton
                value={layers.airwayLayer}
                onChange={(airwayLayer) => updateLayers({ airwayLayer })}
              />
            )}
            {plan && <IconButton label="Show the whole route" icon="scan" onPress={fitPlan} />}
            <IconButton
              label="Zoom in"
              icon="add"
              onPress={() => controls.zoomBy(1, visibleInsets)}
            />
            <IconButton
              label="Zoom out"
              icon="remove"
              onPress={() => controls.zoomBy(-1, visibleInsets)}
            />
          </>
        }
      />
      <InformationPanel
        panel={panel}
        onStep={(point) => controls.centerOn(point, panelInsets)}
        onOpenCharts={(icao) => navigation.navigate('AirportCharts', { icao })}
      />
    </>
  );
}
