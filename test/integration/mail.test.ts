import { expect, test } from 'vitest';
import { createAccountApi, generateEmail, searchDatabase } from '../support/account-api.ts';
import { setUpServer } from '../support/backend.ts';
import { PASSWORD, signUpUser, waitForMail } from '../support/server.ts';

/** By recipient, what the SMTP server does before it accepts a message. */
const smtpBehaviors = new Map();
const server = setUpServer({ onMail: ({ to }) => smtpBehaviors.get(to)?.() });
const api = createAccountApi(server);

function refuseMessage() {
  throw new Error('Simulated SMTP failure');
}

async function requestRefusedCode(email) {
  smtpBehaviors.set(email, refuseMessage);
  await api.requestCode(email);
  await expect
    .poll(async () => (await searchDatabase(server, email)).some((row) => row.last_error))
    .toBe(true);
}

test('a code is mailed as plain text and as HTML', async () => {
  const email = generateEmail();
  await api.requestCode(email);
  const { code, text, html } = await waitForMail(server, email);
  expect(text).toContain(`Your All One code is ${code}.`);
  expect(html).toContain(`>${code}</p>`);
});

test('a message that the SMTP server refused is sent again', async () => {
  const email = generateEmail();
  await requestRefusedCode(email);
  smtpBehaviors.delete(email);
  const { code } = await waitForMail(server, email);
  expect((await api.signInWithCode(email, code)).status).toBe(200);
});

test('a response does not wait for the SMTP server, so its timing tells nothing', async () => {
  const { email } = await signUpUser(server);
  const acceptance = Promise.withResolvers();
  smtpBehaviors.set(email, () => acceptance.promise);
  expect((await api.requestCode(email)).status).toBe(200);
  acceptance.resolve();
});

test('account deletion removes a message that is waiting for a retry', async () => {
  const { email, token } = await signUpUser(server);
  await requestRefusedCode(email);
  // A retry that is running cannot be removed, and is left to the hourly job.
  await server.services.pool.query(`
    select graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs where last_error is not null),
      run_at => now() + interval '1 hour'
    )
  `);
  await api.deleteAccount(token, { password: PASSWORD });
  await expect.poll(() => searchDatabase(server, email)).toEqual([]);
});
