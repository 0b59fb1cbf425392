import { File, FileMode } from 'expo-file-system';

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
