import { useQuery } from '@tanstack/react-query';
import type { Manual, ManualPage } from '@warranty-garage/domain';
import { sectionAt, titleOf } from '@warranty-garage/domain/manuals/sections';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo } from 'react';

import { BookmarkButton } from '@/components/manuals/BookmarkButton';
import { manualTitle } from '@/components/manuals/manual-title';
import { PageViewer } from '@/components/manuals/PageViewer';
import { NoTextYet } from '@/components/manuals/SearchResults';
import type { PageOptions } from '@/components/manuals/show-page';
import { Unavailable } from '@/components/shell/Unavailable';
import { RouteAsset } from '@/components/shell/RouteAsset';
import { Screen } from '@/components/ui/Screen';
import { LoadingState, QueryState } from '@/components/ui/States';
import { useAccount } from '@/context/AccountProvider';
import { copyOf } from '@/hooks/useContractCopies';
import { useContracts } from '@/hooks/useContracts';
import { useFileCache } from '@/hooks/useFileCache';
import { useEarlierEditions } from '@/hooks/useManualEditions';
import { useFileSearch } from '@/hooks/useManualIndex';
import { changePlace, useManualPlaces } from '@/hooks/useManualPlaces';
import { manualTextQuery, useManuals } from '@/hooks/useManuals';
import { imageCountOf } from '@/hooks/usePageImages';
import { t } from '@/i18n';
import { clamp } from '@/lib/zoom';
import type { SearchableFile } from '@/services/file-cache/manual-text';
import { manualFile } from '@/services/file-cache/remote-file';

type Params = Partial<Record<'file' | 'version' | 'page' | keyof PageOptions, string>>;

/** The bookmark button. It also makes the page the manual's position. */
function Place({ manualId, version, page, section }: ManualPage) {
  const account = useAccount();
  const place = useMemo(() => ({ manualId, version, page, section }), [manualId, version, page, section]);
  useEffect(() => changePlace(account, place, 'position'), [account, place]);
  return <BookmarkButton place={place} places={useManualPlaces()} />;
}

/** Without `manual`, the file is a contract's signed copy. */
function FilePage({ file, manual }: { file: SearchableFile; manual?: Manual }) {
  const { page: asked, q, view, section: hitSection } = useLocalSearchParams<Params>();
  const hasText = manual?.file?.textState !== 'scanned';
  const { data: text, error, refetch } = useQuery({ ...manualTextQuery(useFileCache(), file), enabled: hasText });
  const { index } = useFileSearch(q && hasText ? [file] : []);

  const pageCount = manual ? imageCountOf(manual) : text?.pages.length;
  const page = clamp(Math.trunc(Number(asked)) || 1, 1, pageCount ?? 1);
  const pieces = useMemo(
    () => text && (index?.markPage(file.id, page, String(q)) ?? [{ text: text.pages[page - 1] ?? '', marked: false }]),
    [text, index, file.id, page, q],
  );
  const section = titleOf(String(hitSection ?? (text && sectionAt(text, page)) ?? '')) || null;
  const printed = text?.printedPages?.[page - 1];
  const details = [section && file.title, printed && printed !== String(page) && t.manuals.page.printedShort(printed)];

  return (
    <Screen
      back={manual ? '/manuals' : '/contracts'}
      eyebrow={details.filter(Boolean).join(' · ')}
      title={section ?? file.title}
      actions={manual && <Place manualId={file.id} version={file.version} page={page} section={section} />}
    >
      {pageCount ? (
        <PageViewer
          {...{ file, page, pageCount, pieces }}
          outline={text?.outline ?? []}
          asText={view === 'text' && hasText}
          onTurn={(next) => router.setParams({ page: next, section: undefined })}
          onAsText={(asText) => router.setParams({ view: asText ? 'text' : 'page' })}
        />
      ) : (
        <NoTextYet error={error} retry={refetch} />
      )}
    </Screen>
  );
}

function AssetPage({ assetId }: { assetId: string }) {
  const { file: fileId, version } = useLocalSearchParams<Params>();
  const [manuals, contracts] = [useManuals(assetId), useContracts(assetId)];
  const editions = useEarlierEditions(assetId, manuals.data);
  const earlier = editions?.find(({ file }) => file?.storageId === version);
  const current = manuals.data?.find(({ id }) => id === fileId);
  // Another version may be a saved one, which isn't known at once.
  const manual = earlier ?? (editions || current?.file?.storageId === version ? current : undefined);
  const contract = contracts.data?.find(({ id }) => id === fileId);

  const file = useMemo(() => {
    if (!manual) return contract && copyOf(contract);
    const pdf = imageCountOf(manual) > 0 ? manualFile(assetId, manual) : null;
    const title = earlier ? t.manuals.page.earlierEdition(manualTitle(manual)) : manualTitle(manual);
    return pdf && { ...pdf, title, textVersion: manual.file?.textVersion };
  }, [assetId, manual, earlier, contract]);

  if (file) return <FilePage key={file.version} file={file} manual={manual} />;
  return (
    <Screen back="/manuals" title={t.common.tabs.manuals}>
      <QueryState query={manuals}>
        {() => (editions && !contracts.isLoading ? <Unavailable {...t.manuals.page.gone} /> : <LoadingState />)}
      </QueryState>
    </Screen>
  );
}

export const PageScreen = () => <RouteAsset>{({ id }) => <AssetPage assetId={id} />}</RouteAsset>;
