import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/support/environment.mjs';
import { findFreeAddress, waitUntilReady } from './processes.js';

export const SITE_HOST = 'walkie.example.com';
export const SITE_URL = `https://${SITE_HOST}`;

function createCertificate(directory) {
  const options = `-x509 -nodes -newkey rsa:2048 -keyout privkey.pem -out fullchain.pem -subj /CN=${SITE_HOST}`;
  execFileSync('openssl', ['req', ...options.split(' ')], { cwd: directory, stdio: 'pipe' });
}

/** Returns deploy/nginx/walkie.conf, with nothing changed but its addresses and paths. */
async function renderSite({ directory, httpPort, httpsPort, apiPort, exportDirectory }) {
  return (await readFile(path.join(ROOT_DIRECTORY, 'deploy/nginx/walkie.conf'), 'utf8'))
    .replaceAll(/listen \[::\].*/g, '')
    .replace('listen 80', `listen 127.0.0.1:${httpPort}`)
    .replace('listen 443', `listen 127.0.0.1:${httpsPort}`)
    .replace('127.0.0.1:8000', `127.0.0.1:${apiPort}`)
    .replace('/opt/walkie/client/dist', exportDirectory)
    .replaceAll(`/etc/letsencrypt/live/${SITE_HOST}`, directory)
    .replaceAll('/var/log/nginx', directory);
}

/** Runs nginx on free loopback ports with the deployment's configuration and a self-signed certificate. */
export async function startNginx({ apiPort, exportDirectory }) {
  const directory = await mkdtemp(path.join(tmpdir(), 'walkie-nginx-'));
  const [http, https] = await Promise.all([findFreeAddress(), findFreeAddress()]);
  const ports = { httpPort: http.port, httpsPort: https.port };
  const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (name) => `${name}_temp_path ${name};`,
  );
  createCertificate(directory);
  await writeFile(
    path.join(directory, 'nginx.conf'),
    `daemon off; master_process off; pid nginx.pid; events {}
    http {
      include /etc/nginx/mime.types; access_log off; ${temporaryPaths.join(' ')}
      ${await renderSite({ directory, apiPort, exportDirectory, ...ports })}
    }`,
  );
  const child = spawn('nginx', ['-p', directory, '-c', 'nginx.conf', '-e', 'stderr'], {
    // Debian leaves this directory out of an ordinary user's PATH.
    env: { PATH: `${process.env.PATH}:/usr/sbin` },
  });
  const exit = once(child, 'exit');
  const getOutput = await waitUntilReady(child, () => fetch(http.url, { redirect: 'manual' }));
  const readLog = (name) => readFile(path.join(directory, `walkie-${name}.log`), 'utf8');

  return {
    ...ports,
    readLogs: async () => getOutput() + (await readLog('access')) + (await readLog('error')),
    async stop() {
      child.kill();
      await exit;
      await rm(directory, { recursive: true });
    },
  };
}
