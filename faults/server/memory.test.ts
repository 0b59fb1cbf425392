import { openAsBlob, readFileSync } from 'node:fs';

import { expect, it } from 'vitest';

import { scratchFiles } from '../../server/test/admin-command';
import { accepted } from '../../server/test/contracts';
import { documentForm, PLACE, uploadDocument } from '../../server/test/documents';
import { emptyStores } from '../../server/test/harness';
import { PHOTO_BURSTS } from '../../server/test/large-photos';
import { pdfOf } from '../../server/test/manuals';
import { addAsset } from '../../server/test/owners';
import { CLI, until } from '../../server/test/process';
import { runningServer, signUp } from './deployment';

const CAP_MB = 500;

const procFile = (pid: number, name: string) => readFileSync(`/proc/${pid}/${name}`, 'utf8');

/** The kernel refuses this server any memory past the cap. An owner's manual is waiting to be read. */
async function cappedServer() {
  const command = ['prlimit', `--data=${CAP_MB * 1024 * 1024}`, process.execPath, CLI];
  const { url, pid } = await runningServer(await emptyStores(), { command });
  const owner = await signUp(url);
  const asset = await addAsset(owner);
  const file = await pdfOf(Array.from({ length: 400 }, (_, page) => `Chapter ${page}\nCheck the tires every month.`));
  const manual = accepted(await uploadDocument(owner, asset.id, { category: 'manual', file }));
  async function textState() {
    const { url: link } = accepted(await owner.post('/file-links', { kind: 'document', id: manual.id }));
    const authorization = `Bearer ${new URLSearchParams(new URL(link).hash.slice(1)).get('link')}`;
    const read = async () => accepted(await owner.get('/linked-file', { authorization })).textState;
    await until('the manual to be read', async () => (await read()) !== 'pending');
    return read();
  }
  return { pid, owner, asset, textState };
}

it.for(PHOTO_BURSTS)(
  `takes $name at once in ${CAP_MB} MB, and reads a manual meanwhile`,
  async (burst, { annotate }) => {
    const photo = await openAsBlob((await scratchFiles({ photo: await burst.make() }))('photo'));
    const { pid, owner, asset, textState } = await cappedServer();
    const form = documentForm({ file: null });
    form.set('file', photo);
    const upload = async () => accepted(await owner.post(`/assets/${asset.id}/documents`, form));
    const stored = await Promise.all(Array.from({ length: burst.count }, upload));

    expect(Math.max(...stored.map(({ sizeBytes }) => sizeBytes))).toBeLessThan(photo.size);
    expect((await owner.get(`/documents/${stored[0].id}/file`)).bytes.includes(PLACE)).toBe(false);
    expect(await textState()).toBe('ready');
    const peakMb = Number(/VmHWM:\s+(\d+)/.exec(procFile(pid, 'status'))![1]) / 1024;
    await annotate(`${photo.size} bytes each, and a peak of ${Math.round(peakMb)} MB`);
    expect(peakMb).toBeLessThan(CAP_MB);
  },
);

it('reads a manual again if the system kills its reader', async () => {
  const { pid, textState } = await cappedServer();
  const readerPid = () => parseInt(procFile(pid, `task/${pid}/children`));
  await until('the reader to start', readerPid);
  process.kill(readerPid(), 'SIGKILL');
  expect(await textState()).toBe('ready');
});
