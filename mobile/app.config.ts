import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.thirtywest';
const ICON_BACKGROUND = '#C2186B';

const config: ExpoConfig = {
  name: 'Thirty West',
  slug: 'thirty-west',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'Thirty West connects to the bridge on your simulator’s computer to show your flight on the map.',
      NSBonjourServices: ['_thirtywest._tcp'],
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      // Never shown. The App Store requires it because the Mapbox SDK links Core Location.
      NSLocationWhenInUseUsageDescription:
        'Thirty West doesn’t use your location. Its map shows only your simulator’s aircraft.',
    },
  },
  android: {
    package: APP_ID,
    permissions: ['ACCESS_WIFI_STATE', 'CHANGE_WIFI_MULTICAST_STATE'],
    // Declared by Mapbox, expo-file-system and Expo's project template, and never used.
    blockedPermissions: [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: ICON_BACKGROUND,
    },
  },
  plugins: [
    '@rnmapbox/maps',
    'expo-asset',
    // The bridge serves plain ws://, and Android cannot limit cleartext to private addresses.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    'expo-font',
    'expo-sqlite',
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 260, backgroundColor: ICON_BACKGROUND },
    ],
  ],
  extra: {
    backendUrl: process.env.BACKEND_URL,
    mapboxToken: process.env.MAPBOX_TOKEN,
  },
};

export default config;
