import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { ApiClient as AppApiClient } from '@/services/api/ApiClient';
import type { Workspace } from '@/services/session/Workspace';
import type { Account } from '../../api/accounts';
import { ApiClient } from '../../api/ApiClient';
import { Inbox } from '../../api/Inbox';
import { createBackendOptions, setServerClock } from '../../stack/isolatedBackend';
import { findFreePort, isPortOpen, LOOPBACK_HOST } from '../../stack/network';
import { buildServer, defineMailSink, defineServer, type BackendOptions } from '../../stack/startBackend';
import { startService, type Service } from '../../stack/startService';
import { DEFAULT_NOW } from '../../testTime';
import { waitUntil } from '../../waitUntil';
import { createHeadlessAdapters, openWorkspace } from '../support/openWorkspace';
import { PostgresCluster } from './PostgresCluster';
import { buildProductionBinary, runProductionCommand } from './productionBinary';
import { SmtpProxy } from './SmtpProxy';

function getNow(): Date {
  return new Date(DEFAULT_NOW);
}

/** The server with a PostgreSQL, a Redis and an SMTP server of its own, so that a test may break any of them. */
export class FaultStack {
  readonly apiUrl: string;
  readonly api: ApiClient;
  readonly inbox: Inbox;
  readonly smtpProxy: SmtpProxy;
  readonly photoDirectory: string;
  private readonly services = new Map<string, Service>();
  private readonly workspaces: Workspace[] = [];
  private smtpProxyPort = 0;

  private constructor(
    private readonly options: BackendOptions,
    readonly postgres: PostgresCluster,
    private readonly redisPort: number,
  ) {
    this.apiUrl = `http://${LOOPBACK_HOST}:${options.ports.api}`;
    this.api = new ApiClient({ apiUrl: this.apiUrl, getNow });
    this.inbox = new Inbox(`http://${LOOPBACK_HOST}:${options.ports.inbox}`);
    this.smtpProxy = new SmtpProxy(options.ports.smtp);
    this.photoDirectory = path.join(options.dataDirectory, 'photos');
  }

  static async create(suiteName: string): Promise<FaultStack> {
    await buildServer();
    const options = await createBackendOptions(suiteName);
    mkdirSync(options.dataDirectory, { recursive: true });
    const postgres = new PostgresCluster(await findFreePort(), options.dataDirectory);
    return new FaultStack({ ...options, databaseUrl: postgres.getUrl() }, postgres, await findFreePort());
  }

  async start(): Promise<void> {
    this.smtpProxyPort = await this.smtpProxy.start();
    this.services.set('mail', await startService(defineMailSink(this.options), this.options.dataDirectory));
    await this.postgres.create();
    await this.startRedis();
    await this.startServer();
  }

  async stop(): Promise<void> {
    await this.closeDevices();
    await Promise.all(Array.from(this.services.values(), (service) => service.stop('SIGKILL')));
    this.smtpProxy.stop();
    await this.postgres.destroy();
  }

  /** Redis saves nothing, so it is empty after each start. */
  async startRedis(): Promise<void> {
    const definition = {
      name: 'redis',
      command: 'redis-server',
      commandArguments: ['--bind', LOOPBACK_HOST, '--port', String(this.redisPort), '--save', ''],
      checkReadiness: () => isPortOpen(LOOPBACK_HOST, this.redisPort),
    };
    this.services.set('redis', await startService(definition, this.options.dataDirectory));
  }

  /** With isDiskFull, a write fails once its file exceeds one block. */
  async startServer({ isDiskFull = false } = {}): Promise<void> {
    const server = defineServer(this.options);
    const definition = {
      ...server,
      command: 'sh',
      commandArguments: ['-c', `${isDiskFull ? 'ulimit -f 1;' : ''} exec "$0"`, server.command],
      environment: {
        ...server.environment,
        HOST: LOOPBACK_HOST,
        CARD_PROVIDER_URL: '',
        REDIS_URL: `redis://${LOOPBACK_HOST}:${this.redisPort}`,
        SMTP_URL: `smtp://${LOOPBACK_HOST}:${this.smtpProxyPort}`,
      },
    };
    this.services.set('server', await startService(definition, this.options.dataDirectory));
    await setServerClock(this.apiUrl, DEFAULT_NOW);
  }

  async kill(name: 'server' | 'redis'): Promise<void> {
    await this.services.get(name)?.stop('SIGKILL');
  }

  /** Ends the backoff of each waiting mail, which lasts at least a minute. */
  async expireMailBackoff(): Promise<void> {
    await this.postgres.query('UPDATE mails SET next_attempt_at = now()');
  }

  /** Sweeps due mail until isDone. One sweep is not enough, because the server only logs an enqueue that times out. */
  async sweepMailUntil(description: string, isDone: () => Promise<boolean>): Promise<void> {
    await waitUntil(description, async () => {
      await this.api.request('/dev/jobs/run', { method: 'POST' });
      return isDone();
    });
  }

  /** Returns a function that restores the backup as docs/deployment.md describes. */
  async createBackup(): Promise<() => Promise<void>> {
    const backupPath = path.join(this.options.dataDirectory, 'backup.dump');
    await Promise.all([this.postgres.createBackup(backupPath), buildProductionBinary()]);
    return async () => {
      await this.kill('server');
      await this.postgres.restoreBackup(backupPath);
      await runProductionCommand('migrate', { DATABASE_URL: this.postgres.getUrl() });
      await runProductionCommand('rotate-epoch', { DATABASE_URL: this.postgres.getUrl() });
      await this.startServer();
    };
  }

  /** Returns a device that has finished its first sync. It syncs by itself only after Workspace.start. */
  async openDevice({ session }: Account): Promise<Workspace> {
    const api = new AppApiClient(this.apiUrl, { token: session.token });
    const workspace = await openWorkspace(createHeadlessAdapters(getNow), api, session);
    this.workspaces.push(workspace);
    await workspace.syncEngine.synchronize();
    return workspace;
  }

  async closeDevices(): Promise<void> {
    await Promise.all(this.workspaces.splice(0).map((workspace) => workspace.close()));
  }
}
