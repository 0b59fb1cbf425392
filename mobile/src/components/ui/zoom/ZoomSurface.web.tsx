import { type MouseEvent, type TouchEvent, useEffect, useImperativeHandle, useRef } from 'react';

import { clamp, MAX_SCALE, type Point } from '@/lib/zoom';

import type { ZoomSurfaceProps } from './surface';

const DOUBLE_TAP_MS = 350;

// The browser scrolls, which gives momentum, the wheel and the arrow keys. `touchAction` turns off its own zoom.
const SCROLLER = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  overflow: 'auto',
  overscrollBehavior: 'contain',
  touchAction: 'pan-x pan-y',
} as const;
const CONTENT = {
  position: 'relative',
  display: 'flex',
  flexDirection: 'column',
  flex: 'none',
  margin: 'auto',
} as const;

type Gesture = { kind: 'drag'; from: Point } | { kind: 'pinch'; anchor: Point; scalePerPixel: number };

const clientPoint = ({ clientX, clientY }: { clientX: number; clientY: number }): Point => ({ x: clientX, y: clientY });

function pinchOf({ touches }: TouchEvent) {
  const [a, b] = Array.from(touches, clientPoint);
  return a && b && { middle: { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 }, span: Math.hypot(a.x - b.x, a.y - b.y) };
}

export function ZoomSurface({ ref, content, onDoubleTap, onPinchEnd, onDragEnd, children }: ZoomSurfaceProps) {
  const scroller = useRef<HTMLDivElement>(null);
  const scaled = useRef<HTMLDivElement>(null);
  const scale = useRef(1);
  const gesture = useRef<Gesture>(undefined);
  const lastTapAt = useRef(-Infinity);

  function toFraction({ x, y }: Point): Point {
    const box = scaled.current?.getBoundingClientRect() ?? new DOMRect();
    return { x: (x - box.x) / box.width, y: (y - box.y) / box.height };
  }

  /** Scales the content, then scrolls its `anchor` to the window position `to`. */
  function zoom(next: number, anchor: Point, to: Point) {
    if (!scaled.current) return;
    scale.current = clamp(next, 1, MAX_SCALE);
    scaled.current.style.setProperty('--scale', String(scale.current));
    const box = scaled.current.getBoundingClientRect();
    scroller.current?.scrollBy(box.x + anchor.x * box.width - to.x, box.y + anchor.y * box.height - to.y);
  }

  useImperativeHandle(ref, () => ({
    show(next, center) {
      const frame = scroller.current?.getBoundingClientRect();
      if (frame) zoom(next, center, { x: frame.x + frame.width / 2, y: frame.y + frame.height / 2 });
    },
  }));

  // React's touch listeners are passive, so they can't stop two fingers from scrolling.
  useEffect(() => {
    const element = scroller.current;
    const holdStill = (event: globalThis.TouchEvent) => {
      if (event.touches.length > 1 && event.cancelable) event.preventDefault();
    };
    element?.addEventListener('touchmove', holdStill, { passive: false });
    return () => element?.removeEventListener('touchmove', holdStill);
  }, []);

  function onTouchStart(event: TouchEvent) {
    const pinch = pinchOf(event);
    gesture.current = pinch
      ? { kind: 'pinch', anchor: toFraction(pinch.middle), scalePerPixel: scale.current / pinch.span }
      : { kind: 'drag', from: clientPoint(event.touches.item(0)) };
  }

  function onTouchMove(event: TouchEvent) {
    const [started, pinch] = [gesture.current, pinchOf(event)];
    if (started?.kind === 'pinch' && pinch) zoom(started.scalePerPixel * pinch.span, started.anchor, pinch.middle);
  }

  function onTouchEnd({ changedTouches }: TouchEvent) {
    const [ended, to] = [gesture.current, clientPoint(changedTouches.item(0))];
    gesture.current = undefined;
    if (ended?.kind === 'pinch') onPinchEnd(scale.current);
    if (ended?.kind === 'drag') onDragEnd(to.x - ended.from.x, to.y - ended.from.y);
  }

  // Not every phone browser sends `dblclick` for a double tap.
  function onClick(event: MouseEvent) {
    const isSecond = event.timeStamp - lastTapAt.current < DOUBLE_TAP_MS;
    lastTapAt.current = isSecond ? -Infinity : event.timeStamp;
    if (isSecond) onDoubleTap(toFraction(clientPoint(event)));
  }

  const side = (pixels: number) => `calc(${pixels}px * var(--scale, 1))`;
  return (
    <div ref={scroller} tabIndex={0} style={SCROLLER} {...{ onTouchStart, onTouchMove, onTouchEnd, onClick }}>
      <div ref={scaled} style={{ ...CONTENT, width: side(content.width), height: side(content.height) }}>
        {children}
      </div>
    </div>
  );
}
