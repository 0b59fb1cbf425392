import type { AssetDocument } from '@warranty-garage/domain';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { useOpenDocument } from '@/hooks/useDocumentFiles';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { serviceFacts } from '@/lib/service-record';
import { errorMessage } from '@/services/api/errors';
import { documentFile } from '@/services/file-cache/remote-file';

import { asCategory, CATEGORY_ICONS } from './categories';

export function DocumentCard({ document, onMore }: { document: AssetDocument; onMore: () => void }) {
  const format = useFormat();
  const { open, isSaved } = useOpenDocument(document);
  const file = documentFile(document);
  const category = asCategory(document.category) ?? 'other';
  const service = serviceFacts(document, format);
  const facts = [t.documents.categories[category], file ? format.fileSize(file.sizeBytes) : t.documents.link];
  if (isSaved) facts.push(t.documents.kept);

  return (
    <Card style={styles.card}>
      <Touchable
        style={styles.main}
        onPress={() => void open().catch((error: unknown) => showToast(errorMessage(error), 'bad'))}
      >
        <IconTile name={file ? CATEGORY_ICONS[category] : 'link'} />
        <Column grow gap="none">
          <Text variant="strong" numberOfLines={2}>
            {document.title}
          </Text>
          {service.length > 0 && <Text variant="label">{service.join(' · ')}</Text>}
          <Text variant="caption">{facts.join(' · ')}</Text>
        </Column>
      </Touchable>
      <IconButton plain icon="more" tone="muted" label={t.documents.more(document.title)} onPress={onMore} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: space.sm, gap: 0 },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.gap, padding: space.md, paddingRight: 0 },
});
