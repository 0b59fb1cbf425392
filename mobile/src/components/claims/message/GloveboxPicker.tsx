import { useMutation } from '@tanstack/react-query';
import type { AssetDocument } from '@warranty-garage/domain';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { QueryState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDocuments } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { serviceFacts } from '@/lib/service-record';
import { errorMessage } from '@/services/api/errors';
import type { Message } from '@/services/sync/records';

const words = t.claims.message;

interface Props {
  assetId: string;
  chosen?: Message['documents'];
  limit: number;
  onAttach: (documents: Message['documents']) => unknown;
  onClose: () => void;
}

/** A sheet for choosing several glovebox files to send with a claim. */
export function GloveboxPicker({ assetId, chosen = [], limit, onAttach, onClose }: Props) {
  const format = useFormat();
  const query = useDocuments(assetId);
  const [picked, setPicked] = useState(chosen);
  const attach = useMutation({
    networkMode: 'always',
    mutationFn: async () => await onAttach(picked),
    onSuccess: onClose,
  });
  const files = query.data?.filter(({ storageId }) => storageId !== null) ?? [];

  function row(document: AssetDocument) {
    const { id, title, sizeBytes } = document;
    const others = picked.filter((each) => each.id !== id);
    const isPicked = others.length < picked.length;
    return (
      <Touchable
        key={id}
        role="checkbox"
        aria-checked={isPicked}
        disabled={others.length >= limit}
        onPress={() => setPicked(isPicked ? others : [...picked, { id, title }])}
      >
        <ListRow
          leading={
            <Icon
              name={isPicked ? 'good' : 'unselected'}
              tone={isPicked ? 'accent' : 'muted'}
              filled={isPicked}
              size={26}
            />
          }
          title={title}
          subtitle={[...serviceFacts(document, format), format.fileSize(sizeBytes ?? 0)].join(' · ')}
        />
      </Touchable>
    );
  }

  const footer = files.length > 0 && (
    <>
      {attach.error && <Notice tone="bad" message={errorMessage(attach.error)} />}
      <Button
        label={words.attach}
        busy={attach.isPending}
        disabled={picked.length + chosen.length === 0}
        onPress={() => attach.mutate()}
      />
    </>
  );
  return (
    <Sheet visible title={words.fromGlovebox} footer={footer} onClose={onClose}>
      <QueryState query={query}>
        {() => (
          <>
            <Text tone="muted">{files.length > 0 ? words.copyStays : words.emptyGlovebox}</Text>
            {files.length > 0 && <RowsCard>{files.map(row)}</RowsCard>}
          </>
        )}
      </QueryState>
    </Sheet>
  );
}
