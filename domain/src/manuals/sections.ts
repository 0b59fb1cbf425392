import { looksLikeHeading } from './paragraphs';
import type { ManualHeading, ManualText } from './text';

export const paragraphsOf = ({ pages }: ManualText, page: number): string[] => (pages[page - 1] ?? '').split('\n');

/** A text of version 1 has no headings, so they are guessed from its outline and wording. */
export function headingsOn(text: ManualText, page: number): ManualHeading[] {
  if (text.headings) return text.headings.filter((heading) => heading.page === page);
  const outlined = text.outline.flatMap((entry) => (entry.page === page ? entry.title : []));
  return paragraphsOf(text, page).flatMap((line, paragraph) =>
    outlined.includes(line) || looksLikeHeading(line) ? { page, paragraph, depth: 0 } : [],
  );
}

/** A heading without its footnote marks. */
export const titleOf = (heading: string): string => heading.replace(/\*+[\d, ]*$|^([^(]*) [\da-e]\)$/, '$1').trim();

/** The title of the part of the manual that a page begins in, or of the first that begins on it. */
export function sectionAt({ outline }: Pick<ManualText, 'outline'>, page: number): string | null {
  const opening = outline.filter((entry) => entry.page === page);
  const deepest = Math.max(...opening.map(({ depth }) => depth));
  const entry = opening.find(({ depth }) => depth === deepest) ?? outline.filter((each) => each.page < page).at(-1);
  return entry?.title ?? null;
}
