import { useState } from 'react';
import { Modal, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { Photo } from '@/hooks/usePhotoUri';
import { themedStyles } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { PhotoImage } from './PhotoImage';

const words = t.claims.photos;
const MAX_ZOOM = 4;

export function PhotoViewer({ photos, first, onClose }: { photos: Photo[]; first: number; onClose: () => void }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [at, setAt] = useState(first);
  const photo = photos[at];
  const title = words.position(at + 1, photos.length);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <Column grow style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
        <Row between style={styles.bar}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <IconButton icon="close" label={t.common.close} onPress={onClose} />
        </Row>
        {photo && (
          <ScrollView key={photo.id} maximumZoomScale={MAX_ZOOM} contentContainerStyle={styles.photo}>
            <PhotoImage whole photo={photo} label={words.numbered(at + 1)} />
          </ScrollView>
        )}
        {photos.length > 1 && (
          <Row between style={styles.bar}>
            <IconButton icon="back" label={words.previous} disabled={at === 0} onPress={() => setAt(at - 1)} />
            <IconButton
              icon="forward"
              label={words.next}
              disabled={at === photos.length - 1}
              onPress={() => setAt(at + 1)}
            />
          </Row>
        )}
      </Column>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { backgroundColor: colors.page },
  bar: { paddingHorizontal: space.md, paddingVertical: space.sm },
  photo: { flex: 1 },
}));
