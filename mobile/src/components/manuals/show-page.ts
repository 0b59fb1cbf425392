import { router } from 'expo-router';

import type { RemoteFile } from '@/services/file-cache/remote-file';

export interface PageOptions {
  /** The search whose words to mark. */
  q?: string;
  /** The hit's own section, since a page may have several. */
  section?: string;
  view?: 'page' | 'text';
}

/** Opens the page viewer on a manual or a contract's signed copy. */
export function showPage(
  file: Pick<RemoteFile, 'assetId' | 'id' | 'version'>,
  page: number,
  options?: PageOptions,
): void {
  const params = { id: file.assetId, file: file.id, version: file.version, page, ...options };
  router.push({ pathname: '/asset/[id]/page', params });
}
