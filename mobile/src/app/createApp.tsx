import './global.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SimulatorProvider } from '@/entities/simulator';
import { ServicesContext, type AppServices } from '@/shared/services';
import { ThemeScope } from '@/shared/theme';

import { createQueryClient } from './queryClient';
import { RootNavigator } from './RootNavigator';
import { Startup } from './Startup';

export function createApp(services: AppServices): () => ReactElement {
  void preventAutoHideAsync();
  const queryClient = createQueryClient();

  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <ThemeScope>
                <StatusBar style="auto" />
                <Startup>
                  <SimulatorProvider>
                    <RootNavigator />
                  </SimulatorProvider>
                </Startup>
              </ThemeScope>
            </QueryClientProvider>
          </ServicesContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
