import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');

const ENV_FILE_PATH = path.join(ROOT_DIRECTORY, 'server/.env');
const envFile = existsSync(ENV_FILE_PATH) ? parseEnv(readFileSync(ENV_FILE_PATH, 'utf8')) : {};

/** The server's `DATABASE_URL` setting, from the same sources in the same order. */
export const DATABASE_URL =
  process.env.DATABASE_URL || envFile.DATABASE_URL || 'postgresql://walkie:walkie@127.0.0.1:5432/walkie';
