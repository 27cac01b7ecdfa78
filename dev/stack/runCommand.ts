import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { ROOT_DIRECTORY } from './paths';

/** Runs command in the repository's root. Rejects with its standard error if it fails. */
export async function runCommand(command: string, commandArguments: string[]): Promise<void> {
  await promisify(execFile)(command, commandArguments, { cwd: ROOT_DIRECTORY });
}
