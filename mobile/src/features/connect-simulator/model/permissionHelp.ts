import { Platform } from 'react-native';

export const PERMISSION_HELP = Platform.select({
  android: 'In the phone’s settings, allow Thirty West to use Wi-Fi, and turn off any VPN.',
  default: 'In the phone’s settings, turn on Local Network for Thirty West.',
});
