import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { fitInside, isZoomed, type Point, type Rect, rectAround, type Size, swipeStep, viewportFor } from '@/lib/zoom';

import type { ZoomSurfaceHandle } from './zoom/surface';
import { ZoomSurface } from './zoom/ZoomSurface';

const MIDDLE = { x: 0.5, y: 0.5 };

/** For buttons, since not everyone can pinch. */
export interface ZoomableHandle {
  /** Without a rectangle, zooms in on the middle. */
  zoomIn: (rect?: Rect) => void;
  zoomOut: () => void;
}

interface Props {
  ref?: Ref<ZoomableHandle>;
  /** The content's width over its height. Without it, the content fills the frame. */
  aspectRatio?: number;
  /**
   * The rectangle that a double tap at `point` fits to the frame's width, such as a column of a page.
   * One too tall to show whole is shown around its `focusY`, or else around the tap.
   */
  doubleTapRect?: (point: Point) => (Rect & { focusY?: number }) | undefined;
  onZoomChange?: (zoomed: boolean) => void;
  /** A sideways swipe while zoomed out: 1 for the next page, -1 for the previous one. */
  onSwipe?: (step: 1 | -1) => void;
  /** Size and place them with `flex` or percentages: a browser zooms by making their parent larger. */
  children: ReactNode;
}

/**
 * Pinch, pan and double-tap zoom. It fills its parent, and starts with the whole content in view.
 * Points and rectangles are in fractions of the content, from 0 to 1. Give it a `key` to start afresh on a new page.
 */
export function Zoomable({ ref, aspectRatio, doubleTapRect, onZoomChange, onSwipe, children }: Props) {
  const surface = useRef<ZoomSurfaceHandle>(null);
  const zoomed = useRef(false);
  const [frame, setFrame] = useState<Size>();

  function noteScale(scale: number) {
    zoomed.current = isZoomed(scale);
    onZoomChange?.(zoomed.current);
  }

  function show(scale: number, center: Point) {
    surface.current?.show(scale, center);
    noteScale(scale);
  }

  function zoomIn(rect = rectAround(MIDDLE), focusY?: number) {
    if (!frame) return;
    const { scale, center } = viewportFor(rect, fitInside(frame, aspectRatio), frame, focusY);
    show(scale, center);
  }

  const zoomOut = () => show(1, MIDDLE);
  useImperativeHandle(ref, () => ({ zoomIn, zoomOut }));

  function onDoubleTap(point: Point) {
    if (zoomed.current) return zoomOut();
    const rect = doubleTapRect?.(point);
    zoomIn(rect ?? rectAround(point), rect?.focusY ?? point.y);
  }

  function onDragEnd(dx: number, dy: number) {
    const step = swipeStep(dx, dy);
    if (step && !zoomed.current) onSwipe?.(step);
  }

  return (
    <View
      testID="zoomable"
      style={styles.frame}
      // A browser reports no size while the screen is hidden.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && layout.height > 0 && setFrame(layout)}
    >
      {frame && (
        <ZoomSurface
          ref={surface}
          content={fitInside(frame, aspectRatio)}
          onDoubleTap={onDoubleTap}
          onPinchEnd={noteScale}
          onDragEnd={onDragEnd}
        >
          {children}
        </ZoomSurface>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
