import { once } from 'node:events';
import escapeHtml from 'escape-html';
import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST, listenOnLoopback, renderPage } from '../support/http.mjs';

async function parseMessage(stream, envelope) {
  const parsed = await simpleParser(stream);
  return {
    to: envelope.rcptTo.map((recipient) => recipient.address).join(', '),
    from: parsed.from?.text ?? '',
    subject: parsed.subject ?? '',
    text: parsed.text ?? '',
    html: parsed.html || '',
    headers: parsed.headerLines.map((header) => header.line),
    receivedAt: new Date().toISOString(),
  };
}

function renderMessage(message) {
  return `<article>
    <h2>${escapeHtml(message.subject)}</h2>
    <small>To ${escapeHtml(message.to)} · ${message.receivedAt} · <a href="/messages/${message.id}">HTML version</a></small>
    <pre>${escapeHtml(message.text)}</pre>
  </article>`;
}

function createInboxApp(messages) {
  const app = express();
  app.get('/', (request, response) => {
    const bodyHtml = messages.toReversed().map(renderMessage).join('') || '<p>No mail yet.</p>';
    response.set('Refresh', '5').send(renderPage('Development inbox', bodyHtml));
  });
  app.get('/messages', (request, response) => {
    const recipient = request.query.to?.toString().toLowerCase();
    const items = messages.filter((message) => !recipient || message.to.toLowerCase() === recipient);
    response.json({ items: items.toReversed() });
  });
  app.get('/messages/:id', (request, response) => {
    const message = messages.find(({ id }) => id === request.params.id);
    if (!message) return response.sendStatus(404);
    return response.set('Content-Security-Policy', 'sandbox').send(message.html);
  });
  return app;
}

/**
 * Starts an SMTP server that keeps every message in memory, and an HTTP server that shows the messages.
 * Port 0 selects a free port. Resolves to `{ smtpPort, pageUrl, stop }`.
 */
export async function startMailSink({ smtpPort, pagePort, onMessage }) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      parseMessage(stream, session.envelope).then((message) => {
        messages.push({ id: String(messages.length + 1), ...message });
        onMessage?.(message);
        callback();
      }, callback);
    },
  });
  await once(smtpServer.listen(smtpPort, LOOPBACK_HOST), 'listening');
  smtpServer.on('error', (error) => console.warn(`SMTP connection failed: ${error.message}`));
  const pageServer = await listenOnLoopback(createInboxApp(messages), pagePort);

  return {
    smtpPort: smtpServer.server.address().port,
    pageUrl: pageServer.url,
    async stop() {
      await Promise.all([new Promise((resolve) => smtpServer.close(resolve)), pageServer.stop()]);
    },
  };
}
