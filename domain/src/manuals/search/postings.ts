// Rising positions are stored as the gaps between them, five bits to a character, in text that JSON needn't escape.
const BASE = 32;
const LAST_DIGIT = '#'.charCodeAt(0);
const MORE_DIGITS = '^'.charCodeAt(0);

export function packPositions(positions: number[]): string {
  let packed = '';
  let previous = 0;
  for (const position of positions) {
    let gap = position - previous;
    for (; gap >= BASE; gap = Math.floor(gap / BASE)) packed += String.fromCharCode(MORE_DIGITS + (gap % BASE));
    packed += String.fromCharCode(LAST_DIGIT + gap);
    previous = position;
  }
  return packed;
}

export function unpackPositions(packed: string): number[] {
  const positions: number[] = [];
  for (let at = 0, position = 0, scale = 1; at < packed.length; at++) {
    const code = packed.charCodeAt(at);
    const isLast = code < MORE_DIGITS;
    position += (code - (isLast ? LAST_DIGIT : MORE_DIGITS)) * scale;
    scale = isLast ? 1 : scale * BASE;
    if (isLast) positions.push(position);
  }
  return positions;
}

/** In a sorted list, the index of the first item that is not less than `value`. */
export function lowerBound<Item extends string | number>(sorted: readonly Item[], value: Item): number {
  let low = 0;
  for (let high = sorted.length; low < high;) {
    const middle = (low + high) >>> 1;
    if ((sorted[middle] ?? value) < value) low = middle + 1;
    else high = middle;
  }
  return low;
}
