import { BlockList, isIPv4 } from 'node:net';

import { isLoopback } from './app-urls';
import type { Settings } from './settings';

const PRIVATE_NETWORKS = { '10.0.0.0': 8, '172.16.0.0': 12, '192.168.0.0': 16, '100.64.0.0': 10, '169.254.0.0': 16 };

function isOnLocalNetwork(url: string): boolean {
  const networks = new BlockList();
  for (const [network, bits] of Object.entries(PRIVATE_NETWORKS)) networks.addSubnet(network, bits);
  const { hostname } = new URL(url);
  return isLoopback(url) || hostname.endsWith('.local') || (isIPv4(hostname) && networks.check(hostname));
}

const listensOnLoopback = ({ host }: Settings) => ['127.0.0.1', 'localhost', '::1'].includes(host);

/** Requests carry passwords and tokens, so only a sandbox on a local network may use plain HTTP. */
export function refusePlainHttpInPublic(settings: Settings): void {
  const { mode, publicUrl, host } = settings;
  if (publicUrl.startsWith('https:')) return;
  const contained =
    mode === 'sandbox' ? isOnLocalNetwork(publicUrl) : isLoopback(publicUrl) && listensOnLoopback(settings);
  if (contained) return;
  throw new Error(
    `Refusing to serve plain HTTP to other machines (HOST is ${host}, PUBLIC_URL is ${publicUrl}).\n` +
      'Put a TLS proxy in front, and set PUBLIC_URL to its https:// address.',
  );
}

/** Without this, every owner would seem to come from the proxy's address, and share its limits. */
export const lacksTrustedProxy = (settings: Settings): boolean =>
  settings.publicUrl.startsWith('https:') && settings.trustedProxies.length === 0;
