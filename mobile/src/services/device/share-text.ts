import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

/** Opens the share sheet. A browser without one gets the text on its clipboard. */
export async function shareText(title: string, message: string): Promise<'shared' | 'copied'> {
  try {
    await Share.share({ title, message });
  } catch (error) {
    if (error instanceof Error && error.name === 'AbortError') return 'shared';
    await setStringAsync(message);
    return 'copied';
  }
  return 'shared';
}
