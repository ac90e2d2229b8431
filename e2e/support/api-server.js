import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PYTHON_PATH, ROOT_DIRECTORY } from '../../dev/support/environment.mjs';
import { findFreeAddress, waitUntilReady } from './processes.js';

/** Starts the API through `moduleName` on a free port, with `environment` added to this process's. */
export async function startApiServer(environment, moduleName = 'e2e.server') {
  const { port, url } = await findFreeAddress();
  const uploadDirectory = await mkdtemp(path.join(tmpdir(), 'walkie-e2e-'));
  const child = spawn(PYTHON_PATH, ['-m', moduleName], {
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
  const getLog = await waitUntilReady(child, async () => (await fetch(`${url}/health`)).ok);

  return {
    port,
    url,
    uploadDirectory,
    getLog,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
      await rm(uploadDirectory, { recursive: true });
    },
  };
}
