export const returnUrl = (route: string): string => new URL(route, window.location.origin).href;

/** The whole tab goes to the page, since a popup can be blocked. The route at `returnUrl` takes the answer. */
export async function visitHostedPage(url: string): Promise<null> {
  window.location.assign(url);
  return null;
}
