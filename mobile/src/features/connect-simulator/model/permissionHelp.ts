import { Platform } from 'react-native';

export const PERMISSION_HELP = Platform.select({
  android: 'In Settings, allow Thirty West to use the local network (Wi-Fi or Nearby devices).',
  default: 'In Settings, turn on Local Network for Thirty West.',
});
