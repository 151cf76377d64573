import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';

import { useIsDarkTheme } from '@/shared/theme';

import type { HostedMapPainter } from '../mapPainter';
import { MapboxView } from './MapboxView';

const LIGHT_STYLE_URL = 'mapbox://styles/mapbox/light-v11';
const DARK_STYLE_URL = 'mapbox://styles/mapbox/dark-v11';

/**
 * Null without a token, because Android's map view then crashes. The SDK keeps the styles and
 * tiles that it has shown in its own disk cache, and serves them from there offline.
 */
export function createMapboxPainter(accessToken: string | undefined): HostedMapPainter | null {
  if (!accessToken) return null;
  // In this order: Android creates a map view, which needs the token, to reach the telemetry.
  void setAccessToken(accessToken);
  setTelemetryEnabled(false);

  return function MapboxPainter(props) {
    const styleUrl = useIsDarkTheme() ? DARK_STYLE_URL : LIGHT_STYLE_URL;
    // Symbols are snapshots in the theme's colours, so a new theme needs a new view.
    return <MapboxView key={styleUrl} styleUrl={styleUrl} {...props} />;
  };
}
