import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { printable, type Terminal } from './terminal';

/** A download that breaks off leaves no file that could pass for a whole one. */
export async function saveAs(file: string, content: Readable): Promise<void> {
  const partial = `${file}.partial`;
  try {
    await pipeline(content, createWriteStream(partial));
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

async function* neutralized(text: AsyncIterable<string>) {
  for await (const chunk of text) yield printable(chunk);
}

/** Sends text to standard output: unchanged into a file or pipe, and made safe for a screen. */
export async function passThrough(content: Readable, { stdout }: Terminal): Promise<void> {
  await pipeline(stdout.isTTY ? neutralized(content.setEncoding('utf8')) : content, stdout, { end: false });
}
