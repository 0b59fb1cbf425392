import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { type Photo, usePhotoUri } from '@/hooks/usePhotoUri';
import { useColors } from '@/hooks/useTheme';
import { t } from '@/i18n';

/** Fills its parent. A thumbnail is cropped, and a whole photo says why when it can't be drawn. */
export function PhotoImage({ photo, label, whole }: { photo: Photo; label: string; whole?: boolean }) {
  const { data: uri, isLoading } = usePhotoUri(photo);
  const [undrawable, setUndrawable] = useState(false);
  const { muted } = useColors();

  if (uri && !undrawable) {
    const fit = whole ? 'contain' : 'cover';
    return (
      <Image
        source={uri}
        accessibilityLabel={label}
        contentFit={fit}
        // A copy in the disk cache would outlast signing out.
        cachePolicy="memory"
        style={styles.fill}
        onError={() => setUndrawable(true)}
      />
    );
  }
  return (
    <View style={[styles.fill, styles.centered]}>
      {isLoading ? <ActivityIndicator aria-hidden color={muted} /> : <Icon name="photo" tone="muted" size={28} />}
      {whole && !isLoading && <Text tone="muted">{t.claims.photos.unavailable}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, centered: { alignItems: 'center', justifyContent: 'center' } });
