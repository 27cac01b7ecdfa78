import type { BackendOptions } from '../../dev/stack/startBackend';

interface Environment {
  apiUrl: string;
  inboxUrl: string;
  previewUrl: string;
  backendOptions: BackendOptions;
}

/** Passes the addresses of this run from the global setup to the worker processes. */
export function setEnvironment(environment: Environment): void {
  process.env.WELLIES_E2E_ENVIRONMENT = JSON.stringify(environment);
}

export function getEnvironment(): Environment {
  const value = process.env.WELLIES_E2E_ENVIRONMENT;
  if (!value) {
    throw new Error('WELLIES_E2E_ENVIRONMENT is not set: the global setup has not run.');
  }
  return JSON.parse(value);
}
