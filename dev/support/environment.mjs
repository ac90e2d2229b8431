import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');
export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgresql://walkie:walkie@127.0.0.1:5432/walkie';
