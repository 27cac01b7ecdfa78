import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { TEST_PASSWORD } from './api/accounts';
import { ApiClient, ApiRequestError } from './api/ApiClient';
import { Inbox } from './api/Inbox';
import { seedDemo } from './demo/seedDemo';
import { DEV_PORTS } from './ports';
import { DATABASE_URL, checkDataStores, dropDatabase } from './stack/dataStores';
import { LOOPBACK_HOST, isPortOpen } from './stack/network';
import { DATA_DIRECTORY, ROOT_DIRECTORY } from './stack/paths';
import { startBackend, type Backend } from './stack/startBackend';

const DEV_DATA_DIRECTORY = path.join(DATA_DIRECTORY, 'dev');
const SEED_MARKER_PATH = path.join(DEV_DATA_DIRECTORY, 'seed-in-progress');
const EMAIL_DOMAIN = 'example.com';
const CHILDMINDER_EMAIL = `maya@${EMAIL_DOMAIN}`;
const PARENT_EMAIL = `ngozi@${EMAIL_DOMAIN}`;

function printLine(text: string): void {
  process.stdout.write(`${text}\n`);
}

async function checkPortsAreFree(): Promise<void> {
  for (const [name, port] of Object.entries(DEV_PORTS)) {
    if (await isPortOpen(LOOPBACK_HOST, port)) {
      throw new Error(`Port ${port} (${name}) is in use: stop the process that uses it, or change dev/ports.ts.`);
    }
  }
}

async function resetData(): Promise<void> {
  await dropDatabase(DATABASE_URL);
  rmSync(DEV_DATA_DIRECTORY, { recursive: true, force: true });
}

/** Seeds a new database. A marker file exists while it runs, so that a later start detects an interrupted seed. */
async function seedOnce({ apiUrl, inboxUrl }: Backend): Promise<void> {
  const api = new ApiClient({ apiUrl, getNow: () => new Date() });
  const wasInterrupted = existsSync(SEED_MARKER_PATH);
  writeFileSync(SEED_MARKER_PATH, '');
  try {
    await seedDemo(api, new Inbox(inboxUrl), EMAIL_DOMAIN);
  } catch (error) {
    const hasDemoAccount = error instanceof ApiRequestError && error.body?.code === 'email_taken';
    if (!hasDemoAccount) {
      throw error;
    }
    if (wasInterrupted) {
      throw new Error('The demo data is incomplete because seeding was interrupted: run `npm run dev -- --reset`.');
    }
  }
  rmSync(SEED_MARKER_PATH);
}

function printSummary({ apiUrl, inboxUrl }: Backend): void {
  printLine(`
  App          http://localhost:${DEV_PORTS.expo} (browser preview), or scan Expo's QR code
  API          ${apiUrl}
  Mail inbox   ${inboxUrl}
  Logs         ${path.relative(ROOT_DIRECTORY, DEV_DATA_DIRECTORY)}/

  Childminder  ${CHILDMINDER_EMAIL}
  Parent       ${PARENT_EMAIL}
  Password     ${TEST_PASSWORD}
`);
}

/** Runs Expo in the foreground, so that its keyboard commands work, and resolves when it exits. */
async function runExpo(): Promise<void> {
  const expo = spawn(path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo'), ['start', '--port', String(DEV_PORTS.expo)], {
    cwd: __dirname,
    stdio: 'inherit',
  });
  process.once('exit', () => expo.kill());
  await once(expo, 'exit');
}

async function startDevelopment(): Promise<void> {
  const { values } = parseArgs({ options: { reset: { type: 'boolean' } } });
  await checkDataStores();
  await checkPortsAreFree();
  if (values.reset) {
    await resetData();
  }

  printLine('Building and starting the server…');
  const backend = await startBackend({
    ports: DEV_PORTS,
    databaseUrl: DATABASE_URL,
    redisNamespace: 'wellies_dev',
    dataDirectory: DEV_DATA_DIRECTORY,
  });
  await seedOnce(backend);
  printSummary(backend);

  const failureMessage = await Promise.race([runExpo(), backend.exitMessage]);
  if (failureMessage) {
    throw new Error(failureMessage);
  }
  await backend.stop();
}

// Exiting through process.exit runs the exit handlers that stop the child processes.
process.once('SIGINT', () => process.exit());
process.once('SIGTERM', () => process.exit());

startDevelopment().catch((error: Error) => {
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
});
