import { describe, expect, it } from 'vitest';

import { adminCommandFor, scratchFiles } from '../../../../test/admin-command';
import { samplePdf } from '../../../../test/documents';
import { testServer } from '../../../../test/harness';
import { MANUAL_LINK, pdfOf, publishManual } from '../../../../test/manuals';

const CAMRY = ['--make', 'Toyota', '--model', 'Camry', '--year-from', '2016', '--title', 'Owner’s Manual'];

const desk = async () => {
  const run = await adminCommandFor(await testServer());
  return (...args) => run('manuals', ...args);
};

describe('admin manuals', () => {
  it('adds, corrects, lists and removes', async () => {
    const manuals = await desk();
    const file = (await scratchFiles({ 'camry.pdf': samplePdf() }))('camry.pdf');
    const { id, sizeBytes } = (await manuals('add', ...CAMRY, '--file', file, '--json')).json();
    expect(sizeBytes).toBe(1024);
    await manuals('correct', id, '--year-to', '2018', '--link', MANUAL_LINK);
    expect((await manuals('list')).stdout).toMatch(/2016-2018 Toyota Camry .* no: a link/);
    await manuals('remove', id);
    expect((await manuals('list', '--json')).json()).toEqual([]);
    expect(await manuals('add', ...CAMRY)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('link or a PDF'),
    });
  });

  it('searches a manual, or says why it can’t', async () => {
    const server = await testServer();
    const run = await adminCommandFor(server);
    const pdf = await pdfOf(['Engine\nCheck the oil.', 'Malfunction indicator lamp\nSee a dealer.']);
    const { id } = await publishManual(server.admin, {}, pdf);
    const link = await publishManual(server.admin, { title: 'Link' });
    await server.background.runJobs();
    expect((await run('manuals', 'search', id, 'check engine light', 'xylophone', '--json')).json()).toEqual([
      {
        question: 'check engine light',
        hits: [
          { page: 2, section: 'Malfunction indicator lamp' },
          { page: 1, section: 'Engine' },
        ],
      },
      { question: 'xylophone', hits: [] },
    ]);
    expect((await run('manuals', 'search', id, 'xylophone')).stdout).toContain('Nothing found');
    expect((await run('manuals', 'search', link.id, 'oil')).exitCode).not.toBe(0);
  });

  it('imports a folder, skips the rows that it can’t take, and is safe to run twice', async () => {
    const manuals = await desk();
    const index = [
      'Make;Model;Year from;Year to;Title;Kind;File;URL',
      'Toyota;Camry;2015;2017;Owner’s Manual;Owner’s manual;pdfs\\camry.pdf;',
      `Tesla;3;2022;;Guide;;;${MANUAL_LINK}`,
      'Ford;F-150;2020;;Lost;;missing.pdf;',
      'Ford;F-150;2020;;Private;;../private.pdf;',
      `Ford;F-150;soon;;Undated;;;${MANUAL_LINK}`,
    ].join('\r\n');
    const files = { 'in/index.csv': index, 'in/pdfs/camry.pdf': samplePdf(), 'private.pdf': samplePdf() };
    const folder = (await scratchFiles(files))('in');

    const { exitCode, stdout } = await manuals('import', folder);
    expect(exitCode).toBe(7);
    expect(stdout).toMatch(/2 added, 0 updated, 0 unchanged, 3 skipped/);
    expect(stdout).toMatch(/4 +Lost .*missing\.pdf[^]*5 +Private .*outside[^]*6 +Undated .*yearFrom/);
    expect((await manuals('import', folder)).stdout).toMatch(/0 added, 0 updated, 2 unchanged/);
  });

  it('reads a range of years, and keeps the first of two rows for one manual', async () => {
    const manuals = await desk();
    const index = `Make,Model,Years,Title,Link
      Ford,F-150,2021–2023,Owner’s Manual,${MANUAL_LINK}
      FORD,F150,2021 - 2023,Owner's manual,https://example.com/other`;
    const { stdout } = await manuals('import', (await scratchFiles({ 'index.csv': index }))());
    expect(stdout).toMatch(/1 added.*1 skipped[^]*Line 2 has the same/);
    expect((await manuals('list', '--json')).json()).toMatchObject([
      { yearFrom: 2021, yearTo: 2023, url: MANUAL_LINK },
    ]);
  });

  it('skips rows that a spreadsheet damaged', async () => {
    const manuals = await desk();
    const rows = ['Citro\ufffdn,C4', 'Ford,#N/A', 'Saab,3-Sep', 'Saab,9-3'].map(
      (name) => `${name},2010,Guide,${MANUAL_LINK}`,
    );
    const index = ['Make,Model,Year,Title,Link', ...rows].join('\n');
    expect((await manuals('import', (await scratchFiles({ 'index.csv': index }))())).stdout).toMatch(
      /1 added.*3 skipped/,
    );
  });

  it('names what an index lacks, and takes the option that it suggests', async () => {
    const manuals = await desk();
    expect((await manuals('import', (await scratchFiles())())).stderr).toContain('has no index.csv');
    const folder = (
      await scratchFiles({ 'index.csv': `make,model,MY,title,url\nKia,Soul,2020.0,Quick\u00a0guide,${MANUAL_LINK}` })
    )();
    expect(await manuals('import', folder)).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('yearFrom') });
    await manuals('import', folder, '--column', 'yearFrom=MY');
    expect((await manuals('list', '--json')).json()).toMatchObject([{ yearFrom: 2020, title: 'Quick guide' }]);
  });

  it('corrects a maker’s page', async () => {
    const manuals = await desk();
    await manuals('makers', 'set', 'VW', MANUAL_LINK);
    expect((await manuals('makers', 'list')).stdout).toMatch(/Volkswagen +operator +https:\/\/example/);
    await manuals('makers', 'restore', 'Volkswagen');
    expect((await manuals('makers', 'list')).stdout).toMatch(/Volkswagen +bundled/);
  });
});
