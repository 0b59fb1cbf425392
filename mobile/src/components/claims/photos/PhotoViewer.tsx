import { useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Announcement } from '@/components/ui/Announcement';
import { Button } from '@/components/ui/Button';
import { FadeIn } from '@/components/ui/FadeIn';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Overlay, OverlayTitle } from '@/components/ui/Overlay';
import { Zoomable, type ZoomableHandle } from '@/components/ui/Zoomable';
import { space } from '@/constants/theme';
import type { Photo } from '@/hooks/usePhotoUri';
import { themedStyles } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { PhotoImage } from './PhotoImage';

const words = t.claims.photos;

export function PhotoViewer({ photos, first, onClose }: { photos: Photo[]; first: number; onClose: () => void }) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const zoom = useRef<ZoomableHandle>(null);
  const [chosen, setChosen] = useState<number>();
  const [zoomedId, setZoomedId] = useState<string>();
  const index = Math.min(chosen ?? first, photos.length - 1);
  const photo = photos[index];
  if (!photo) return null;

  const title = words.position(index + 1, photos.length);
  const zoomed = zoomedId === photo.id;
  const insets = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };

  function turn(step: 1 | -1) {
    if (!photos[index + step]) return;
    setChosen(index + step);
    setZoomedId(undefined);
  }

  return (
    <Overlay label={title} onClose={onClose}>
      <FadeIn>
        <Column grow gap="none" style={[styles.page, insets]}>
          <Row between style={styles.bar}>
            <OverlayTitle>{title}</OverlayTitle>
            {chosen !== undefined && <Announcement message={title} />}
            <IconButton icon="close" label={t.common.close} onPress={onClose} />
          </Row>
          <Column grow style={styles.stage}>
            <Zoomable
              key={photo.id}
              ref={zoom}
              onSwipe={turn}
              onZoomChange={(isZoomed) => setZoomedId(isZoomed ? photo.id : undefined)}
            >
              <PhotoImage whole photo={photo} label={words.numbered(index + 1)} />
            </Zoomable>
          </Column>
          <Row between style={styles.bar}>
            <IconButton icon="back" label={words.previous} disabled={index === 0} onPress={() => turn(-1)} />
            <Button
              compact
              variant="secondary"
              icon={zoomed ? 'remove' : 'add'}
              label={zoomed ? words.zoomOut : words.zoomIn}
              onPress={() => (zoomed ? zoom.current?.zoomOut() : zoom.current?.zoomIn())}
            />
            <IconButton
              icon="forward"
              label={words.next}
              disabled={index === photos.length - 1}
              onPress={() => turn(1)}
            />
          </Row>
        </Column>
      </FadeIn>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { backgroundColor: colors.page },
  bar: { paddingHorizontal: space.md, paddingVertical: space.sm },
  stage: { backgroundColor: colors.card },
}));
