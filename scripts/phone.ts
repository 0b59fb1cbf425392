// Runs the sandbox and Expo's dev server side by side. Stopping either stops both.
import { networkInterfaces } from 'node:os';

import getPort from 'get-port';

import { startExpo, startSandbox, stopTogether } from './dev-servers';
import { phoneSettings } from './phone-settings';
import { inRoot } from './run.mjs';

/** Containers' bridges and VPN tunnels, which a phone can't reach. */
const VIRTUAL = /^(docker|br-|veth|vmnet|vbox|utun|tun|vEthernet)/;

const address =
  process.env.PHONE_HOST ??
  Object.entries(networkInterfaces())
    .flatMap(([name, addresses = []]) => (VIRTUAL.test(name) ? [] : addresses))
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;

if (!address) {
  console.error('This machine is on no network. Join the phone’s Wi-Fi, or set PHONE_HOST to this machine’s address.');
  process.exit(1);
}

const expoPort = await getPort({ port: 8081 });
const settings = phoneSettings(address, Number(process.env.PORT ?? 3000), expoPort);
// For a simulator, or a phone on a cable, nothing needs to be open to the network.
const reach = address === '127.0.0.1' ? '--localhost' : '--lan';

stopTogether(
  startSandbox([inRoot('dist/cli.js')], settings.server),
  startExpo(['--go', reach, '--port', String(expoPort)], settings.expo),
);
