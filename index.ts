import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { createDeviceAdapters } from '@/services/device/createDeviceAdapters';
import { registerBackgroundSync } from '@/stores/backgroundSync';
import { App } from './App';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string') {
  throw new Error('extra.apiUrl is missing: set API_URL in .env before building the app.');
}

const adapters = createDeviceAdapters(apiUrl);

registerBackgroundSync(adapters);
registerRootComponent(() => createElement(App, { adapters }));
