import {
  type AssetDocument,
  type ClaimFile,
  documentFileName,
  type FileRef,
  type Manual,
} from '@warranty-garage/domain';

/** A file on the server that the phone can open and keep. */
export interface RemoteFile extends FileRef {
  assetId: string;
  /** Changes when the file is replaced. */
  version: string;
  title: string;
  mimeType: string;
  sizeBytes: number;
  /** Keeps a claim's files apart from the glovebox's, whose list would not retain them. */
  cachedAs?: 'claim';
}

/** `text` is what the server read from a manual. */
export type CacheKind = FileRef['kind'] | 'claim' | 'text';

export const routeOf = ({ kind, id }: FileRef): string => `/${kind}s/${id}/${kind === 'contract' ? 'copy' : 'file'}`;

/** The name says whose it is and which version, so the folder is its own index. */
export const cacheKey = ({ assetId, kind, cachedAs, version, mimeType }: RemoteFile): string =>
  `${assetId}.${cachedAs ?? kind}.${documentFileName(version, mimeType)}`;

export const textCacheKey = ({ assetId, version }: RemoteFile): string => `${assetId}.text.${version}.json`;

export function parseCacheKey(name: string) {
  const [assetId = '', kind, version = ''] = name.split('.');
  return { assetId, kind: kind as CacheKind, version };
}

/** Null for a manual that is only a link. */
export function documentFile({ id, assetId, title, storageId, mimeType, sizeBytes }: AssetDocument): RemoteFile | null {
  if (storageId === null || mimeType === null || sizeBytes === null) return null;
  return { kind: 'document', id, assetId, title, version: storageId, mimeType, sizeBytes };
}

/** A photo as this phone sent it, which may still hold its location. It stands in until the server's copy is saved. */
export const originalOf = (file: RemoteFile): RemoteFile => ({ ...file, version: `${file.version}-original` });

/** Null for a manual that is only a link. */
export function manualFile(assetId: string, { id, source, title, file }: Manual): RemoteFile | null {
  if (!file) return null;
  const { storageId: version, mimeType, sizeBytes } = file;
  return { kind: source === 'catalog' ? 'manual' : 'document', id, assetId, title, version, mimeType, sizeBytes };
}

export const claimFile = (assetId: string, file: ClaimFile): RemoteFile => ({
  ...file,
  assetId,
  kind: 'document',
  cachedAs: 'claim',
  version: file.id,
});
