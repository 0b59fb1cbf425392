import type { Settings } from './settings';

const PHONE_APP = 'warrantygarage://';
const LOOPBACK_NAMES = ['localhost', '127.0.0.1', '[::1]'];

export const isLoopback = (url: string): boolean => LOOPBACK_NAMES.includes(new URL(url).hostname);

/** The web app's own address. On this machine, people open it under any of its loopback names. */
function webApps({ publicUrl }: Settings): string[] {
  if (!isLoopback(publicUrl)) return [publicUrl];
  return LOOPBACK_NAMES.map((hostname) => Object.assign(new URL(publicUrl), { hostname }).origin);
}

/** Where each allowed build of the app has its routes. Each ends in a slash. */
const appRoots = (settings: Settings) =>
  [PHONE_APP, ...webApps(settings), ...settings.appUrls].map((root) => (root.endsWith('/') ? root : `${root}/`));

/** Whether a browser may be sent to this address: any route of an allowed build of the app. */
export const isAppUrl = (settings: Settings, url: string): boolean =>
  /^[!-~]+$/.test(url) && appRoots(settings).some((root) => url.startsWith(root));

/** Sign-in codes go only to these exact addresses. */
export const signInCallbacks = (settings: Settings): string[] =>
  appRoots(settings).map((root) => `${root}auth-callback`);
