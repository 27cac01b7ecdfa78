import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { DATA_DIRECTORY } from '../../stack/paths';
import { runCommand } from '../../stack/runCommand';

export const PRODUCTION_BINARY_PATH = path.join(DATA_DIRECTORY, 'bin', 'wellies');

export async function buildProductionBinary(): Promise<void> {
  await runCommand('go', ['-C', 'server', 'build', '-buildvcs=false', '-o', PRODUCTION_BINARY_PATH, './cmd/wellies']);
}

/** Runs a command to its end, with no variables but environment. */
export async function runProductionCommand(command: string, environment: Record<string, string>): Promise<void> {
  await promisify(execFile)(PRODUCTION_BINARY_PATH, [command], { env: environment as NodeJS.ProcessEnv });
}
