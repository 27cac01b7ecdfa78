import { createHash } from 'node:crypto';
import { readFileSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './paths';

function listFiles(inputPath: string): string[] {
  return statSync(inputPath).isDirectory()
    ? readdirSync(inputPath).flatMap((name) => listFiles(path.join(inputPath, name)))
    : [inputPath];
}

/** Hashes the files at or under inputPaths, which are relative to the repository's root, without their tests. */
export function computeInputHash(inputPaths: string[]): string {
  const hash = createHash('sha256');
  const filePaths = inputPaths.flatMap((inputPath) => listFiles(path.join(ROOT_DIRECTORY, inputPath)));
  for (const filePath of filePaths.filter((candidate) => !candidate.includes('.test.'))) {
    hash.update(filePath).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}
