import { once } from 'node:events';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import type { Server } from 'node:http';
import path from 'node:path';
import express from 'express';
import { computeInputHash } from '../../dev/stack/computeInputHash';
import { LOOPBACK_HOST } from '../../dev/stack/network';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import { runCommand } from '../../dev/stack/runCommand';

export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');
const INPUT_HASH_PATH = path.join(PREVIEW_DIRECTORY, 'input-hash');
const INPUT_PATHS = [
  'App.tsx',
  'assets',
  'dev/app.json',
  'dev/index.tsx',
  'dev/metro.config.js',
  'dev/ports.ts',
  'dev/standIns',
  'package-lock.json',
  'src',
];

/** Exports the browser preview, unless the last export had the same inputs. */
export async function exportPreview(): Promise<void> {
  const inputHash = computeInputHash(INPUT_PATHS);
  if (existsSync(INPUT_HASH_PATH) && readFileSync(INPUT_HASH_PATH, 'utf8') === inputHash) {
    return;
  }
  await runCommand('npm', ['run', 'export', '--workspace', 'dev']);
  writeFileSync(INPUT_HASH_PATH, inputHash);
}

export async function servePreview(): Promise<Server> {
  const server = express()
    .use(express.static(PREVIEW_DIRECTORY, { dotfiles: 'allow' }))
    .listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return server;
}
