import type { ReactNode, Ref } from 'react';

import type { Point, Size } from '@/lib/zoom';

export interface ZoomSurfaceHandle {
  /** `center` is in fractions of the content. The view stops at the content's edges. */
  show: (scale: number, center: Point) => void;
}

/** The platform's part of `Zoomable`: it recognizes gestures, and scales and pans the content. */
export interface ZoomSurfaceProps {
  ref: Ref<ZoomSurfaceHandle>;
  /** The content's size at scale 1. */
  content: Size;
  onDoubleTap: (point: Point) => void;
  onPinchEnd: (scale: number) => void;
  onDragEnd: (dx: number, dy: number) => void;
  children: ReactNode;
}
