import type { PageLayout, RenderedPage } from '@warranty-garage/domain';
import { createStore } from 'zustand';

import { isApiError } from '@/services/api/errors';
import { fetchPage, type PagePriority } from '@/services/api/manuals';
import { type FileCacheStorage, fileCacheStorage } from '@/services/device/file-cache-storage';
import { perAccount } from '@/services/session/per-account';
import { parseCacheKey, type RemoteFile } from './remote-file';

export interface PageImage extends PageLayout {
  uri: string;
}

/** Bytes by page. A page that the server can't render has 0, so that it isn't asked for again. */
export type PageSizes = Record<number, number>;

const PARALLEL_DOWNLOADS = 3;
const NO_PAGES: PageSizes = {};

export const editionKey = ({ assetId, kind, version }: RemoteFile): string => `${assetId}.${kind}.${version}`;

// A page is two files, and is there once its layout is. The names are the index.
const imageName = (edition: string, page: number | string) => `${edition}.${page}.webp`;
const layoutName = (edition: string, page: number | string, bytes: number) => `${edition}.${page}.${bytes}.json`;
const LAYOUT_NAME = /^(.+)\.(\d+)\.(\d+)\.json$/;

async function listPages(storage: FileCacheStorage): Promise<Record<string, PageSizes>> {
  const names = await storage.names();
  const editions: Record<string, PageSizes> = {};
  const unfinished = new Set(names);
  for (const name of names) {
    const [, edition, page = '', bytes] = LAYOUT_NAME.exec(name) ?? [];
    if (!edition) continue;
    (editions[edition] ??= {})[Number(page)] = Number(bytes);
    for (const whole of [name, imageName(edition, page)]) unfinished.delete(whole);
  }
  await Promise.allSettled([...unfinished].map(storage.remove));
  return editions;
}

