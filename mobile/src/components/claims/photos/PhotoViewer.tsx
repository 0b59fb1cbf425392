import { useRef, useState } from 'react';
import { type LayoutRectangle, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { Photo } from '@/hooks/usePhotoUri';
import { themedStyles } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { PhotoImage } from './PhotoImage';

const words = t.claims.photos;
const ZOOM = 3;

/** Only iOS can pinch a scroll view, so there is a button too. It starts on the photo's middle. */
function Enlarged({ photo, label, frame }: { photo: Photo; label: string; frame: LayoutRectangle }) {
  const styles = useStyles();
  const down = useRef<ScrollView>(null);
  const across = useRef<ScrollView>(null);
  const margin = (side: number) => (side * (ZOOM - 1)) / 2;
  return (
    <ScrollView
      ref={down}
      style={[StyleSheet.absoluteFill, styles.stage]}
      onContentSizeChange={() => down.current?.scrollTo({ y: margin(frame.height), animated: false })}
    >
      <ScrollView
        ref={across}
        horizontal
        tabIndex={0}
        onContentSizeChange={() => across.current?.scrollTo({ x: margin(frame.width), animated: false })}
      >
        <View style={{ width: frame.width * ZOOM, height: frame.height * ZOOM }}>
          <PhotoImage whole photo={photo} label={label} />
        </View>
      </ScrollView>
    </ScrollView>
  );
}

export function PhotoViewer({ photos, first, onClose }: { photos: Photo[]; first: number; onClose: () => void }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const pages = useRef<ScrollView>(null);
  const [frame, setFrame] = useState<LayoutRectangle>();
  const [at, setAt] = useState(first);
  const [zoomed, setZoomed] = useState(false);
  const title = words.position(at + 1, photos.length);

  function turnTo(page: number) {
    setZoomed(false);
    setAt(page);
    pages.current?.scrollTo({ x: page * (frame?.width ?? 0), animated: false });
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <Column grow gap="none" style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
        <Row between style={styles.bar}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <IconButton icon="close" label={t.common.close} onPress={onClose} />
        </Row>
        <Column grow style={styles.stage} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
          {frame && (
            <ScrollView
              ref={pages}
              horizontal
              pagingEnabled
              tabIndex={0}
              showsHorizontalScrollIndicator={false}
              scrollEventThrottle={16}
              onContentSizeChange={() => turnTo(at)}
              onScroll={({ nativeEvent }) => setAt(Math.round(nativeEvent.contentOffset.x / frame.width))}
            >
              {photos.map((photo, page) => (
                <ScrollView
                  key={photo.id}
                  maximumZoomScale={ZOOM}
                  style={{ width: frame.width }}
                  contentContainerStyle={{ height: frame.height }}
                >
                  {Math.abs(page - at) <= 1 && <PhotoImage whole photo={photo} label={words.numbered(page + 1)} />}
                </ScrollView>
              ))}
            </ScrollView>
          )}
          {frame && zoomed && photos[at] && <Enlarged photo={photos[at]} label={title} frame={frame} />}
        </Column>
        <Row between style={styles.bar}>
          <IconButton icon="back" label={words.previous} disabled={at === 0} onPress={() => turnTo(at - 1)} />
          <Button
            compact
            variant="secondary"
            icon={zoomed ? 'remove' : 'add'}
            label={zoomed ? words.zoomOut : words.zoomIn}
            onPress={() => setZoomed(!zoomed)}
          />
          <IconButton
            icon="forward"
            label={words.next}
            disabled={at === photos.length - 1}
            onPress={() => turnTo(at + 1)}
          />
        </Row>
      </Column>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { backgroundColor: colors.page },
  bar: { paddingHorizontal: space.md, paddingVertical: space.sm },
  stage: { backgroundColor: colors.card },
}));
