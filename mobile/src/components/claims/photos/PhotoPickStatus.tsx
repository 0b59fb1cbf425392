import { PickProblemNotice } from '@/components/documents/PickProblemNotice';
import { Text } from '@/components/ui/Text';
import type { FilePicker } from '@/hooks/useFilePicker';
import { t } from '@/i18n';

/** Goes above a photo grid: how many photos are being prepared, or why some weren't added. */
export function PhotoPickStatus({ picker: { preparing, problem } }: { picker: FilePicker }) {
  if (!preparing) return <PickProblemNotice problem={problem} />;
  return (
    <Text variant="caption" role="status">
      {t.claims.photos.preparing(preparing)}
    </Text>
  );
}
