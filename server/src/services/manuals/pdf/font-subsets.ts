import { groupBy } from '@warranty-garage/domain/common/group-by';

import type { Line } from './lines';

const MIN_WRAPS = 3;

const wrapsTo = (line: Line, next: Line) =>
  line.isUniform &&
  next.isUniform &&
  line.size === next.size &&
  /\p{Ll}$/u.test(line.text) &&
  /^\p{Ll}/u.test(next.text);

/**
 * A PDF may embed one typeface as several fonts, such as one for the lines with a ligature, and each would pass for
 * bold. A font whose sentences mostly run on in a commoner font gets that font's name.
 */
export function mergeFontSubsets(pages: Line[][]): Line[][] {
  const wraps = pages.flat().flatMap((line, at, lines) => {
    const next = lines[at + 1];
    if (!next || !wrapsTo(line, next)) return [];
    return [
      { font: line.font, other: next.font },
      { font: next.font, other: line.font },
    ];
  });
  const byFont = groupBy(wraps, ({ font }) => font);
  const names = new Map<string, string>();
  for (const [font, own] of byFont)
    for (const [other, shared] of groupBy(own, ({ other }) => other)) {
      const isCommoner = (byFont.get(other)?.length ?? 0) > own.length;
      if (isCommoner && shared.length >= Math.max(MIN_WRAPS, own.length / 2)) names.set(font, other);
    }

  const nameOf = (font: string) => names.get(font) ?? font;
  return pages.map((lines) =>
    lines.map((line) => ({ ...line, font: nameOf(line.font), firstFont: nameOf(line.firstFont) })),
  );
}
