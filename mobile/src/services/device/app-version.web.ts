/** Delays precaching, so that it doesn't compete with the first screen's requests. */
const INSTALL_DELAY_MS = 1000;

/**
 * Installs the service worker. A new version waits until every tab of the old one has closed, or the owner
 * switches over, so that a page never mixes two versions' files or reloads under a half-filled form.
 */
export function watchForNewVersion(onReady: (switchOver: () => void) => void): (() => void) | undefined {
  if (__DEV__ || !('serviceWorker' in navigator)) return undefined;
  const { serviceWorker } = navigator;

  function offer(worker: ServiceWorker | null) {
    if (!serviceWorker.controller || worker?.state !== 'installed') return;
    onReady(() => {
      // Another tab has already switched.
      if (worker.state !== 'installed') return window.location.reload();
      serviceWorker.addEventListener('controllerchange', () => window.location.reload());
      worker.postMessage({ type: 'SKIP_WAITING' });
    });
  }

  async function install() {
    const registration = await serviceWorker.register('/service-worker.js');
    const follow = ({ installing } = registration) =>
      installing?.addEventListener('statechange', () => offer(installing));
    offer(registration.waiting);
    follow();
    registration.addEventListener('updatefound', () => follow());
    document.addEventListener('visibilitychange', () => void registration.update().catch(() => undefined));
  }

  // Where workers are refused, the app still runs online.
  const timer = setTimeout(() => void install().catch(() => undefined), INSTALL_DELAY_MS);
  return () => clearTimeout(timer);
}
