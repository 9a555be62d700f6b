import { PASSWORD, waitForMail } from '../../support/server.ts';
import { getField, getRow, openTab, tapButton } from './interactions.ts';

export function getHomeTab(page) {
  return page.getByRole('tab', { name: 'Home', selected: true });
}

export async function signIn(page, email, password = PASSWORD) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await tapButton(page, 'Sign in');
}

/** `messageNumber` counts every message to `email`, the one of sign-up included. */
export async function fillMailedCode(page, server, email, messageNumber) {
  await getField(page, 'Code').fill((await waitForMail(server, email, messageNumber)).code);
}

export async function openSettings(page) {
  await openTab(page, 'More');
  await getRow(page, 'Settings').tap();
}

export async function openSignOutSheet(page) {
  await openSettings(page);
  await getRow(page, 'Sign out').tap();
  return page.getByRole('dialog');
}

export async function signOut(page) {
  await tapButton(await openSignOutSheet(page), 'Sign out');
}
