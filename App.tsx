import './global.css';
import './locales/i18n';

import { Image } from 'expo-image';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { cssInterop } from 'nativewind';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from './components/common/CrashBoundary';
import { ToastHost } from './components/common/ToastHost';
import { AppDataProvider } from './contexts/AppDataProvider';
import { AppNavigator } from './navigation/AppNavigator';
import type { AppServices } from './services/appServices';

void SplashScreen.preventAutoHideAsync();
cssInterop(Image, { className: 'style' });

export function App({ services }: { services: AppServices }): ReactElement {
  function handleCrash(error: Error): void {
    services.crashReporter.reportError(error);
    // A crash during start-up would otherwise leave the splash screen over the error message.
    SplashScreen.hide();
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <CrashBoundary onError={handleCrash}>
            <AppDataProvider services={services}>
              <AppNavigator />
            </AppDataProvider>
          </CrashBoundary>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
