import { getPendingResultAsync } from 'expo-image-picker';

import type { ChosenFile } from './picked-file';
import { chosenPhotos, type FileSource } from './pickers';

/** The photos that a picker returned after Android had destroyed the app's activity. They are given only once. */
export async function takePendingPhotos(source: FileSource): Promise<ChosenFile[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? chosenPhotos(result, source) : [];
}
