import { useQuery } from '@tanstack/react-query';
import type { Manual } from '@warranty-garage/domain';
import { router, useLocalSearchParams } from 'expo-router';

import { PageReader } from '@/components/manuals/PageReader';
import { NoTextYet } from '@/components/manuals/SearchResults';
import { AssetScreen } from '@/components/shell/AssetScreen';
import { DeadEnd } from '@/components/shell/DeadEnd';
import { QueryState } from '@/components/ui/States';
import { useFileCache } from '@/hooks/useFileCache';
import { useManualIndex } from '@/hooks/useManualIndex';
import { manualTextQuery, useManuals } from '@/hooks/useManuals';
import { t } from '@/i18n';
import { searchableFiles } from '@/services/file-cache/manual-text';
import type { RemoteFile } from '@/services/file-cache/remote-file';

type Params = { id: string; asset?: string; page?: string; q?: string };

function TextOfPage({ file, manuals }: { file: RemoteFile; manuals: Manual[] }) {
  const { page: asked, q = '' } = useLocalSearchParams<Params>();
  const { data: text, error, refetch } = useQuery(manualTextQuery(useFileCache(), file));
  const { index } = useManualIndex(file.assetId, q ? manuals : []);
  if (!text) return <NoTextYet error={error} retry={refetch} />;

  const page = Math.min(Math.max(Math.trunc(Number(asked)) || 1, 1), text.pages.length);
  const pieces = index?.markPage(file.id, page, String(q)) ?? [{ text: text.pages[page - 1] ?? '', marked: false }];
  return (
    <PageReader
      file={file}
      text={text}
      page={page}
      pieces={pieces}
      onTurn={(next) => router.setParams({ page: next })}
    />
  );
}

function ManualPage({ assetId, manualId }: { assetId: string; manualId: string }) {
  return (
    <QueryState query={useManuals(assetId)}>
      {(manuals) => {
        const file = searchableFiles(assetId, manuals).find(({ id }) => id === manualId);
        return file ? <TextOfPage file={file} manuals={manuals} /> : <DeadEnd {...t.manuals.page.gone} />;
      }}
    </QueryState>
  );
}

export function ManualPageScreen() {
  const { id, asset } = useLocalSearchParams<Params>();
  return (
    <AssetScreen title={t.common.tabs.manuals} back="/manuals" recordOf={asset}>
      {(active) => <ManualPage assetId={active.id} manualId={id} />}
    </AssetScreen>
  );
}
