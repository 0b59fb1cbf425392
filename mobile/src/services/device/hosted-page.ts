import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

/** The redirect URI by which a hosted page returns to one of the app's routes. */
export const returnUrl = (route: string): string => Linking.createURL(route);

/** Opens a sign-in or consent page. Gives the query that it came back with, or null if the owner closed it. */
export async function visitHostedPage(url: string, returnTo: string): Promise<Record<string, unknown> | null> {
  // An ephemeral session shares no cookies with Safari, so iOS doesn't ask for permission first.
  const result = await WebBrowser.openAuthSessionAsync(url, returnTo, { preferEphemeralSession: true });
  return result.type === 'success' ? Object.fromEntries(new URL(result.url).searchParams) : null;
}
