import { spawn } from 'node:child_process';
import { closeSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { waitUntil } from '../waitUntil';
import { ROOT_DIRECTORY } from './paths';

interface ProcessDefinition {
  /** Also the name of the log file. */
  name: string;
  command: string;
  commandArguments?: string[];
  environment?: Record<string, string>;
  user?: { uid: number; gid: number };
}

/** readinessUrl answers 2xx once the service is ready. A service without HTTP has checkReadiness instead. */
export type ServiceDefinition = ProcessDefinition & ({ readinessUrl: string } | { checkReadiness(): Promise<boolean> });

export interface Service {
  processId: number | undefined;
  /** Resolves when the process ends, with a sentence that says which one and where its log is. */
  exitMessage: Promise<string>;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

function isReady(readinessUrl: string): Promise<boolean> {
  return fetch(readinessUrl).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts a process with its output in logDirectory, and resolves once it is ready. */
export async function startService(definition: ServiceDefinition, logDirectory: string): Promise<Service> {
  const { name, command, commandArguments = [], environment, user } = definition;
  const logPath = path.join(logDirectory, `${name}.log`);
  const logDescriptor = openSync(logPath, 'w');
  const child = spawn(command, commandArguments, {
    ...user,
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', logDescriptor, logDescriptor],
  });
  closeSync(logDescriptor);
  const killChild = () => child.kill();
  process.once('exit', killChild);
  child.once('exit', () => process.off('exit', killChild));

  const exitMessage = new Promise<string>((resolve) => {
    child.once('exit', () => resolve(`The ${name} process exited; its log is ${logPath}.`));
  });

  await waitUntil(`${name} to be ready`, () => {
    if (child.exitCode !== null) {
      throw new Error(`The ${name} process exited during startup:\n${readFileSync(logPath, 'utf8')}`);
    }
    return 'readinessUrl' in definition ? isReady(definition.readinessUrl) : definition.checkReadiness();
  });

  return {
    processId: child.pid,
    exitMessage,
    async stop(signal) {
      child.kill(signal);
      await exitMessage;
    },
  };
}
