import type { Settings } from '@thirty-west/core/settings';

export interface SettingProps {
  settings: Settings;
  onChange: (changes: Partial<Settings>) => void;
}
