import type { Asset, Manual } from '@warranty-garage/domain';
import { HITS_PER_TOPIC, topicPages } from '@warranty-garage/domain/manuals/topic-pages';
import { useEffect, useMemo } from 'react';

import { MANUAL_TOPICS } from '@/constants/manual-topics';
import { useActiveAsset } from '@/hooks/useActiveAsset';
import { useFileSearch } from '@/hooks/useManualIndex';
import { useManuals } from '@/hooks/useManuals';
import { useOnline } from '@/hooks/useOnline';
import { MAX_TOPIC_BYTES_PER_ASSET, type TopicPages, usePageCache, useTopicPages } from '@/hooks/usePageImages';
import { t } from '@/i18n';
import { type SearchableFile, searchableFiles } from '@/services/file-cache/manual-text';

/** A launch or a switch comes first. */
const START_AFTER_MS = 1000;

const NO_MANUALS: Manual[] = [];

/** The topics are searched once for each set of texts, since that loads them all. */
function useChosenPages({ id, type }: Asset, files: SearchableFile[]) {
  const [chosen, setChosen] = useTopicPages(id);
  const basis = [type, ...files.map(({ version }) => version)].join();
  const isOutdated = chosen !== undefined && chosen?.basis !== basis;
  const { index, loaded, isComplete } = useFileSearch(isOutdated ? files : []);

  useEffect(() => {
    if (!isOutdated || !index || !isComplete) return;
    const hits = MANUAL_TOPICS[type].map((topic) => index.search(t.manuals.topics[topic], HITS_PER_TOPIC).hits);
    setChosen({
      basis,
      pages: topicPages(hits, new Map(loaded.map(({ file, text }) => [file.id, text.pages.length]))),
    });
  }, [isOutdated, index, isComplete, loaded, type, basis, setChosen]);

  return [isOutdated ? null : chosen, setChosen] as const;
}

function AssetTopicPages({ asset }: { asset: Asset }) {
  const pageCache = usePageCache();
  const online = useOnline();
  const { data: manuals = NO_MANUALS, dataUpdatedAt } = useManuals(asset.id);
  const files = useMemo(() => searchableFiles(asset.id, manuals), [asset.id, manuals]);
  const [chosen, setChosen] = useChosenPages(asset, files);

  // Each refresh of the list also retries after a failure.
  useEffect(() => {
    if (!online || !chosen) return;
    let isStopped = false;
    async function keep({ basis, pages }: TopicPages) {
      let room = MAX_TOPIC_BYTES_PER_ASSET;
      for (const [at, { manualId, page }] of pages.entries()) {
        const file = files.find(({ id }) => id === manualId);
        if (file) room -= await pageCache.prefetch(file, page, (bytes) => bytes <= room);
        if (isStopped) return;
        if (room < 0) return setChosen({ basis, pages: pages.slice(0, at) });
      }
    }
    const timer = setTimeout(() => void keep(chosen).catch(() => undefined), START_AFTER_MS);
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [pageCache, online, files, chosen, setChosen, dataUpdatedAt]);
  return null;
}

/** Keeps the pages of the active asset's topics on the phone. It draws nothing. */
export function TopicPagesPrefetch() {
  const asset = useActiveAsset();
  return asset && <AssetTopicPages key={asset.id} asset={asset} />;
}
