import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { ROOT_DIRECTORY } from './paths';

/** Runs command in the repository's root, and returns its standard output. Rejects with its standard error if it fails. */
export async function runCommand(command: string, commandArguments: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(command, commandArguments, { cwd: ROOT_DIRECTORY });
  return stdout;
}
