import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { t } from '@/i18n';
import type { PickedFile } from '@/services/device/pickers';

import { FileSources, type FileSourcesProps } from './FileSources';

interface Props extends Pick<SheetProps, 'visible' | 'onClose'>, Pick<FileSourcesProps, 'photosOnly' | 'limit'> {
  onPicked: (files: PickedFile[]) => void;
}

/** It stays open behind the system's picker, since iOS can't present one while a sheet is closing. */
export function FileSourceSheet({ visible, onClose, onPicked, ...options }: Props) {
  function take(files: PickedFile[], isClean: boolean) {
    onPicked(files);
    if (isClean) onClose();
  }
  return (
    <Sheet visible={visible} title={t.documents.sources.title} onClose={onClose}>
      <FileSources {...options} onPicked={take} />
    </Sheet>
  );
}
