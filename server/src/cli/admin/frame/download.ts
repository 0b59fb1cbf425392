import { createReadStream } from 'node:fs';
import { mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { CommandContext } from './action';
import type { Download } from './client';
import { printable, type Terminal } from './terminal';

/** A download that breaks off leaves no file, and doesn't replace an existing one. */
export async function saveAs(file: string, download: Download): Promise<void> {
  const partial = `${file}.partial`;
  try {
    await writeFile(partial, download);
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

async function* escaped(text: AsyncIterable<string>) {
  for await (const chunk of text) yield printable(chunk);
}

/** Prints nothing until the download is complete. Control characters are escaped on a screen only. */
async function print(download: Download, { stdout }: Terminal): Promise<void> {
  const folder = await mkdtemp(path.join(tmpdir(), 'warranty-garage-'));
  const file = path.join(folder, 'export');
  try {
    await writeFile(file, download);
    const content = stdout.isTTY ? escaped(createReadStream(file, 'utf8')) : createReadStream(file);
    await pipeline(content, stdout, { end: false });
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** Writes an export to the file `out`, or else to standard output. */
export async function writeExport({ show, terminal }: CommandContext, download: Download, out?: string): Promise<void> {
  if (!out) return print(download, terminal);
  await saveAs(out, download);
  show({ file: out }, `Saved ${out}.`);
}
