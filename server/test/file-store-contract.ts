import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { expect, it } from 'vitest';

import { type FileStore, MissingFile } from '../src/providers/files/file-store';
import { storedFileIds } from './documents';

/** What every file store must do. `open` gives an empty one. */
export function fileStoreContract(open: () => Promise<FileStore>) {
  it.each([0, 1, 6 * 1024 * 1024])('returns %i bytes as they were given, whole or streamed', async (size) => {
    const files = await open();
    const bytes = randomBytes(size);
    for (const content of [bytes, Readable.from([bytes.subarray(0, 10), bytes.subarray(10)])]) {
      const id = randomUUID();
      await files.put(id, content);
      expect((await buffer(await files.read(id))).equals(bytes)).toBe(true);
    }
  });

  it('reads a range, both ends included', async () => {
    const files = await open();
    await files.put('digits', Buffer.from('0123456789'));
    const read = async (start: number, end: number) => String(await buffer(await files.read('digits', { start, end })));
    expect([await read(0, 0), await read(2, 5), await read(9, 9)]).toEqual(['0', '2345', '9']);
  });

  it('lists what it holds, and removes a file any number of times', async () => {
    const files = await open();
    for (const id of ['kept', 'gone']) await files.put(id, Buffer.from(id));
    for (let time = 0; time < 2; time++) await files.remove('gone');
    expect(await storedFileIds({ files })).toEqual(['kept']);
    await expect(files.read('gone')).rejects.toBeInstanceOf(MissingFile);
  });

  it('keeps nothing of a stream that breaks', async () => {
    const files = await open();
    async function* breaking() {
      yield Buffer.from('half');
      throw new Error('cut off');
    }
    await expect(files.put('broken', Readable.from(breaking()))).rejects.toThrow('cut off');
    expect(await storedFileIds({ files })).toEqual([]);
  });
}
