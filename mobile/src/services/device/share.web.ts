import type { SharedFile } from './share';

/** Opens the browser's share sheet, or downloads the file where it has none. */
export async function shareFile({ uri, fileName, mimeType }: SharedFile): Promise<void> {
  const files = [new File([await (await fetch(uri)).blob()], fileName, { type: mimeType })];
  try {
    return await navigator.share({ files, title: fileName });
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return;
  }
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}
