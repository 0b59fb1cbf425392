import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { type SharedFile, shareFile } from './share';

/** A web page, or a file that is on the phone. */
export type Viewable = { url: string } | SharedFile;

const GRANT_READ_PERMISSION = 1;

async function viewLocalFile(file: SharedFile): Promise<void> {
  // iOS lets an app hand a file to a viewer only through the share sheet.
  if (Platform.OS !== 'android') return shareFile(file);
  const intent = { data: new File(file.uri).contentUri, type: file.mimeType, flags: GRANT_READ_PERMISSION };
  await startActivityAsync('android.intent.action.VIEW', intent).catch((error: { code?: string }) =>
    // After a double tap the viewer is already opening. Any other error means that no app opens this type.
    error.code === 'E_ACTIVITY_ALREADY_STARTED' ? undefined : shareFile(file),
  );
}

/** Opens a page in the in-app browser, or a file in the phone's own viewer. Call it straight from a tap. */
export async function view(target: Viewable | Promise<Viewable>): Promise<void> {
  const viewable = await target;
  await ('url' in viewable ? openBrowserAsync(viewable.url) : viewLocalFile(viewable));
}
