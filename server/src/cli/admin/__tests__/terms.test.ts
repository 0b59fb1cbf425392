import { expect, test } from 'vitest';

import { adminCommandFor, scratchFiles } from '../../../../test/admin-command';
import { testServer } from '../../../../test/harness';

test('the rows that `show` prints can be edited, sent back and restored', async () => {
  const run = await adminCommandFor(await testServer());
  const bundled = (await run('terms', 'show', 'Land Rover')).json();
  const edited = { ...bundled, terms: [{ ...bundled.terms[0], months: 54 }] };
  const pathOf = await scratchFiles({ 'edited.json': JSON.stringify(edited), 'broken.json': '{' });

  expect((await run('terms', 'replace', 'Land Rover', pathOf('broken.json'))).stderr).toContain('is not JSON');
  expect((await run('terms', 'replace', 'Land Rover', pathOf('edited.json'))).exitCode).toBe(0);
  expect((await run('terms', 'show', 'land-rover')).json()).toEqual({ ...edited, source: 'operator' });
  expect((await run('terms', 'restore', 'Land Rover', '--json')).json()).toEqual(bundled);
});
