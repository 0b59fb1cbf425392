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

/** Shows the button that opens a sheet. */
export function addSheet(id: string, onOpen: () => void): HTMLDialogElement {
  const sheet = byId<HTMLDialogElement>(id);
  sheet.onclick = ({ target }) => void (target === sheet && sheet.close());
  byId(`close-${id}`).onclick = () => sheet.close();
  const button = byId(`open-${id}`);
  button.hidden = false;
  button.onclick = () => {
    sheet.showModal();
    onOpen();
  };
  return sheet;
}

/** A row of a sheet: a title, and the page that it leads to. */
export function pageButton(title: string, page: number, onclick: () => void): HTMLButtonElement {
  const button = create('button', { className: 'entry', onclick });
  button.append(
    create('span', { className: 'entry-title', textContent: title }),
    create('span', { className: 'entry-page', textContent: String(page) }),
  );
  return button;
}
