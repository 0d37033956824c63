import Constants from 'expo-constants';

import { rehost } from '@/lib/rehost';

/** A base that is only a path means the server that the app came from: the site, or the development server. */
function baseUrl(): string | undefined {
  const base = process.env.EXPO_PUBLIC_CONTENT_BASE_URL;
  const onPhone = process.env.EXPO_OS !== 'web';
  return onPhone && base?.startsWith('/') ? `http://${Constants.expoConfig?.hostUri}${base}` : base;
}

/** Where this build reads a public address from. */
export function contentAddress(publicUrl: string): string {
  return rehost(publicUrl, baseUrl());
}
