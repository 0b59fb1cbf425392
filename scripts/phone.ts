// Runs the sandbox and Expo's dev server side by side. Stopping either stops both.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';

import getPort from 'get-port';

import { inRoot } from './build/part';
import { phoneSettings } from './phone-settings';
import { EXPO_ENV } from './run.mjs';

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
const expoCli = createRequire(inRoot('mobile/package.json')).resolve('expo/bin/cli');
// For a simulator, or a phone on a cable, nothing needs to be open to the network.
const reach = address === '127.0.0.1' ? '--localhost' : '--lan';

const children = [
  spawn(process.execPath, [inRoot('dist/cli.js'), 'serve', '--sandbox'], {
    env: { ...process.env, ...settings.server },
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
  spawn(process.execPath, [expoCli, 'start', '--go', reach, '--port', String(expoPort)], {
    cwd: inRoot('mobile'),
    env: { ...process.env, ...EXPO_ENV, ...settings.expo },
    stdio: 'inherit',
  }),
];

const stopAll = () => children.forEach((child) => child.kill());
process.on('SIGINT', stopAll).on('SIGTERM', stopAll);
for (const child of children) {
  child.on('exit', (code) => {
    process.exitCode ??= code ?? 0;
    stopAll();
  });
}
