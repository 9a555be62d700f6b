import { generateHandle, sendRequest, waitForMail } from './server.ts';

export function generateEmail() {
  return `${generateHandle()}@example.com`;
}

function buildRegistration(fields) {
  return {
    displayName: 'User A',
    handle: generateHandle(),
    currency: 'GBP',
    weightUnit: 'kg',
    distanceUnit: 'km',
    ...fields,
  };
}

export function buildWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}

export async function repeatRequest(count, send) {
  const responses = [];
  while (responses.length < count) responses.push(await send());
  return responses;
}

/** The account routes of `server`. Without a `clientAddress`, each request comes from a new client. */
export function createAccountApi(server) {
  const post = (path, body, options) => sendRequest(server, 'POST', `/api${path}`, { body, ...options });
  const api = {
    post,
    requestCode: (email, options) => post('/auth/email-otp/send-verification-otp', { email }, options),
    signInWithCode: (email, otp, options) => post('/auth/sign-in/email-otp', { email, otp }, options),
    signIn: (email, password, options) => post('/auth/sign-in/email', { email, password }, options),
    resetPassword: (email, otp, password) => post('/auth/reset-password', { email, otp, password }),
    register: (token, fields) => post('/account', buildRegistration(fields), { token }),
    getAccount: (token) => sendRequest(server, 'GET', '/api/account', { token }),
    isSignedIn: async (token) => (await api.getAccount(token)).status === 200,
    updateProfile: (token, body) => sendRequest(server, 'PUT', '/api/account/profile', { token, body }),
    changePassword: (token, proof, newPassword) =>
      sendRequest(server, 'PUT', '/api/account/password', { token, body: { proof, newPassword } }),
    deleteAccount: (token, body) => sendRequest(server, 'DELETE', '/api/account', { token, body }),
    listDevices: async (token) =>
      (await sendRequest(server, 'GET', '/api/account/devices', { token })).body.devices,
    /** `messageNumber` counts every message to `email`, the one of sign-up included. */
    async receiveCode(email, messageNumber) {
      await api.requestCode(email);
      return (await waitForMail(server, email, messageNumber)).code;
    },
    async receiveConfirmationCode({ email, token }, messageNumber = 2) {
      await post('/account/confirmation-code', undefined, { token });
      return (await waitForMail(server, email, messageNumber)).code;
    },
  };
  return api;
}

/** Returns each row, of every table in every schema, that contains one of `texts`. */
export async function searchDatabase({ services: { pool } }, ...texts) {
  const { rows: tables } = await pool.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const matches = [];
  for (const { name } of tables) {
    const { rows } = await pool.query(
      `select * from ${name} as searched_row
       where exists (select from unnest($1::text[]) as needle where strpos(searched_row::text, needle) > 0)`,
      [texts],
    );
    matches.push(...rows.map((row) => ({ table: name, ...row })));
  }
  return matches;
}
