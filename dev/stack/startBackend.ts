import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { CARD_PROVIDER_API_KEY, CARD_PROVIDER_SIGNING_SECRET } from '../cardProvider/testAccount';
import { REDIS_URL } from './dataStores';
import { LOOPBACK_HOST } from './network';
import { DATA_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { runCommand } from './runCommand';
import { startService, type Service, type ServiceDefinition } from './startService';

const SERVER_BINARY_PATH = path.join(DATA_DIRECTORY, 'bin', 'wellies-dev');

export interface BackendOptions {
  ports: { api: number; smtp: number; inbox: number; cardProvider: number };
  databaseUrl: string;
  redisNamespace: string;
  /** Receives logs, mail and photos. */
  dataDirectory: string;
}

export interface Backend extends Pick<Service, 'exitMessage'> {
  apiUrl: string;
  inboxUrl: string;
  stop(): Promise<void>;
}

function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

export function defineMailSink({ ports, dataDirectory }: BackendOptions): ServiceDefinition {
  return {
    name: 'mail',
    command: path.join(ROOT_DIRECTORY, 'node_modules/.bin/maildev'),
    environment: {
      MAILDEV_IP: LOOPBACK_HOST,
      MAILDEV_SMTP_PORT: String(ports.smtp),
      MAILDEV_WEB_IP: LOOPBACK_HOST,
      MAILDEV_WEB_PORT: String(ports.inbox),
      MAILDEV_MAIL_DIRECTORY: path.join(dataDirectory, 'mail'),
    },
    readinessUrl: `${getLoopbackUrl(ports.inbox)}/api/healthz`,
  };
}

/** A phone can open the payment page only if CARD_PROVIDER_HOST is this machine's address on their shared network. */
function getCardProviderUrl(port: number): string {
  return `http://${process.env.CARD_PROVIDER_HOST ?? LOOPBACK_HOST}:${port}`;
}

function defineCardProvider({ ports }: BackendOptions): ServiceDefinition {
  const publicUrl = getCardProviderUrl(ports.cardProvider);
  return {
    name: 'card-provider',
    command: process.execPath,
    commandArguments: ['--import', 'tsx', 'dev/cardProvider/main.ts'],
    environment: { PUBLIC_URL: publicUrl, CONFIRMATION_URL: `${getLoopbackUrl(ports.api)}/card-confirmations` },
    readinessUrl: `${publicUrl}/health`,
  };
}

/** Defines one process of the Go development server. buildServer must have finished before it starts. */
export function defineServer({
  ports,
  databaseUrl,
  redisNamespace,
  dataDirectory,
}: BackendOptions): ServiceDefinition & { readinessUrl: string } {
  return {
    name: 'server',
    command: SERVER_BINARY_PATH,
    environment: {
      PORT: String(ports.api),
      DATABASE_URL: databaseUrl,
      REDIS_URL,
      CARD_PROVIDER_URL: getCardProviderUrl(ports.cardProvider),
      CARD_PROVIDER_API_KEY,
      CARD_PROVIDER_SIGNING_SECRET,
      REDIS_NAMESPACE: redisNamespace,
      SMTP_URL: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
      PHOTO_STORAGE_URL: `${pathToFileURL(path.join(dataDirectory, 'photos')).href}?create_dir=true&no_tmp_dir=true`,
    },
    readinessUrl: `${getLoopbackUrl(ports.api)}/health/ready`,
  };
}

/** Without the Git stamp, Go skips linking when no source file changed. */
export async function buildServer(): Promise<void> {
  await runCommand('go', ['-C', 'server', 'build', '-buildvcs=false', '-o', SERVER_BINARY_PATH, './dev']);
}

/** Builds and starts everything that the app talks to. The server creates and migrates the database. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  mkdirSync(options.dataDirectory, { recursive: true });
  await buildServer();

  const definitions = [defineMailSink(options), defineCardProvider(options), defineServer(options)];
  const services = await Promise.all(definitions.map((definition) => startService(definition, options.dataDirectory)));

  return {
    apiUrl: getLoopbackUrl(options.ports.api),
    inboxUrl: getLoopbackUrl(options.ports.inbox),
    exitMessage: Promise.race(services.map((service) => service.exitMessage)),
    async stop() {
      await Promise.all(services.map((service) => service.stop()));
    },
  };
}
