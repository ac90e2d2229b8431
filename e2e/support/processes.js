import { execFileSync } from 'node:child_process';
import { createServer } from 'node:http';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { PYTHON_PATH, ROOT_DIRECTORY } from '../../dev/support/environment.mjs';
import { listenOnLoopback } from '../../dev/support/http.mjs';

const POLL_INTERVAL_MS = 100;

/** Resolves to the `port` and `url` of a loopback port that nothing listens on. */
export async function findFreeAddress() {
  const { port, url, stop } = await listenOnLoopback(createServer(), 0);
  await stop();
  return { port, url };
}

/** Polls `checkReady` until it resolves to a truthy value. Resolves to a getter of `child`'s output. */
export async function waitUntilReady(child, checkReady) {
  let output = '';
  [child.stdout, child.stderr].forEach((stream) => stream.on('data', (chunk) => (output += chunk)));
  while (!(await checkReady().catch(() => false))) {
    if (child.exitCode !== null) {
      throw new Error(`${child.spawnfile} exited with code ${child.exitCode}:\n${output}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return () => output;
}

/** Runs `python -m ...moduleArguments` in server/ against `databaseUrl`, and returns its output. */
export function runServerModule(moduleArguments, databaseUrl) {
  return execFileSync(PYTHON_PATH, ['-m', ...moduleArguments], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    env: { ...process.env, DATABASE_URL: databaseUrl },
    encoding: 'utf8',
  });
}
