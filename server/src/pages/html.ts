import escapeHtml from 'escape-html';

/** Markup that is safe to send. Only `html` and constants of our own make one. */
export class Html {
  constructor(readonly markup: string) {}
}

type Part = Html | string | number | false | null | undefined | Part[];

function toMarkup(part: Part): string {
  if (part instanceof Html) return part.markup;
  if (Array.isArray(part)) return part.map(toMarkup).join('');
  return part === false || part === null || part === undefined ? '' : escapeHtml(String(part));
}

/** A template that escapes everything put into it, except other templates. Quote every attribute. */
export const html = (strings: TemplateStringsArray, ...parts: Part[]): Html =>
  new Html(String.raw({ raw: strings }, ...parts.map(toMarkup)));
