// Installs the package in an empty folder outside the checkout, and uses it as an operator would.
// `npm run test:package` packs a tarball. Name one to install it instead, or `git` for this repository's last commit.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { ROOT } from '../../scripts/run.mjs';
import { SAMPLE_VIN } from '../sandbox/contracts/samples';
import { clientFor, request } from './client';
import { accepted } from './contracts';
import { samplePhoto, uploadDocument } from './documents';
import { addAsset } from './owners';
import { removeFolder, type ServerProcess, startServer, temporaryFolder, until } from './process';
import { enterThrough } from './sign-in';

const folder = temporaryFolder();
const bin = path.join(folder, 'node_modules/.bin/warranty-garage');

const output = (program: string, args: string[], cwd = folder) =>
  execFileSync(program, args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] }).trim();

function install(source = 'tarball') {
  const pack = () => path.join(folder, output('npm', ['pack', '--silent', '--pack-destination', folder], ROOT));
  const spec = source === 'git' ? `git+${pathToFileURL(ROOT)}` : source === 'tarball' ? pack() : path.resolve(source);
  writeFileSync(path.join(folder, 'package.json'), '{}');
  output('npm', ['install', '--no-audit', '--no-fund', '--loglevel=error', spec]);
}

/** The page, and every script that it names. */
async function checkPage(url: string, page: string) {
  const html: string = accepted(await request(url, 'GET', page));
  const scripts = [...html.matchAll(/<script[^>]* src="([^"]+)"/g)].map(([, src]) => src!);
  assert.ok(scripts.length > 0, `${page} names no script`);
  for (const src of scripts) {
    assert.match(String((await request(url, 'GET', src)).headers['content-type']), /javascript/, src);
  }
}

async function useSandbox({ url }: ServerProcess) {
  for (const page of ['/', '/reader']) await checkPage(url, page);
  accepted(await request(url, 'GET', '/reader/pdf.worker.js'));
  accepted(await request(url, 'GET', '/api/docs'));

  const owner = clientFor(url, (await enterThrough(url, 'create-account')).token);
  const { year, make, model } = accepted(await owner.get(`/vin/${SAMPLE_VIN}/decode`));
  assert.deepEqual([year, make, model], [2025, 'Toyota', 'Camry']);
  const { id: assetId } = await addAsset(owner, { vin: SAMPLE_VIN });
  const [sample] = accepted(await owner.get('/sandbox/contracts'));
  const contract = accepted(await owner.post('/contracts/link', { ...sample, assetId }));

  const copy = (await owner.get(`/contracts/${contract.id}/copy`)).bytes;
  const manual = accepted(await uploadDocument(owner, assetId, { category: 'manual', file: copy }));
  const text = async () => (await owner.get(`/documents/${manual.id}/text`)).bytes;
  await until('the text of a PDF', async () => (await text()).includes(sample.contractNumber));
  const page = accepted(await owner.get(`/documents/${manual.id}/pages/1`));
  assert.match(Buffer.from(page.image, 'base64').toString('latin1', 0, 12), /^RIFF.{4}WEBP$/s);
  assert.ok(page.words.length > 0, 'A page’s image has no words');

  const photo = accepted(await uploadDocument(owner, assetId, { category: 'claim_photo', file: await samplePhoto() }));
  const report = { lossDate: contract.startDate, odometerKm: 30_000, description: 'The transmission slips in second.' };
  const claim = accepted(
    await owner.post(`/contracts/${contract.id}/claims`, {
      ...report,
      facility: 'Hill Street Motors',
      photoIds: [photo.id],
    }),
  );
  output(bin, ['admin', '--sandbox', 'claims', 'approve', claim.claimNumber, '--amount', '450']);
  assert.equal(accepted(await owner.get(`/claims/${claim.id}`)).status, 'approved');
  assert.match(output(bin, ['backup', '--sandbox', 'backup']), /^Copied \d+ rows/);
}

try {
  install(process.argv[2]);
  const DATA_DIR = path.join(folder, 'data-sandbox');
  const server = await startServer({ DATA_DIR }, { sandbox: true, command: [bin], cwd: folder });
  await useSandbox(server);
  assert.equal(await server.stop(), 0);
  console.log(`The installed package works on Node ${output('node', ['--version'])}.`);
} finally {
  removeFolder(folder);
}
