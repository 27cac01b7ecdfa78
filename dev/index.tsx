import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { createDeviceAdapters } from '@/services/device/createDeviceAdapters';
import { registerBackgroundSync } from '@/stores/backgroundSync';
import { App } from '../App';
import { DEV_PORTS } from './ports';
import { allowNestedTouchScrolling } from './standIns/allowNestedTouchScrolling';
import { createBrowserAdapters } from './standIns/createBrowserAdapters';

/** A phone reaches the development server on the machine that serves its bundle. */
function getDevApiUrl(): string {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return `http://${hostname}:${DEV_PORTS.api}`;
}

const adapters = Platform.OS === 'web' ? createBrowserAdapters() : createDeviceAdapters(getDevApiUrl());

// This is the default on a phone. It makes the preview hide inactive tabs too.
enableScreens();

if (Platform.OS === 'web') {
  allowNestedTouchScrolling();
}

registerBackgroundSync(adapters);
registerRootComponent(() => <App adapters={adapters} />);
