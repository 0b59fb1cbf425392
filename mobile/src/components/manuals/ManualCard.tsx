import { looseKey, type Manual } from '@warranty-garage/domain';
import { formatPageRanges } from '@warranty-garage/domain/manuals/page-ranges';
import type { ComponentProps } from 'react';

import { space } from '@/constants/theme';
import { t } from '@/i18n';
import { manualFile } from '@/services/file-cache/remote-file';

import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListCard';
import { coveredModels } from './manual-title';
import { EarlierCopy, OfflineCopy } from './OfflineCopy';
import { Remark } from './Remark';
import { RemoveDamagedCopy } from './RemoveDamagedCopy';
import { useAdoption } from './useAdoption';
import { useOpenManual } from './useOpenManual';

interface Props {
  assetId: string;
  manual: Manual;
  /** A saved edition that the server has replaced. */
  earlier?: Manual;
}

const words = t.manuals;

function describe(manual: Manual): string {
  const { title, year, model, kind, language, file, differs } = manual;
  const sort = kind ? words.kinds[kind] : words.list.yours;
  const [code = ''] = language?.split('-') ?? ['en'];
  return [
    differs ? coveredModels(manual) : looseKey(title).includes(looseKey(sort)) ? `${year} ${model}` : sort,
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

function NearMatchNote({ assetId, manual }: Props) {
  const { mutate, isPending } = useAdoption(assetId, manual.id);
  return (
    <Row between>
      <Remark icon="warning" tone="warning">
        {words.near.caution}
      </Remark>
      <Button
        compact
        variant="plain"
        label={words.near.stop}
        aria-label={words.files.about(words.near.stop, manual.title)}
        busy={isPending}
        onPress={() => mutate(false)}
        style={{ paddingHorizontal: space.xs, alignSelf: 'center' }}
      />
    </Row>
  );
}

export function ManualCard({ assetId, manual, earlier }: Props) {
  const { openManual, openSaved } = useOpenManual(assetId);
  const file = manualFile(assetId, manual);
  const earlierFile = earlier && manualFile(assetId, earlier);
  const limitations = limitationsOf(manual);
  const isDamaged = limitations.some(({ tone }) => tone === 'warning');
  return (
    <RowsCard>
      <Column gap="none">
        <ListRow
          icon={file ? 'manual' : 'link'}
          title={manual.title}
          subtitle={describe(manual)}
          trailing={manual.differs && <Chip tone="warning" label={words.near.differs[manual.differs]} />}
          onPress={() => openManual(manual, earlier)}
        />
        {limitations.length > 0 && (
          <Column style={{ paddingBottom: space.gap }}>
            {limitations.map((limitation) => (
              <Remark key={limitation.children} {...limitation} />
            ))}
            {isDamaged && manual.source === 'glovebox' && <RemoveDamagedCopy assetId={assetId} manual={manual} />}
          </Column>
        )}
      </Column>
      {manual.differs && <NearMatchNote assetId={assetId} manual={manual} />}
      {earlier && earlierFile && <EarlierCopy file={earlierFile} onRead={() => openSaved(earlier)} />}
      {file && <OfflineCopy manual={manual} file={file} onRead={() => openSaved(manual)} />}
    </RowsCard>
  );
}
