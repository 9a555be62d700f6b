import { router } from 'expo-router';
import { useState } from 'react';
import { storeTransientValue, takeTransientValue } from '../../services/transient-storage';

const STORAGE_KEY = 'typed-email';

/** Carries `email` to the next screen without putting it in a URL. */
export function navigateWithEmail(path: string, email: string): void {
  storeTransientValue(STORAGE_KEY, email);
  router.navigate(path);
}

export function useTypedEmail(): string {
  const [email] = useState(() => takeTransientValue(STORAGE_KEY) ?? '');
  return email;
}
