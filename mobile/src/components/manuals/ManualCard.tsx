import { looseKey, type Manual } from '@warranty-garage/domain';

import { space } from '@/constants/theme';
import { t } from '@/i18n';
import { manualFile } from '@/services/file-cache/remote-file';

import { RowsCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListCard';
import { OfflineCopy } from './OfflineCopy';
import { Remark } from './Remark';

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

function Limitation({ file }: Manual) {
  if (!file) return <Remark icon="web">{words.list.linkOnly}</Remark>;
  const { textState } = file;
  if (textState === 'ready') return null;
  const look = textState === 'damaged' ? ({ icon: 'warning', tone: 'warning' } as const) : ({ icon: 'info' } as const);
  return <Remark {...look}>{words.unsearchable[textState]}</Remark>;
}

export function ManualCard({ assetId, manual, onOpen }: { assetId: string; manual: Manual; onOpen: () => void }) {
  const file = manualFile(assetId, manual);
  return (
    <RowsCard>
      <Column gap="none" style={manual.file?.textState !== 'ready' && { paddingBottom: space.gap }}>
        <ListRow icon={file ? 'manual' : 'link'} title={manual.title} subtitle={describe(manual)} onPress={onOpen} />
        <Limitation {...manual} />
      </Column>
      {file && <OfflineCopy file={file} />}
    </RowsCard>
  );
}
