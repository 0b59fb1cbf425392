import type { Line } from './lines';

/** Left and right pages mirror each other, so a tab is in the same place two pages on. */
const SAME_SIDE_PAGES = [-2, 2];
const LONGEST_TAB = 30;
/** The share of the long lines, at each side, that may stick out of the text block. */
const STRAY_SHARE = 0.02;

const placeOf = ({ text, left, baseline }: Line) => `${text} ${Math.round(left)} ${Math.round(baseline)}`;

function extentOf(lines: Line[], strayShare = 0) {
  const strays = Math.floor(strayShare * lines.length);
  return {
    left: Float64Array.from(lines, ({ left }) => left).sort()[strays] ?? -Infinity,
    right: Float64Array.from(lines, ({ right }) => right).sort()[lines.length - 1 - strays] ?? Infinity,
  };
}

/** Chapter numbers and names that are printed upright in the side margin, page after page. */
export function findThumbTabs(pages: Line[][]): Line[] {
  const upright = pages.map((lines) => lines.filter(({ isRotated }) => !isRotated));
  const short = upright.map((lines) => lines.filter(({ text }) => text.length <= LONGEST_TAB));
  const long = upright.map((lines) => lines.filter(({ text }) => text.length > LONGEST_TAB));
  const places = short.map((lines) => new Set(lines.map(placeOf)));
  const textBlocks = [0, 1].map((side) => extentOf(long.filter((_, page) => page % 2 === side).flat(), STRAY_SHARE));

  return short.flatMap((lines, page) => {
    const own = long[page] ?? [];
    const blocks = [textBlocks[page % 2] ?? [], own.length > 0 ? extentOf(own) : []].flat();
    const outside = lines.filter((line) => blocks.every(({ left, right }) => line.right < left || line.left > right));
    return outside.filter((line) => SAME_SIDE_PAGES.some((step) => places[page + step]?.has(placeOf(line))));
  });
}
