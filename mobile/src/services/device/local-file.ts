import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** The cache folders that hold temporary copies of an owner's files: our own two, then the libraries'. */
const COPY_FOLDERS = ['shared', 'downloading', 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];

/** A local file's size and first bytes, without reading the rest. */
export function peekFile(uri: string, length: number): Promise<{ sizeBytes: number; head: Uint8Array }> {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  try {
    return Promise.resolve({ sizeBytes: file.size, head: handle.readBytes(Math.min(length, file.size)) });
  } finally {
    handle.close();
  }
}

/** Removes a copy that a picker made. An owner's original is never in the cache, and is left alone. */
export function deleteTempFile(uri: string): void {
  const file = new File(uri);
  if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}

export async function deleteTempFiles(): Promise<void> {
  for (const name of COPY_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
  await Image.clearDiskCache();
}
