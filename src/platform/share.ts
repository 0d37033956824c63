import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

export async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text');
}

/** Opens the system's share sheet. Many desktop browsers have none; there the text is copied. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  if (Platform.OS === 'web' && !('share' in navigator)) {
    await copyText(text);
    return 'copied';
  }
  await Share.share({ message: text }).catch((error: Error) => {
    // A browser reports a dismissed sheet as an error.
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
}
