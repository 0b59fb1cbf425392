import { isPhoto } from '@warranty-garage/domain';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { radius } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import type { PickedFile } from '@/services/device/picked-file';
import type { QueuedFile } from '@/services/sync/records';

const SIZE = 56;

export function ChosenFile({ file, onRemove }: { file: PickedFile | QueuedFile; onRemove: () => void }) {
  const format = useFormat();
  // A photo stays HEIC only if this platform couldn't decode it, so it has no preview.
  const canPreview = 'uri' in file && isPhoto(file.mimeType) && file.mimeType !== 'image/heic';
  return (
    <Card>
      <Row gap="gap">
        {canPreview ? (
          <Image source={file.uri} accessibilityLabel={file.name} style={styles.thumbnail} />
        ) : (
          <IconTile name={isPhoto(file.mimeType) ? 'photo' : 'document'} size={SIZE} />
        )}
        <Column grow gap="none">
          <Text variant="strong" numberOfLines={2}>
            {file.name}
          </Text>
          <Text variant="caption">{format.fileSize(file.sizeBytes)}</Text>
        </Column>
        <IconButton plain icon="close" tone="muted" label={t.documents.form.removeFile} onPress={onRemove} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: SIZE, height: SIZE, borderRadius: radius.control } });
