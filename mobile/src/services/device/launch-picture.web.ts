/** Leaves out the screens behind this one, and passing messages. */
function copyVisible(node: Node): Node[] {
  if (!(node instanceof Element)) return [node.cloneNode()];
  const { display, visibility } = getComputedStyle(node);
  if (display === 'none' || visibility === 'hidden' || node.matches('[role="status"]')) return [];
  const copy = node.cloneNode() as Element;
  copy.append(...[...node.childNodes].flatMap(copyVisible));
  return [copy];
}

/** The screen as it stands, for `index.html` to show while the app next starts. A scrolled one gives none. */
export function takeLaunchPicture(): object | undefined {
  if ([...document.querySelectorAll('#root *')].some(({ scrollTop }) => scrollTop > 0)) return undefined;
  const style = document.createElement('style');
  style.textContent = [...document.styleSheets]
    .flatMap(({ cssRules }) => [...cssRules].map(({ cssText }) => cssText))
    .join('');
  const picture = document.createElement('div');
  picture.append(style, ...[...document.querySelectorAll('#root > *')].flatMap(copyVisible));

  const scheme = matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
  const width = `(min-width: ${innerWidth - 1}px) and (max-width: ${innerWidth + 1}px)`;
  return { html: picture.innerHTML, media: `${width} and (prefers-color-scheme: ${scheme})` };
}
