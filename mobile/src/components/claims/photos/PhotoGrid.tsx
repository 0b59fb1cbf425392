import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import type { Photo } from '@/hooks/usePhotoUri';
import { themedStyles } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

interface Props {
  photos: Photo[];
  onAdd?: () => void;
  onRemove?: (photo: Photo) => void;
}

const words = t.claims.photos;

/** Thumbnails, three to a row, that open at full size. */
export function PhotoGrid({ photos, onAdd, onRemove }: Props) {
  const styles = useStyles();
  const [opened, setOpened] = useState<number | null>(null);
  return (
    <Row wrap gap="none" align="stretch" style={styles.grid}>
      {photos.map((photo, at) => (
        <View key={photo.id} style={styles.cell}>
          <Touchable aria-label={words.numbered(at + 1)} onPress={() => setOpened(at)} style={styles.tile}>
            <PhotoImage photo={photo} label="" />
          </Touchable>
          {onRemove && (
            <View style={styles.remove}>
              <IconButton icon="close" label={words.remove(at + 1)} onPress={() => onRemove(photo)} />
            </View>
          )}
        </View>
      ))}
      {onAdd && (
        <View style={styles.cell}>
          <Touchable onPress={onAdd} style={[styles.tile, styles.add]}>
            <Icon name="camera" tone="accent" size={26} />
            <Text variant="label" tone="accent" center maxFontSizeMultiplier={1.3}>
              {words.add}
            </Text>
          </Touchable>
        </View>
      )}
      {opened !== null && <PhotoViewer photos={photos} first={opened} onClose={() => setOpened(null)} />}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { margin: -space.xs },
  cell: { width: '33.33%', padding: space.xs },
  tile: { aspectRatio: 1, borderRadius: radius.control, overflow: 'hidden', backgroundColor: colors.card },
  add: { alignItems: 'center', justifyContent: 'center', gap: space.xs, backgroundColor: colors.accent.tint },
  remove: { position: 'absolute', top: space.xs, right: space.xs },
}));
