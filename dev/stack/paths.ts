import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Ignored by Git. Holds builds, logs, mail and photos. */
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.data');
