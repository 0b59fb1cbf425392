import { readFile } from 'node:fs/promises';

import { Failure } from './failure';

export async function readJsonFile(file: string): Promise<object> {
  const text = await readFile(file, 'utf8');
  try {
    return JSON.parse(text) as object;
  } catch (error) {
    throw new Failure('usage', `${file} is not JSON: ${(error as Error).message}`);
  }
}
