import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@thirty-west/core/settings';
import { createContext, use } from 'react';

import { useUpdateStoredDocument, type StoredDocument } from '@/shared/storage';

export const settingsDocument: StoredDocument<Settings> = {
  key: 'settings',
  schema: settingsSchema,
  defaultValue: DEFAULT_SETTINGS,
};

export const SettingsContext = createContext(DEFAULT_SETTINGS);

/** The result is also the `Units` and the `ReservePolicy` that core's functions take. */
export function useSettings(): Settings {
  return use(SettingsContext);
}

interface SettingsUpdate {
  updateSettings: (changes: Partial<Settings>) => void;
  /** True when the last update could not be stored. */
  hasFailed: boolean;
}

export function useSettingsUpdate(): SettingsUpdate {
  const { mutate, isError } = useUpdateStoredDocument(settingsDocument);
  return {
    updateSettings: (changes) => mutate((settings) => ({ ...settings, ...changes })),
    hasFailed: isError,
  };
}
