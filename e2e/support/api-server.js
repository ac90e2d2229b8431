import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { PYTHON_PATH, ROOT_DIRECTORY } from '../../dev/support/environment.mjs';
import { listenOnLoopback } from '../../dev/support/http.mjs';

const HEALTH_POLL_INTERVAL_MS = 100;

async function findFreeAddress() {
  const { port, url, stop } = await listenOnLoopback(createServer(), 0);
  await stop();
  return { port, url };
}

function checkHealth(url) {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts the API through `e2e/server` on a free port, with `environment` added to this process's. */
export async function startApiServer(environment) {
  const { port, url } = await findFreeAddress();
  const uploadDirectory = await mkdtemp(path.join(tmpdir(), 'walkie-e2e-'));
  const child = spawn(PYTHON_PATH, ['-m', 'e2e.server'], {
    cwd: ROOT_DIRECTORY,
    env: {
      ...process.env,
      PYTHONPATH: 'server',
      PORT: port,
      UPLOAD_DIRECTORY: uploadDirectory,
      ...environment,
    },
  });
  const exit = once(child, 'exit');
  let log = '';
  [child.stdout, child.stderr].forEach((stream) => stream.on('data', (chunk) => (log += chunk)));

  while (!(await checkHealth(url))) {
    if (child.exitCode !== null) throw new Error(`The API exited with code ${child.exitCode}:\n${log}`);
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }

  return {
    port,
    url,
    getLog: () => log,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
      await rm(uploadDirectory, { recursive: true });
    },
  };
}
