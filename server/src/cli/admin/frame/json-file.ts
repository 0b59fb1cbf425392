import { readFile } from 'node:fs/promises';

import { Failure } from './failure';

export async function readJsonFile(file: string): Promise<object> {
  // Unlike `readFile`, the decoder drops the byte-order mark that Windows programs write.
  const text = new TextDecoder().decode(await readFile(file));
  try {
    return JSON.parse(text) as object;
  } catch (error) {
    throw new Failure('usage', `${file} is not JSON: ${(error as Error).message}`);
  }
}
