import { once } from 'node:events';
import escapeHtml from 'escape-html';

export const LOOPBACK_HOST = '127.0.0.1';

const PAGE_STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
  body { max-width: 640px; margin: 0 auto; padding: 24px 12px; }
  article, form { margin-block: 12px; padding: 16px; border: 1px solid GrayText; border-radius: 16px; }
  h2 { margin: 0; font-size: 18px; }
  pre { font: inherit; white-space: pre-wrap; overflow-wrap: anywhere; }
  label { display: block; margin-block-end: 12px; }
  input:not([type='checkbox']), button { box-sizing: border-box; width: 100%; min-height: 44px; font: inherit; }
`;

/** Returns an HTML document. The caller escapes the values in `bodyHtml`. */
export function renderPage(title, bodyHtml) {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${escapeHtml(title)}</title>
<style>${PAGE_STYLE}</style>
<main><h1>${escapeHtml(title)}</h1>${bodyHtml}</main>
</html>`;
}

/** Serves `app` on loopback. Port 0 selects a free port. Resolves to `{ port, url, stop }`. */
export async function listenOnLoopback(app, port) {
  const server = app.listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  const boundPort = server.address().port;
  return {
    port: boundPort,
    url: `http://${LOOPBACK_HOST}:${boundPort}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
