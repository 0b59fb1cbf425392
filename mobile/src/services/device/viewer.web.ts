import type { Viewable } from './viewer';

/** The tab opens before its address is known, since a browser blocks one that opens long after the tap. */
export async function view(target: Viewable | Promise<Viewable>): Promise<void> {
  const tab = window.open();
  if (tab) tab.opener = null;
  try {
    const viewable = await target;
    (tab ?? window).location.assign('url' in viewable ? viewable.url : viewable.uri);
  } catch (error) {
    tab?.close();
    throw error;
  }
}
