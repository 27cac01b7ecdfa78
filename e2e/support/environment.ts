import type { BackendOptions } from '../../dev/stack/startBackend';

const VARIABLE_NAME = 'WELLIES_E2E_ENVIRONMENT';

export interface Environment {
  apiUrl: string;
  inboxUrl: string;
  previewUrl: string;
  backendOptions: BackendOptions;
}

/** Passes the addresses of this run from the global setup to the worker processes. */
export function setEnvironment(environment: Environment): void {
  process.env[VARIABLE_NAME] = JSON.stringify(environment);
}

export function getEnvironment(): Environment {
  const value = process.env[VARIABLE_NAME];
  if (!value) {
    throw new Error(`${VARIABLE_NAME} is not set: the global setup has not run.`);
  }
  return JSON.parse(value);
}
