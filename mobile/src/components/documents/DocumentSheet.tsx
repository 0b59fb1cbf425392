import { useMutation } from '@tanstack/react-query';
import { type AssetDocument, localDay } from '@warranty-garage/domain';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useDocumentChanges } from '@/hooks/useDocuments';
import { useFileCache } from '@/hooks/useFileCache';
import { t } from '@/i18n';
import { formatDay } from '@/lib/format';
import { errorMessage } from '@/services/api/errors';
import { shareFile } from '@/services/device/share';
import { shareText } from '@/services/device/share-text';
import { documentFile } from '@/services/file-cache/remote-file';

import { RenameForm } from './RenameForm';

const words = t.documents;

/** A document's menu: share, rename or delete. */
export function DocumentSheet({ document, onClose }: { document: AssetDocument; onClose: () => void }) {
  const fileCache = useFileCache();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  const share = useMutation({
    async mutationFn() {
      const file = documentFile(document);
      if (file) await shareFile(await fileCache.local(file));
      else if ((await shareText(document.title, document.url ?? '')) === 'copied') showToast(words.linkCopied);
    },
    onSuccess: onClose,
  });
  const { remove } = useDocumentChanges(document);
  const editLabel = document.category === 'service_record' ? words.editDetails : words.rename;

  if (step === 'rename') {
    return (
      <Sheet visible title={editLabel} onClose={onClose}>
        <RenameForm document={document} onDone={onClose} />
      </Sheet>
    );
  }

  if (step === 'delete') {
    return (
      <ConfirmSheet
        visible
        destructive
        title={words.deleteTitle(document.title)}
        message={words.deleteBody}
        confirmLabel={words.deleteConfirm}
        onConfirm={() => remove().then(() => showToast(words.deleted))}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet visible title={document.title} onClose={onClose}>
      <Text variant="caption">{words.added(formatDay(localDay(new Date(document.uploadedAt))))}</Text>
      {share.error && <Notice tone="bad" message={errorMessage(share.error)} />}
      <Button icon="share" label={words.share} busy={share.isPending} onPress={() => share.mutate()} />
      <Button variant="secondary" icon="edit" label={editLabel} onPress={() => setStep('rename')} />
      <Button variant="plainDanger" icon="delete" label={t.common.delete} onPress={() => setStep('delete')} />
    </Sheet>
  );
}
