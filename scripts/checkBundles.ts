import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

// Fails unless `npm run bundle` produced Hermes bytecode for each platform from production modules only.

const BUNDLE_DIRECTORY = 'dist/_expo/static/js';
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e)\/|^\/?src\/.*\.test\.tsx?$|\/wellies-dev\//;

function listSources(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.hbc.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources);
}

for (const platform of PLATFORMS) {
  const sources = listSources(platform);
  if (!sources.includes('/App.tsx')) {
    throw new Error(`The ${platform} source map in ${BUNDLE_DIRECTORY} does not list /App.tsx.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development code: ${developmentSources.join(', ')}.`);
  }
  process.stdout.write(`${platform}: ${sources.length} modules, none from dev/\n`);
}
