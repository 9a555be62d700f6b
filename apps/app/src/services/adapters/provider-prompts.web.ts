import { SOCIAL_CALLBACK_PATH } from '@all-one/domain/account';

export function findNativePrompt(): null {
  return null;
}

export function getSocialCallbackUrl(): string {
  return location.origin + SOCIAL_CALLBACK_PATH;
}

export async function openProviderPage(url: string): Promise<void> {
  location.assign(url);
}
