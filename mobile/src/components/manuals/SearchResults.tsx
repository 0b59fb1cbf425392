import type { Asset, Manual } from '@warranty-garage/domain';
import { unsearchablePageCount } from '@warranty-garage/domain/manuals/page-ranges';
import type { ManualResults } from '@warranty-garage/domain/manuals/search/manual-index';
import { useMemo, useState } from 'react';

import type { ManualSearch } from '@/hooks/useManualIndex';
import { useManualPlaces } from '@/hooks/useManualPlaces';
import { t } from '@/i18n';
import { isApiError } from '@/services/api/errors';

import { Announcement } from '@/components/ui/Announcement';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { HitCard } from './HitCard';
import { Remark } from './Remark';
import { Topics } from './Topics';
import { useOpenManual } from './useOpenManual';

interface Props {
  asset: Asset;
  manuals: Manual[];
  query: string;
}

/** A screenful, since each keystroke draws them anew. */
const FIRST_HITS = 4;
const MORE_HITS = 12;
const words = t.manuals.search;

function Hits({ asset, manuals, query, results }: Props & { results: ManualResults }) {
  const places = useManualPlaces();
  const { openPage } = useOpenManual(asset.id);
  const { hits, total, isGoodMatch } = results;
  const summary = isGoodMatch ? words.found(total) : words.partial;

  return (
    <Column gap="gap">
      <Text variant="caption" role="status">
        {summary}
      </Text>
      <Announcement message={summary} />
      {hits.map((found, rank) => {
        const manual = manuals.find(({ id }) => id === found.manualId);
        if (!manual?.file) return null;
        const hit = { ...found, version: manual.file.storageId };
        const options = { q: query, ...(hit.section && { section: hit.section }) };
        return (
          <HitCard
            // By rank, so that each keystroke updates the cards instead of making new ones.
            key={rank}
            hit={hit}
            manual={manual}
            isBest={rank === 0 && isGoodMatch}
            places={places}
            onOpen={() => openPage(manual, hit.page, options)}
            onReadText={() => openPage(manual, hit.page, { ...options, view: 'text' })}
          />
        );
      })}
    </Column>
  );
}

export function NoTextYet({ error, retry }: { error: unknown; retry: () => unknown }) {
  if (!error) return <LoadingState label={words.preparing} />;
  if (!isApiError(error, 'offline')) return <ErrorState error={error} onRetry={retry} />;
  const action = { label: t.common.retry, variant: 'secondary', onPress: retry } as const;
  return <EmptyState icon="offline" tone="neutral" title={words.notHere} message={words.notHereBody} action={action} />;
}

export function SearchResults({
  search,
  onSearch,
  ...props
}: Props & { search: ManualSearch; onSearch: (query: string) => void }) {
  const { index, leftOut } = search;
  const { query } = props;
  const [asked, ask] = useState({ query, count: FIRST_HITS });
  const count = asked.query === query ? asked.count : FIRST_HITS;
  const results = useMemo(() => index?.search(query, count), [index, query, count]);
  if (!results) return <NoTextYet {...search} />;
  const skippedPages = results.isGoodMatch ? 0 : unsearchablePageCount(props.manuals);
  return (
    <>
      {results.hits.length > 0 ? (
        <Hits {...props} results={results} />
      ) : (
        <>
          <EmptyState icon="search" tone="neutral" title={words.none(query)} message={words.noneBody} />
          <Topics type={props.asset.type} onChoose={onSearch} />
        </>
      )}
      {count < results.total && (
        <Button variant="secondary" label={words.more} onPress={() => ask({ query, count: count + MORE_HITS })} />
      )}
      {skippedPages > 0 && <Remark icon="info">{words.pagesLeftOut(skippedPages)}</Remark>}
      {leftOut.length > 0 && <Remark icon="info">{words.leftOut(leftOut.map(({ title }) => title).join(', '))}</Remark>}
    </>
  );
}
