import {
  NATIVE_SOCIAL_CALLBACK_URL,
  SOCIAL_CALLBACK_PATH,
  type SocialProvider,
} from '@all-one/domain/account';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';

/** Shows the system's own sign-in sheet. Resolves with an ID token, or with null if the user cancels. */
export type NativePrompt = (provider: SocialProvider, nonce: string) => Promise<string | null>;

const GOOGLE_IOS_CLIENT_ID = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

async function showApplePrompt(_provider: SocialProvider, nonce: string): Promise<string | null> {
  try {
    return (await signInAsync({ nonce, requestedScopes: [AppleAuthenticationScope.EMAIL] })).identityToken;
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

async function showGooglePrompt({ clientId }: SocialProvider, nonce: string): Promise<string | null> {
  GoogleOneTapSignIn.configure({ webClientId: clientId, iosClientId: GOOGLE_IOS_CLIENT_ID, nonce });
  await GoogleOneTapSignIn.checkPlayServices();
  return (await GoogleOneTapSignIn.presentExplicitSignIn()).data?.idToken ?? null;
}

export function findNativePrompt({ id }: SocialProvider): NativePrompt | null {
  if (id === 'apple' && Platform.OS === 'ios') return showApplePrompt;
  if (id === 'google' && (Platform.OS === 'android' || GOOGLE_IOS_CLIENT_ID)) return showGooglePrompt;
  return null;
}

export function getSocialCallbackUrl(): string {
  return NATIVE_SOCIAL_CALLBACK_URL;
}

export async function openProviderPage(url: string): Promise<void> {
  const result = await openAuthSessionAsync(url, NATIVE_SOCIAL_CALLBACK_URL);
  // Android delivers the callback to the router as a link. iOS returns it only here.
  if (result.type === 'success' && Platform.OS === 'ios')
    router.navigate(SOCIAL_CALLBACK_PATH + new URL(result.url).search);
}