function createPageCache(storage: FileCacheStorage) {
  /** By `editionKey`, as is `saves`. */
  const sizes = createStore<Record<string, PageSizes>>(() => ({}));
  const saves = createStore<Record<string, AbortController | 'failed' | undefined>>(() => ({}));
  const listed = listPages(storage).then(sizes.setState, () => undefined);
  const requests = new Map<string, Promise<RenderedPage>>();
  let closed = false;

  const sizesOf = (edition: string) => sizes.getState()[edition] ?? NO_PAGES;

  function download(file: RemoteFile, page: number, priority: PagePriority): Promise<RenderedPage> {
    const key = imageName(editionKey(file), page);
    const request = requests.get(key) ?? fetchPage(file, page, priority).finally(() => requests.delete(key));
    requests.set(key, request);
    return request;
  }

  async function removeEdition(edition: string, spared: number[] = []): Promise<void> {
    const save = saves.getState()[edition];
    if (save !== 'failed') save?.abort();
    saves.setState({ [edition]: undefined });
    const pages = Object.entries(sizesOf(edition));
    sizes.setState({ [edition]: Object.fromEntries(pages.filter(([page]) => spared.includes(Number(page)))) });
    const names = pages.flatMap(([page, bytes]) =>
      spared.includes(Number(page)) ? [] : [layoutName(edition, page, bytes), imageName(edition, page)],
    );
    await Promise.allSettled(names.map(storage.remove));
  }

  async function removeWhere(isUnwanted: (edition: ReturnType<typeof parseCacheKey>) => boolean): Promise<void> {
    await listed;
    const unwanted = Object.keys(sizes.getState()).filter((edition) => isUnwanted(parseCacheKey(edition)));
    await Promise.all(unwanted.map((edition) => removeEdition(edition)));
  }

  async function write(edition: string, page: number, rendered: RenderedPage | null): Promise<void> {
    if (closed || sizesOf(edition)[page]) return;
    const { image, sizeBytes = 0, ...layout } = rendered ?? {};
    const names = [imageName(edition, page), layoutName(edition, page, sizeBytes)] as const;
    if (sizesOf(edition)[page] === 0) await storage.remove(layoutName(edition, page, 0));
    if (image) await storage.writeBase64(names[0], image, 'image/webp');
    await storage.writeText(names[1], JSON.stringify(layout));
    if (closed) await Promise.all(names.map(storage.remove));
    else sizes.setState({ [edition]: { ...sizesOf(edition), [page]: sizeBytes } });
  }

  async function read(edition: string, page: number): Promise<PageImage | null> {
    await listed;
    const bytes = sizesOf(edition)[page];
    if (!bytes) return null;
    const layout = JSON.parse(await storage.readText(layoutName(edition, page, bytes))) as PageLayout;
    return { ...layout, uri: await storage.uri(imageName(edition, page)) };
  }

  /** Downloads a page unless it is here, and saves it if `isWanted`. Returns its size. */
  async function prefetch(file: RemoteFile, page: number, isWanted = (_bytes: number) => true): Promise<number> {
    await listed;
    const known = sizesOf(editionKey(file))[page];
    if (known !== undefined) return known;
    const rendered = await download(file, page, 'prefetch').catch((error: unknown) => {
      if (isApiError(error, 'page_unavailable')) return null;
      throw error;
    });
    const bytes = rendered?.sizeBytes ?? 0;
    if (isWanted(bytes)) await write(editionKey(file), page, rendered);
    return bytes;
  }

  /** Saves every page that isn't here yet. Its progress shows in `sizes`, and a failure in `saves`. */
  async function saveAll(file: RemoteFile, pageCount: number): Promise<void> {
    const edition = editionKey(file);
    if (saves.getState()[edition] instanceof AbortController) return;
    const save = new AbortController();
    const isWanted = () => !save.signal.aborted && !closed;
    saves.setState({ [edition]: save });
    let next = 1;
    async function saveRemaining() {
      while (next <= pageCount && isWanted()) await prefetch(file, next++, isWanted);
    }
    const outcome = await Promise.all(Array.from({ length: PARALLEL_DOWNLOADS }, saveRemaining)).then(
      () => undefined,
      () => 'failed' as const,
    );
    if (isWanted()) saves.setState({ [edition]: outcome });
    save.abort();
  }

  return {
    sizes,
    saves,
    listed,
    prefetch,
    saveAll,
    sizesOf: (file: RemoteFile) => sizesOf(editionKey(file)),
    hasAll: (file: RemoteFile, pageCount: number) =>
      pageCount > 0 && Object.keys(sizesOf(editionKey(file))).length >= pageCount,
    /** From the phone, or else from the server. It then stays, if there is room. */
    async load(file: RemoteFile, page: number): Promise<PageImage> {
      const cached = await read(editionKey(file), page).catch(() => null);
      if (cached) return cached;
      const rendered = await download(file, page, 'view');
      write(editionKey(file), page, rendered).catch(() => undefined);
      const { image, ...layout } = rendered;
      return { ...layout, uri: `data:image/webp;base64,${image}` };
    },
    /** Also cancels `saveAll`. */
    remove: (file: RemoteFile, spared: number[]) => removeEdition(editionKey(file), spared),
    /** Removes an asset's pages of one kind of file, other than those of these versions. */
    retain: (assetId: string, kind: RemoteFile['kind'], versions: string[]) =>
      removeWhere(
        (edition) => edition.assetId === assetId && edition.kind === kind && !versions.includes(edition.version),
      ),
    retainAssets: (assetIds: string[]) => removeWhere(({ assetId }) => !assetIds.includes(assetId)),
    /** When the session ends. */
    erase(spared?: RemoteFile['kind']) {
      closed = true;
      return removeWhere(({ kind }) => kind !== spared);
    },
  };
}

export type PageCache = ReturnType<typeof createPageCache>;

/** The page images on this phone. They are many, so they have a folder of their own, which a search doesn't wait for. */
export const pageCacheOf = perAccount(({ id }) => createPageCache(fileCacheStorage(`${id}-pages`)));
