import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Feature } from './Feature';

const FEATURE_DIRECTORY = path.join(__dirname, 'features');
const loadModule = createRequire(__filename);

/** The FEATURE of each file in the directory features, in the order of their names. */
export const FEATURES: Feature[] = readdirSync(FEATURE_DIRECTORY)
  .sort()
  .map((fileName) => loadModule(path.join(FEATURE_DIRECTORY, fileName)).FEATURE);
