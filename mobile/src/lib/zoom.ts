export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

export const MAX_SCALE = 6;

const DEFAULT_SCALE = 3;
const SWIPE_DISTANCE = 50;

export const clamp = (value: number, min: number, max: number): number => Math.min(Math.max(value, min), max);

export const isZoomed = (scale: number): boolean => scale > 1.01;

/** The largest size with this aspect ratio that fits the frame. Without a ratio, the frame's own. */
export function fitInside(frame: Size, aspectRatio = frame.width / frame.height): Size {
  const width = Math.min(frame.width, frame.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** What a plain double tap zooms to. */
export function rectAround({ x, y }: Point): Rect {
  const side = 1 / DEFAULT_SCALE;
  return { x: x - side / 2, y: y - side / 2, width: side, height: side };
}

/**
 * The scale at which `rect` spans the frame's width, and the point that is then at the frame's center. A rectangle
 * too tall to show whole is shown around `focusY`, or from its top. Positions are fractions of the content.
 */
export function viewportFor(rect: Rect, content: Size, frame: Size, focusY = rect.y): { scale: number; center: Point } {
  const scale = clamp(frame.width / (rect.width * content.width), 1, MAX_SCALE);
  const margin = Math.min(frame.height / (content.height * scale), rect.height) / 2;
  const y = clamp(focusY, rect.y + margin, rect.y + rect.height - margin);
  return { scale, center: { x: rect.x + rect.width / 2, y } };
}

/** 1 for a drag that asks for the next page, -1 for the previous one. */
export function swipeStep(dx: number, dy: number): 1 | -1 | undefined {
  if (Math.abs(dx) < Math.max(SWIPE_DISTANCE, Math.abs(dy))) return undefined;
  return dx < 0 ? 1 : -1;
}
