import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';

import { SettingsContext, settingsDocument } from '@/entities/settings';
import { useStoredDocument } from '@/shared/storage';
import { useAppFonts } from '@/shared/theme';
import { ErrorState, Screen } from '@/shared/ui';

/** Keeps the splash screen up until the fonts and the settings are loaded. */
export function Startup({ children }: PropsWithChildren): ReactElement | null {
  const areFontsReady = useAppFonts();
  const settings = useStoredDocument(settingsDocument);
  const isReady = areFontsReady && !settings.isPending;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (settings.data) return <SettingsContext value={settings.data}>{children}</SettingsContext>;
  return (
    <Screen testID="app-startup-error">
      <ErrorState
        title="Couldn’t open your data"
        message="Nothing was changed. Check that the app is up to date and the device has free space."
        onRetry={() => void settings.refetch()}
      />
    </Screen>
  );
}
