// Prints the real server's OpenAPI document. The screen tests check their canned replies against it.
import { readSettings } from '../src/core/settings';
import { openServer } from '../src/server';
import { removeFolder, temporaryFolder } from './process';

const DATA_DIR = temporaryFolder();
const { app, close } = await openServer(readSettings({ DATA_DIR, LOG_LEVEL: 'error' }, 'stand-in'));
await app.ready();
console.log(JSON.stringify(app.swagger()));
await close();
removeFolder(DATA_DIR);
