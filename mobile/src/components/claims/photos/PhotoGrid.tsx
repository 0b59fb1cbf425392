import { useRef, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import type { Photo } from '@/hooks/usePhotoUri';
import { themedStyles, useColors } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

interface Props {
  photos: Photo[];
  /** Five to a row, for use inside a card. */
  small?: boolean;
  /** How many more photos are being prepared. */
  preparing?: number;
  onAdd?: () => void;
  onRemove?: (photo: Photo) => void;
}

const words = t.claims.photos;
export const DOUBLE_TAP_MS = 500;

/** Thumbnails, three to a row, that open at full size. */
export function PhotoGrid({ photos, small, preparing = 0, onAdd, onRemove }: Props) {
  const styles = useStyles();
  const { muted } = useColors();
  const [opened, setOpened] = useState<number | null>(null);
  const justRemoved = useRef(false);

  /** A removal moves the next tile under the finger, where the second tap of a double tap would hit it. */
  function unlessDoubleTap(action: () => void) {
    if (!justRemoved.current) action();
  }

  function remove(photo: Photo) {
    justRemoved.current = true;
    setTimeout(() => (justRemoved.current = false), DOUBLE_TAP_MS);
    onRemove?.(photo);
  }

  return (
    <Row wrap gap="none" align="stretch" style={styles.grid}>
      {photos.map((photo, at) => (
        <View key={photo.id} style={[styles.cell, small && styles.small]}>
          <Touchable aria-label={words.numbered(at + 1)} onPress={() => setOpened(at)} style={styles.tile}>
            <PhotoImage photo={photo} label="" />
          </Touchable>
          {onRemove && (
            <Touchable
              aria-label={words.remove(at + 1)}
              onPress={() => unlessDoubleTap(() => remove(photo))}
              style={styles.remove}
            >
              <View style={styles.badge}>
                <Icon name="close" tone="onButton" size={18} filled />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {Array.from({ length: preparing }, (_, at) => (
        <View key={at} style={styles.cell}>
          <View style={[styles.tile, styles.centered]}>
            <ActivityIndicator aria-hidden color={muted} />
          </View>
        </View>
      ))}
      {onAdd && preparing === 0 && (
        <View style={styles.cell}>
          <Touchable onPress={() => unlessDoubleTap(onAdd)} style={[styles.tile, styles.centered, styles.add]}>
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
  centered: { alignItems: 'center', justifyContent: 'center' },
  add: { gap: space.xs, backgroundColor: colors.accent.tint },
  remove: { position: 'absolute', top: 0, right: 0, alignItems: 'center', justifyContent: 'center' },
  badge: { padding: space.xs, borderRadius: radius.pill, backgroundColor: colors.scrim },
}));
