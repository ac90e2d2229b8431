import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import serveStaticFiles from 'serve-handler';
import { listenOnLoopback } from '../../dev/support/http.mjs';

/** Serves the single-page web export in `exportDirectory` on a free port. */
export function startWebServer(exportDirectory) {
  if (!existsSync(path.join(exportDirectory, 'index.html'))) {
    throw new Error(`exportDirectory has no index.html: ${exportDirectory}. Build the export first.`);
  }
  const options = { public: exportDirectory, rewrites: [{ source: '**', destination: '/index.html' }] };
  return listenOnLoopback(
    createServer((request, response) => serveStaticFiles(request, response, options)),
    0,
  );
}
