import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { OverlayHost } from '@/components/common';
import { TaskOverlay } from '@/components/TaskOverlay';
import { ToastHost } from '@/components/ToastHost';
import { AppContext } from '@/hooks';
import { AppNavigator } from '@/navigation/AppNavigator';
import { AppLock } from '@/screens/lock/AppLock';
import type { Services } from '@/services';
import { createStores } from '@/stores';
import { ColorSchemeContext, FONT_ASSETS } from '@/theme';

interface AppProps {
  services: Services;
  /** The entry point's own interface, drawn above the app. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps) {
  const [context] = useState(() => ({ services, stores: createStores(services) }));
  const { stores } = context;
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isStorageOpening = useStore(stores.storageHealth, (state) => state.status === 'opening');
  const appearance = useStore(stores.settings, (state) => state.settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    void stores.start();
    return stores.dispose;
  }, [stores]);
  useEffect(() => services.system.setAppearance(appearance), [services, appearance]);

  // The splash screen stays until the first content is drawn.
  if (isStorageOpening || !(areFontsLoaded || fontError)) return null;
  return (
    <AppContext value={context}>
      <ColorSchemeContext value={colorScheme}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
              <AppLock>
                <OverlayHost>
                  <AppNavigator />
                  <TaskOverlay />
                </OverlayHost>
                <ToastHost />
              </AppLock>
              {children}
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ColorSchemeContext>
    </AppContext>
  );
}
