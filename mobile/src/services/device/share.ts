import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface SharedFile {
  uri: string;
  /** What the receiver sees, with its extension. */
  fileName: string;
  mimeType: string;
}

/** Opens the system share sheet. It names a file after its path, so a copy with the right name is shared. */
export async function shareFile({ uri, fileName, mimeType }: SharedFile): Promise<void> {
  // The receiving app may read the copy after the sheet closes, so it stays until the next share.
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();
  // Given as a name, `[` and `^` would stay unescaped, and Android refuses such an address.
  const copy = new File(`${folder.uri}/${encodeURIComponent(fileName)}`);
  await new File(uri).copy(copy);
  await shareAsync(copy.uri, { mimeType, dialogTitle: fileName });
}
