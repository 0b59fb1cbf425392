import { bestMark, type PageMark, pageMarks } from '@warranty-garage/domain/manuals/page-marks';
import type { Piece } from '@warranty-garage/domain/manuals/piece';
import { Image } from 'expo-image';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { themedStyles } from '@/hooks/useTheme';
import { t } from '@/i18n';
import { clamp, type Point, type Rect } from '@/lib/zoom';
import type { PageImage } from '@/services/file-cache/page-cache';

import { Button } from '@/components/ui/Button';
import { Zoomable, type ZoomableHandle } from '@/components/ui/Zoomable';

interface Props {
  image: PageImage;
  label: string;
  /** The page's text, with what was searched for marked. */
  pieces: Piece[];
  /** Whether a search opened this page, and not a turn from another. */
  isHit: boolean;
  /** Draws the row of tools under the page. */
  tools: (zoomButton: ReactNode) => ReactNode;
  onSwipe: (step: 1 | -1) => void;
}

/** A column that is nearly the whole page would not grow, so this share of the page's width is zoomed to instead. */
const WIDE_COLUMN = 0.75;
const CLOSE_UP = 0.55;
const LINES_ABOVE_MATCH = 2;
const words = t.manuals.page;

/** `x` and the result are in fractions of the page. */
function columnAt({ columns, width }: PageImage, x: number): Pick<Rect, 'x' | 'width'> {
  const column = columns.filter((each) => each.x <= x * width).at(-1);
  if (column && column.width < WIDE_COLUMN * width) return { x: column.x / width, width: column.width / width };
  return { x: clamp(x - CLOSE_UP / 2, 0, 1 - CLOSE_UP), width: CLOSE_UP };
}

/** The best mark's column, from just above the mark. Without a mark, the first column. */
function matchRect(image: PageImage, marks: PageMark[]): Rect {
  const match = bestMark(marks, image);
  const y = match ? Math.max(0, match.y - LINES_ABOVE_MATCH * match.height) / image.height : 0;
  return { ...columnAt(image, match ? (match.x + match.width / 2) / image.width : 0), y, height: 1 - y };
}

const percent = (part: number, whole: number) => `${(100 * part) / whole}%` as const;

/** A page as it is printed. A hit's first double tap zooms to the match, and any other to the column under it. */
export function PagePicture({ image, label, pieces, isHit, tools, onSwipe }: Props) {
  const styles = useStyles();
  const zoom = useRef<ZoomableHandle>(null);
  const [isZoomed, setZoomed] = useState(false);
  const hasZoomed = useRef(false);
  const marks = useMemo(() => pageMarks(image, pieces), [image, pieces]);
  const { uri, width, height } = image;

  const toggleZoom = () => (isZoomed ? zoom.current?.zoomOut() : zoom.current?.zoomIn(matchRect(image, marks)));

  function doubleTapRect({ x }: Point) {
    if (isHit && marks.length > 0 && !hasZoomed.current) return { ...matchRect(image, marks), focusY: 0 };
    return { ...columnAt(image, x), y: 0, height: 1 };
  }

  function onZoomChange(zoomed: boolean) {
    if (zoomed) hasZoomed.current = true;
    setZoomed(zoomed);
  }

  const zoomLabel = isZoomed ? words.zoomOut : marks.length > 0 ? words.zoomToMatch : words.zoomIn;
  return (
    <>
      <View style={styles.stage}>
        <Zoomable ref={zoom} aspectRatio={width / height} {...{ doubleTapRect, onZoomChange, onSwipe }}>
          <Image
            testID="page-image"
            source={uri}
            accessible
            accessibilityLabel={label}
            contentFit="fill"
            // Zooming needs every pixel.
            allowDownscaling={false}
            // A copy in the disk cache would outlast signing out.
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
          {marks.map((mark, at) => (
            <View
              key={at}
              testID="page-mark"
              style={[
                styles.mark,
                { left: percent(mark.x, width), width: percent(mark.width, width) },
                { top: percent(mark.y, height), height: percent(mark.height, height) },
              ]}
            />
          ))}
        </Zoomable>
      </View>
      {tools(
        <Button
          compact
          variant="secondary"
          icon={isZoomed ? 'remove' : 'search'}
          label={zoomLabel}
          onPress={toggleZoom}
        />,
      )}
    </>
  );
}

const useStyles = themedStyles(({ card, warning }) => ({
  stage: { flex: 1, backgroundColor: card },
  mark: { position: 'absolute', borderRadius: 2, backgroundColor: `${warning.fill}59`, pointerEvents: 'none' },
}));
