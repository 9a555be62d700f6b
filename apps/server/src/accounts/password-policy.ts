import { dictionary } from '@zxcvbn-ts/language-common';
import { HttpError } from '../http/http-error.ts';

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);
const APP_NAME = 'All One';

function extractLetters(text: string): string {
  return text.toLowerCase().replace(/\P{L}/gu, '');
}

/** Refuses a common password, and one that is only the app's name or `email` with digits or symbols added. */
export function assertUnguessable(password: string, email: string): void {
  const contextWords = [APP_NAME, email, email.replace(/@.*/, '')].map(extractLetters).filter(Boolean);
  if (COMMON_PASSWORDS.has(password.toLowerCase()) || contextWords.includes(extractLetters(password)))
    throw new HttpError(400, 'GUESSABLE_PASSWORD', 'Password is common, or repeats the address or app name');
}
