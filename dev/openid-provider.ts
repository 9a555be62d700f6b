import { htmlEscape } from 'escape-goat';
import { OAuth2Server } from 'oauth2-mock-server';

export const OPENID_CLIENT_ID = 'all-one';

export interface OpenIdProvider {
  readonly url: string;
  /** Signs the kind of ID token that a phone's native sign-in returns. */
  buildIdToken(claims: Record<string, unknown>): Promise<string>;
  stop(): Promise<void>;
}

function parseQuery(requestUrl = ''): URLSearchParams {
  return new URL(requestUrl, 'http://localhost').searchParams;
}

function renderLoginPage(query: URLSearchParams): string {
  const hiddenFields = [...query].map(
    ([name, value]) => htmlEscape`<input type="hidden" name="${name}" value="${value}">`,
  );
  return `<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>Local OpenID</title>
<body style="font-family:system-ui;max-width:24em;margin:2em auto;padding:0 1em"><h1>Local OpenID</h1>
<p>This stand-in signs in as any address.</p>
<form action="/authorize">${hiddenFields.join('')}
<p><label>Email <input type="email" name="email" required autofocus></label></p>
<p><label><input type="checkbox" name="verified" checked> The address is verified</label></p>
<button>Allow</button> <button name="denied" formnovalidate>Deny</button></form>`;
}

/**
 * Starts an OpenID Connect provider on loopback. It redirects to the port of `getServerPort`, because
 * a server that listens on port 0 cannot name its own in `PUBLIC_URL`.
 */
export async function startOpenIdProvider(getServerPort: () => number): Promise<OpenIdProvider> {
  const server = new OAuth2Server();
  const { issuer, service } = server;
  const claimsByCode = new Map<unknown, object>();

  service.addRoute('GET', '/login', (request, response) => {
    response.setHeader('content-type', 'text/html').end(renderLoginPage(parseQuery(request.url)));
  });
  service.on('beforeWellKnownOpenIdConfiguration', ({ body }) => {
    body.authorization_endpoint = `${issuer.url}/login`;
  });
  service.on('beforeAuthorizeRedirect', ({ url }, request) => {
    const query = parseQuery(request.url);
    const email = query.get('email');
    claimsByCode.set(url.searchParams.get('code'), {
      sub: email,
      email,
      email_verified: query.has('verified'),
    });
    if (query.has('denied')) url.searchParams.set('error', 'access_denied');
    url.port = String(getServerPort());
  });
  service.on('beforeTokenSigning', ({ payload }, request) =>
    Object.assign(payload, claimsByCode.get(request.body.code)),
  );

  await issuer.keys.generate('ES256');
  await server.start(0, '127.0.0.1');
  issuer.url = `http://127.0.0.1:${server.address().port}`;
  return {
    url: issuer.url,
    buildIdToken: (claims) =>
      issuer.buildToken({
        scopesOrTransform: (_header, payload) => Object.assign(payload, { aud: OPENID_CLIENT_ID, ...claims }),
      }),
    stop: () => server.stop(),
  };
}
