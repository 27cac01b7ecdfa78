import { spawn } from 'node:child_process';
import { closeSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { waitUntil } from '../waitUntil';
import { ROOT_DIRECTORY } from './paths';

export interface ServiceDefinition {
  /** Also the name of the log file. */
  name: string;
  command: string;
  commandArguments?: string[];
  environment?: Record<string, string>;
  /** Answers 2xx once the service is ready. */
  readinessUrl: string;
}

export interface Service {
  processId: number | undefined;
  /** Resolves when the process ends, with a sentence that says which one and where its log is. */
  exitMessage: Promise<string>;
  stop(): Promise<void>;
}

function isReady(readinessUrl: string): Promise<boolean> {
  return fetch(readinessUrl).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts a process with its output in logDirectory, and resolves once it is ready. */
export async function startService(definition: ServiceDefinition, logDirectory: string): Promise<Service> {
  const { name, command, commandArguments = [], environment, readinessUrl } = definition;
  const logPath = path.join(logDirectory, `${name}.log`);
  const logDescriptor = openSync(logPath, 'w');
  const child = spawn(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', logDescriptor, logDescriptor],
  });
  closeSync(logDescriptor);
  process.once('exit', () => child.kill());

  const exitMessage = new Promise<string>((resolve) => {
    child.once('exit', () => resolve(`The ${name} process exited; its log is ${logPath}.`));
  });

  await waitUntil(`${name} at ${readinessUrl}`, () => {
    if (child.exitCode !== null) {
      throw new Error(`The ${name} process exited during startup:\n${readFileSync(logPath, 'utf8')}`);
    }
    return isReady(readinessUrl);
  });

  return {
    processId: child.pid,
    exitMessage,
    async stop() {
      child.kill();
      await exitMessage;
    },
  };
}
