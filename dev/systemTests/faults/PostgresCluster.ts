import { execFile, execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { LOOPBACK_HOST } from '../../stack/network';
import { startService, type Service } from '../../stack/startService';

const ROLE_NAME = 'wellies';
const DATABASE_NAME = 'wellies';
/** PostgreSQL refuses to run as root, so root runs it as the user nobody. */
const OWNER = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : undefined;

function getProgramPath(name: string): string {
  return path.join(execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim(), name);
}

/** A PostgreSQL server in a temporary directory, which a test may crash and restore. */
export class PostgresCluster {
  private readonly directory = mkdtempSync(path.join(tmpdir(), 'wellies-postgres-'));
  private service: Service | undefined;

  constructor(
    private readonly port: number,
    private readonly logDirectory: string,
  ) {}

  getUrl(databaseName = DATABASE_NAME): string {
    return `postgres://${ROLE_NAME}@${LOOPBACK_HOST}:${this.port}/${databaseName}?sslmode=disable`;
  }

  async create(): Promise<void> {
    if (OWNER) {
      chownSync(this.directory, OWNER.uid, OWNER.gid);
    }
    const options = ['--no-sync', '--auth=trust', '--encoding=UTF8', '--locale=C', `--username=${ROLE_NAME}`];
    await promisify(execFile)(getProgramPath('initdb'), [...options, this.directory], {
      ...OWNER,
      cwd: this.directory,
    });
    await this.start();
  }

  async start(): Promise<void> {
    // A crash of the process, unlike one of the machine, loses nothing without fsync.
    const settings = [
      `port=${this.port}`,
      `listen_addresses=${LOOPBACK_HOST}`,
      'unix_socket_directories=',
      'fsync=off',
    ];
    const definition = {
      name: 'postgres',
      command: getProgramPath('postgres'),
      commandArguments: ['-D', this.directory, ...settings.flatMap((setting) => ['-c', setting])],
      user: OWNER,
      checkReadiness: () => this.query('SELECT 1', [], 'postgres').then(Boolean, () => false),
    };
    this.service = await startService(definition, this.logDirectory);
  }

  /** Stops without a checkpoint, so that the next start recovers from the write-ahead log. */
  async crash(): Promise<void> {
    await this.service?.stop('SIGQUIT');
  }

  async destroy(): Promise<void> {
    await this.crash();
    rmSync(this.directory, { recursive: true, force: true });
  }

  async connect(databaseName = DATABASE_NAME): Promise<pg.Client> {
    const client = new pg.Client({ connectionString: this.getUrl(databaseName) });
    // A crash breaks idle connections, which would otherwise be an uncaught error.
    client.on('error', () => undefined);
    await client.connect();
    return client;
  }

  async query(statement: string, parameters: unknown[] = [], databaseName = DATABASE_NAME): Promise<unknown[]> {
    const client = await this.connect(databaseName);
    return (await client.query(statement, parameters).finally(() => client.end())).rows;
  }

  async createBackup(backupPath: string): Promise<void> {
    await promisify(execFile)(getProgramPath('pg_dump'), ['--format=custom', `--file=${backupPath}`, this.getUrl()]);
  }

  async restoreBackup(backupPath: string): Promise<void> {
    await this.query(`DROP DATABASE ${DATABASE_NAME} WITH (FORCE)`, [], 'postgres');
    await this.query(`CREATE DATABASE ${DATABASE_NAME}`, [], 'postgres');
    const options = ['--no-owner', '--single-transaction', `--dbname=${this.getUrl()}`];
    await promisify(execFile)(getProgramPath('pg_restore'), [...options, backupPath]);
  }
}
