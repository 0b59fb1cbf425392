import { looseKey, type Manual } from '@warranty-garage/domain';
import { formatPageRanges } from '@warranty-garage/domain/manuals/page-ranges';
import type { ComponentProps } from 'react';

import { space } from '@/constants/theme';
import { t } from '@/i18n';
import { manualFile } from '@/services/file-cache/remote-file';

import { RowsCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListCard';
import { OfflineCopy } from './OfflineCopy';
import { Remark } from './Remark';
import { RemoveDamagedCopy } from './RemoveDamagedCopy';

const words = t.manuals;

function describe({ title, year, model, kind, language, file }: Manual): string {
  const sort = kind ? words.kinds[kind] : words.list.yours;
  const [code = ''] = language?.split('-') ?? ['en'];
  return [
    looseKey(title).includes(looseKey(sort)) ? `${year} ${model}` : sort,
    code !== 'en' && (words.languages[code] ?? code.toUpperCase()),
    file?.pageCount && words.list.pages(file.pageCount),
  ]
    .filter(Boolean)
    .join(' · ');
}

type Limitation = ComponentProps<typeof Remark>;

const warning = (children: string): Limitation => ({ icon: 'warning', tone: 'warning', children });
const info = (children: string): Limitation => ({ icon: 'info', children });

function limitationsOf({ file }: Manual): Limitation[] {
  if (!file) return [{ icon: 'web', children: words.list.linkOnly }];
  const { textState, pageCount, scannedPages = 0, damagedPages = [] } = file;
  if (textState !== 'ready') return [(textState === 'damaged' ? warning : info)(words.unsearchable[textState])];
  return [
    damagedPages.length > 0 ? warning(words.damaged.pages(formatPageRanges(damagedPages, pageCount))) : [],
    scannedPages > 0 ? info(words.scannedPages(scannedPages, pageCount ?? scannedPages)) : [],
  ].flat();
}

export function ManualCard({ assetId, manual, onOpen }: { assetId: string; manual: Manual; onOpen: () => void }) {
  const file = manualFile(assetId, manual);
  const limitations = limitationsOf(manual);
  const isDamaged = limitations.some(({ tone }) => tone === 'warning');
  return (
    <RowsCard>
      <Column gap="none">
        <ListRow icon={file ? 'manual' : 'link'} title={manual.title} subtitle={describe(manual)} onPress={onOpen} />
        {limitations.length > 0 && (
          <Column style={{ paddingBottom: space.gap }}>
            {limitations.map((limitation) => (
              <Remark key={limitation.children} {...limitation} />
            ))}
            {isDamaged && manual.source === 'glovebox' && <RemoveDamagedCopy assetId={assetId} manual={manual} />}
          </Column>
        )}
      </Column>
      {file && <OfflineCopy file={file} />}
    </RowsCard>
  );
}
