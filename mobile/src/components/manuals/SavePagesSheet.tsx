import { useQuery } from '@tanstack/react-query';

import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { fetchPagesEstimate } from '@/services/api/manuals';
import type { RemoteFile } from '@/services/file-cache/remote-file';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { QueryState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';

const words = t.manuals.files;

/** Says how much room a manual's pages take before any is downloaded. */
export function SavePagesSheet({
  file,
  onSave,
  onClose,
}: {
  file: RemoteFile;
  onSave: () => void;
  onClose: () => void;
}) {
  const { fileSize } = useFormat();
  const estimate = useQuery({
    queryKey: ['pages-estimate', file.version],
    queryFn: () => fetchPagesEstimate(file),
    meta: { persist: false },
  });

  function save() {
    onSave();
    onClose();
  }

  return (
    <Sheet visible title={words.save} onClose={onClose}>
      <QueryState query={estimate}>
        {({ pageCount, sizeBytes }) => (
          <>
            <Column gap="xs">
              <Text variant="title">{words.estimate(fileSize(sizeBytes))}</Text>
              <Text tone="muted">{words.saveBody(file.title)}</Text>
            </Column>
            <Button icon="download" label={words.savePages(pageCount)} onPress={save} />
          </>
        )}
      </QueryState>
    </Sheet>
  );
}
