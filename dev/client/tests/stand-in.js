import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const ROOT_DIRECTORY = path.join(__dirname, '../../..');

/** Starts the `websockets` stand-in with the users ann and bob and the channels yard and north. */
export async function startStandIn(port = 0) {
  const child = spawn(
    'server/.venv/bin/python',
    ['-m', 'dev.server.stand_in', '--port', port, '--users', 'ann', 'bob', '--channels', 'yard', 'north'],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, PYTHONPATH: 'server' },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exit = once(child, 'exit');
  const [url] = await once(createInterface(child.stdout), 'line');

  return {
    port: Number(new URL(url).port),
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
