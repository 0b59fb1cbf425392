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
import { useKeptFiles } from '@/hooks/useKeptFiles';
import { t } from '@/i18n';
import { formatDay } from '@/lib/format';
import { errorMessage } from '@/services/api/errors';
import { shareFile } from '@/services/device/share';
import { documentFile, type RemoteFile } from '@/services/kept/remote-file';

import { RenameForm } from './RenameForm';

/** The sheet stays open behind the system's own, since iOS can't present one while another is closing. */
export function DocumentSheet({ document, onClose }: { document: AssetDocument; onClose: () => void }) {
  const kept = useKeptFiles();
  const { remove } = useDocumentChanges(document);
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  const share = useMutation({
    mutationFn: async (file: RemoteFile) => shareFile(await kept.local(file)),
    onSuccess: onClose,
  });
  const file = documentFile(document);

  if (step === 'rename') {
    return (
      <Sheet visible title={t.documents.rename} onClose={onClose}>
        <RenameForm document={document} onDone={onClose} />
      </Sheet>
    );
  }

  return (
    <Sheet visible title={document.title} onClose={onClose}>
      <Text variant="caption">{t.documents.added(formatDay(localDay(new Date(document.uploadedAt))))}</Text>
      {share.error && <Notice tone="bad" message={errorMessage(share.error)} />}
      {file && (
        <Button icon="share" label={t.documents.share} busy={share.isPending} onPress={() => share.mutate(file)} />
      )}
      <Button variant="secondary" icon="edit" label={t.documents.rename} onPress={() => setStep('rename')} />
      <Button variant="plainDanger" icon="delete" label={t.common.delete} onPress={() => setStep('delete')} />
      <ConfirmSheet
        destructive
        visible={step === 'delete'}
        title={t.documents.deleteTitle(document.title)}
        message={t.documents.deleteBody}
        confirmLabel={t.documents.deleteConfirm}
        onConfirm={() => remove().then(() => showToast(t.documents.deleted))}
        onClose={() => setStep('menu')}
      />
    </Sheet>
  );
}
