/** An element of the page that `server/src/pages/reader.ts` sends. */
export const byId = <Element extends HTMLElement = HTMLElement>(id: string) => document.getElementById(id) as Element;

export const create = <Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]> = {},
) => Object.assign(document.createElement(tag), properties);

export type State = 'loading' | 'ended' | 'gone' | 'offline' | 'locked' | 'damaged' | 'photo-type' | 'open';

/** Shows the parts of the page that belong to a state, and hides those of the others. */
export function show(state: State): void {
  for (const part of document.querySelectorAll<HTMLElement>('[data-state]')) part.hidden = part.dataset.state !== state;
}

const STATE_BY_STATUS: Record<number, State> = { 401: 'ended', 404: 'gone' };

export const showRefusal = (status: number): void => show(STATE_BY_STATUS[status] ?? 'offline');
