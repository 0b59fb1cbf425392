import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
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
  /** Five to a row, for use inside a card. */
  small?: boolean;
  onAdd?: () => void;
  onRemove?: (photo: Photo) => void;
}

const words = t.claims.photos;

/** Thumbnails, three to a row, that open at full size. */
export function PhotoGrid({ photos, small, onAdd, onRemove }: Props) {
  const styles = useStyles();
  const [opened, setOpened] = useState<number | null>(null);
  return (
    <Row wrap gap="none" align="stretch" style={styles.grid}>
      {photos.map((photo, at) => (
        <View key={photo.id} style={[styles.cell, small && styles.small]}>
          <Touchable aria-label={words.numbered(at + 1)} onPress={() => setOpened(at)} style={styles.tile}>
            <PhotoImage photo={photo} label="" />
          </Touchable>
          {onRemove && (
            <Touchable aria-label={words.remove(at + 1)} onPress={() => onRemove(photo)} style={styles.remove}>
              <View style={styles.badge}>
                <Icon name="close" tone="onButton" size={18} filled />
              </View>
            </Touchable>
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
  small: { width: '20%' },
  tile: { aspectRatio: 1, borderRadius: radius.control, overflow: 'hidden', backgroundColor: colors.track },
  add: { alignItems: 'center', justifyContent: 'center', gap: space.xs, backgroundColor: colors.accent.tint },
  remove: { position: 'absolute', top: 0, right: 0, alignItems: 'center', justifyContent: 'center' },
  badge: { padding: space.xs, borderRadius: radius.pill, backgroundColor: colors.scrim },
}));
