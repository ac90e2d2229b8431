import escapeHtml from 'escape-html';
import express from 'express';
import { Events, OAuth2Issuer, OAuth2Service } from 'oauth2-mock-server';
import { listenOnLoopback, renderPage } from '../support/http.mjs';

function renderAccountForm(authorizeParameters) {
  const hiddenInputs = Object.entries(authorizeParameters).map(
    ([name, value]) => `<input type="hidden" name="${escapeHtml(name)}" value="${escapeHtml(value)}">`,
  );
  return renderPage(
    'Development identity provider',
    `<p>Choose who signs in. Any address works.</p>
    <form action="/authorize">
      ${hiddenInputs.join('')}
      <label>Email <input name="email" type="email" placeholder="you@example.com" required autofocus></label>
      <label>Name <input name="name"></label>
      <label><input type="checkbox" name="email_verified" value="false"> Mark the address as unverified</label>
      <button>Sign in</button>
    </form>`,
  );
}

function getClaims({ email, name, sub, email_verified: emailVerified }) {
  return { sub: sub ?? email, email, email_verified: emailVerified !== 'false', name: name || undefined };
}

/**
 * Starts an OpenID Connect provider that accepts any client. `/authorize` asks who signs in unless its query
 * has `email` (and optionally `name`, `sub` and `email_verified=false`). Port 0 selects a free port.
 * Resolves to `{ port, url, stop }`, where `url` is the issuer.
 */
export async function startIdentityProvider({ port }) {
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate('RS256');
  const service = new OAuth2Service(issuer);
  const claimsByCode = new Map();
  const claimsByAuthorizationHeader = new Map();

  service.on(Events.BeforeAuthorizeRedirect, ({ url }, request) => {
    claimsByCode.set(url.searchParams.get('code'), getClaims(request.query));
  });
  service.on(Events.BeforeTokenSigning, (token, request) => {
    Object.assign(token.payload, claimsByCode.get(request.body.code));
  });
  service.on(Events.BeforeResponse, (response, request) => {
    const claims = claimsByCode.get(request.body.code);
    claimsByCode.delete(request.body.code);
    if (claims) claimsByAuthorizationHeader.set(`Bearer ${response.body.access_token}`, claims);
    else Object.assign(response, { statusCode: 400, body: { error: 'invalid_grant' } });
  });
  service.on(Events.BeforeUserinfo, (response, request) => {
    const claims = claimsByAuthorizationHeader.get(request.headers.authorization);
    Object.assign(
      response,
      claims ? { body: claims } : { statusCode: 401, body: { error: 'invalid_token' } },
    );
  });

  const app = express();
  app.get('/authorize', (request, response, next) =>
    request.query.email ? next() : response.send(renderAccountForm(request.query)),
  );
  app.use(service.requestHandler);

  const server = await listenOnLoopback(app, port);
  issuer.url = server.url;
  return server;
}
