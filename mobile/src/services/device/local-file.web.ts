export async function peekFile(uri: string, length: number): Promise<{ sizeBytes: number; head: Uint8Array }> {
  const blob = await (await fetch(uri)).blob();
  return { sizeBytes: blob.size, head: new Uint8Array(await blob.slice(0, length).arrayBuffer()) };
}

export const deleteTempFile = (uri: string): void => URL.revokeObjectURL(uri);

/** A browser's copies are in memory, and go with the page. */
export const deleteTempFiles = async (): Promise<void> => undefined;
