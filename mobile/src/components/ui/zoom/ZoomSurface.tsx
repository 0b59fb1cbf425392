import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { MAX_SCALE } from '@/lib/zoom';

import type { ZoomSurfaceProps } from './surface';

export function ZoomSurface({ ref, content, onDoubleTap, onPinchEnd, onDragEnd, children }: ZoomSurfaceProps) {
  const zoom = useRef<ResumableZoomRefType>(null);

  useImperativeHandle(ref, () => ({
    show: (scale, { x, y }) =>
      zoom.current?.setTransformState({
        scale,
        translateX: (0.5 - x) * content.width * scale,
        translateY: (0.5 - y) * content.height * scale,
      }),
  }));

  // The library's own double tap always zooms to the maximum scale.
  const doubleTap = Gesture.Tap()
    .withTestId('zoom-double-tap')
    .numberOfTaps(2)
    .runOnJS(true)
    .onEnd(({ x, y }, succeeded) => {
      if (succeeded) onDoubleTap({ x: x / content.width, y: y / content.height });
    });

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <ResumableZoom
        ref={zoom}
        extendGestures
        tapsEnabled={false}
        maxScale={MAX_SCALE}
        onPinchEnd={() => onPinchEnd(zoom.current?.getState().scale ?? 1)}
        onPanEnd={({ translationX, translationY }) => onDragEnd(translationX, translationY)}
      >
        <GestureDetector gesture={doubleTap}>
          <View collapsable={false} style={content}>
            {children}
          </View>
        </GestureDetector>
      </ResumableZoom>
    </GestureHandlerRootView>
  );
}
