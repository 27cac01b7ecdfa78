import { configure, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import type { Adapters } from '@/services/device/adapters';
import { writeStoredSession } from '@/services/session/sessionStorage';
import { getAuthStore } from '@/stores/authStore';
import type { Role } from '@/types/api';
import { App } from '../../App';
import { InMemoryServer } from '../inMemoryServer/InMemoryServer';
import { DEFAULT_NOW } from '../testTime';
import { createTestAdapters } from './createTestAdapters';
import { addTestCleanup } from './testCleanups';
import { TestNetwork } from './TestNetwork';

const FIND_TIMEOUT_MILLISECONDS = 30_000;

configure({ asyncUtilTimeout: FIND_TIMEOUT_MILLISECONDS });

export interface TestDevice {
  adapters: Adapters;
  network: TestNetwork;
  server: InMemoryServer;
}

/** Returns a device and its server, for a test to arrange before renderApp. Without a role, nobody is signed in. */
export async function createTestDevice(role?: Role): Promise<TestDevice> {
  const clock = { getNow: () => new Date(DEFAULT_NOW) };
  const server = new InMemoryServer(() => clock.getNow());
  const network = new TestNetwork(server);
  const adapters = createTestAdapters(network, clock);
  if (role) {
    await writeStoredSession(adapters, server.sessions[role]);
  }
  return { adapters, network, server };
}

/** An open workspace has sync timers, which would outlive the app. */
async function closeApp({ adapters }: TestDevice): Promise<void> {
  screen.unmount();
  await getAuthStore(adapters).getState().active?.workspace.close();
}

/** Renders the whole app on device. Query it through `screen`, starting with a `findBy` query. */
export function renderApp(device: TestDevice): void {
  axios.defaults.adapter = (config) => device.network.sendAxiosRequest(config);
  addTestCleanup(() => closeApp(device));
  render(<App adapters={device.adapters} />);
}

/** Ends the app and renders it again with its stored data. A new adapters object has its own auth store. */
export async function restartApp(device: TestDevice, overrides: Partial<Adapters> = {}): Promise<void> {
  await closeApp(device);
  renderApp({ ...device, adapters: { ...device.adapters, ...overrides } });
}
