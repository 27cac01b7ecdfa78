import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { UiProvider } from '@/components/UiProvider';
import { AppServicesProvider } from '@/hooks/AppServicesProvider';
import { useAuth } from '@/hooks/useAuth';
import { WorkspaceContext } from '@/hooks/useWorkspace';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Adapters } from '@/services/device/adapters';
import { fonts } from '@/styles/typography';

const FONT_ASSETS = {
  [fonts.medium]: Montserrat_500Medium,
  [fonts.semiBold]: Montserrat_600SemiBold,
  [fonts.bold]: Montserrat_700Bold,
  ...Ionicons.font,
};

void SplashScreen.preventAutoHideAsync();

function AppContent() {
  const { isRestoring, active } = useAuth();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = (areFontsLoaded || fontError !== null) && !isRestoring;

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  // Dialogs render inside UiProvider and read the workspace, so the key unmounts them together with it.
  return (
    <WorkspaceContext value={active} key={active?.workspace.membership.id}>
      <ErrorBoundary>
        <UiProvider>
          <RootNavigator />
        </UiProvider>
      </ErrorBoundary>
    </WorkspaceContext>
  );
}

export function App({ adapters }: { adapters: Adapters }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="dark" />
          <AppServicesProvider adapters={adapters}>
            <AppContent />
          </AppServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
