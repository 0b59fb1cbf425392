import { stat } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import { SingleBar } from 'cli-progress';

import { type ImportKind, MAX_IMPORT_BYTES, TOO_LARGE } from '../../../services/imports/options';
import { type ImportEvent, PROGRESS_TYPE } from '../../../services/imports/progress';
import type { ImportReport } from '../../../services/imports/report';
import { type CommandContext, Failure, fileForm } from '../frame';
import { kindOfStatus } from '../frame/failure';
import { count } from '../frame/values';
import { reportText } from './report-text';

type ShowProgress = (step: string, done: number, total: number, unit: string) => void;

/** Drawn only on a TTY, so that scripts get no noise. */
function progressBar({ terminal }: CommandContext) {
  const bar = new SingleBar({
    stream: terminal.stderr,
    format: '{step} [{bar}] {counts}',
    barsize: 30,
    clearOnComplete: true,
  });
  bar.start(1, 0, { step: 'sending  ', counts: '' });
  const show: ShowProgress = (step, done, total, unit) => {
    const counts = `${count(done)}${total ? ` of ${count(total)}` : ''} ${unit}`;
    bar.update(total ? done / total : 0, { step: step.padEnd('comparing'.length), counts });
  };
  return { show, stop: () => bar.stop() };
}

async function finalReport(lines: Readable, show: ShowProgress): Promise<ImportReport> {
  for await (const line of createInterface({ input: lines })) {
    const event = JSON.parse(line) as ImportEvent;
    if ('report' in event) return event.report;
    if ('problem' in event) throw new Failure(kindOfStatus(event.problem.status), event.problem.detail, event.problem);
    show(event.progress.step, event.progress.done, event.progress.total, 'rows');
  }
  throw new Failure('server', 'The server stopped before the import had finished. It is safe to run it again.');
}

export async function importFile(
  context: CommandContext,
  kind: ImportKind,
  file: string,
  options: object,
): Promise<void> {
  const { size } = await stat(file);
  if (size > MAX_IMPORT_BYTES) throw new Failure('refused', TOO_LARGE);
  const bar = progressBar(context);
  const send = async () =>
    context.api.stream({
      method: 'POST',
      url: `/imports/${kind}`,
      params: options,
      paramsSerializer: { indexes: null },
      headers: { accept: PROGRESS_TYPE },
      data: await fileForm(file),
      onUploadProgress: ({ loaded }) => bar.show('sending', Math.min(loaded, size) / 1024, size / 1024, 'kB'),
    });
  const report = await send()
    .then((lines) => finalReport(lines, bar.show))
    .finally(bar.stop);
  context.show(report, reportText(report));
  if (report.skipped > 0) context.exitAs(report.outcome === 'refused' ? 'refused' : 'partial');
}
