import type { Contract } from '@warranty-garage/domain';

import { copyOf } from '@/hooks/useContractCopies';
import { useFormat } from '@/hooks/useFormat';
import { useCacheState } from '@/hooks/useFileCache';
import { useOpenFile } from '@/hooks/useOpenFile';
import { t } from '@/i18n';
import { errorMessage } from '@/services/api/errors';

import { ListRow } from '@/components/ui/ListCard';
import { showToast } from '@/components/ui/Toast';

export function CopyRow({ contract }: { contract: Contract }) {
  const words = t.contracts.copy;
  const format = useFormat();
  const open = useOpenFile();
  const copy = copyOf(contract);
  const { status } = useCacheState(copy);
  if (!copy) return <ListRow icon="document" tone="neutral" title={words.none} subtitle={words.noneBody} />;
  return (
    <ListRow
      icon="contract"
      title={words.view}
      subtitle={status === 'cached' ? words.kept : words.size(format.fileSize(copy.sizeBytes))}
      onPress={() => open(copy).catch((error) => showToast(errorMessage(error), 'bad'))}
    />
  );
}
