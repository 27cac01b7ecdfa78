import { userInfo } from 'node:os';
import pg from 'pg';
import { isPortOpen } from './network';

const CONNECT_TIMEOUT_MILLISECONDS = 10_000;
const DEFAULT_REDIS_PORT = 6379;

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://localhost:5432/wellies_dev?sslmode=disable';
export const REDIS_URL = process.env.REDIS_URL ?? `redis://localhost:${DEFAULT_REDIS_PORT}`;

// The Go driver also defaults to the operating system's user, whether or not $USER is set.
pg.defaults.user = userInfo().username;

/** Returns the URL of another database on the server at DATABASE_URL. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MILLISECONDS,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export function runMaintenanceStatement(statement: string): Promise<void> {
  return runStatement(getDatabaseUrl('postgres'), statement);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  await runMaintenanceStatement(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`);
}

function parseUrl(variableName: string, value: string): URL {
  if (!URL.canParse(value)) {
    throw new Error(`${variableName} is not a valid URL.`);
  }
  return new URL(value);
}

async function checkPostgres(): Promise<void> {
  const { host } = parseUrl('DATABASE_URL', DATABASE_URL);
  try {
    await runMaintenanceStatement('SELECT 1');
  } catch (error) {
    const problem = error instanceof pg.DatabaseError ? `refused the connection (${error.message})` : 'is unreachable';
    throw new Error(`PostgreSQL at ${host} ${problem}: start it, or set DATABASE_URL to its address and credentials.`);
  }
}

async function checkRedis(): Promise<void> {
  const { host, hostname, port } = parseUrl('REDIS_URL', REDIS_URL);
  if (!(await isPortOpen(hostname, Number(port) || DEFAULT_REDIS_PORT))) {
    throw new Error(`Redis at ${host} is unreachable: start it, or set REDIS_URL to its address.`);
  }
}

/** Rejects with one sentence that names the unreachable store and the variable that locates it. */
export async function checkDataStores(): Promise<void> {
  await checkPostgres();
  await checkRedis();
}
