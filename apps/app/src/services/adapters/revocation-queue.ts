import { removeTokenSignature } from '@all-one/domain/account';
import pLimit from 'p-limit';
import { sendApiRequest } from './api-client';
import { runOnEveryConnection } from './run-on-every-connection';
import { readSecureValue, writeSecureValue } from './secure-storage';

const STORAGE_KEY = 'pending-revocations';

const runInOrder = pLimit(1);

async function readTokens(): Promise<string[]> {
  return (await readSecureValue(STORAGE_KEY))?.split(' ') ?? [];
}

function updateTokens(update: (tokens: string[]) => string[]): Promise<void> {
  return runInOrder(async () => writeSecureValue(STORAGE_KEY, update(await readTokens()).join(' ') || null));
}

/**
 * Returns a function that ends a session on the server, now or once the server can be reached.
 * A waiting token is stored without its signature, so it no longer gives access to the account.
 */
export function startRevocationQueue(serverUrl: string): (token: string) => Promise<void> {
  const flushQueue = runOnEveryConnection(async () => {
    for (const token of await readTokens()) {
      await sendApiRequest(serverUrl, { method: 'POST', path: '/api/auth/sign-out', token });
      await updateTokens((tokens) => tokens.filter((other) => other !== token));
    }
  });

  return async (token) => {
    await updateTokens((tokens) => [...tokens, removeTokenSignature(token)]);
    flushQueue();
  };
}
