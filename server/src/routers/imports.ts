import { PassThrough } from 'node:stream';

import type { FastifyReply, FastifyRequest } from 'fastify';

import { outageOf } from '../core/outages';
import { Problem } from '../core/problems';
import type { Api, Router } from '../core/module';
import { requiredFile, withUpload } from '../core/upload';
import { type ImportKind, importOptionsSchema, MAX_IMPORT_BYTES, TOO_LARGE } from '../services/imports/options';
import { type ImportEvent, newProgressCounter, PROGRESS_TYPE, readProgress } from '../services/imports/progress';
import { describeError, type ImportReport, importReportSchema } from '../services/imports/report';
import { type ImportRequest, runImport } from '../services/imports/run-import';

const PROGRESS_EVERY_MS = 200;
const QUIET_AFTER_MS = 1000;
const ERRORS_IN_DETAIL = 10;
const FORM_OVERHEAD_BYTES = 1024 * 1024;

const SUMMARIES: Record<ImportKind, string> = {
  contracts: 'Import contracts from a CSV or XLSX file',
  claims: 'Import claim updates from a CSV or XLSX file',
};

const DESCRIPTION =
  'Send the file as the part `file`. These options may be form fields or query parameters: ' +
  `${Object.keys(importOptionsSchema.shape).join(', ')}. ` +
  `With \`Accept: ${PROGRESS_TYPE}\` the reply is a line of JSON for each step, ending in \`report\` or \`problem\`.`;

function refusal({ errors, skipped, rows }: ImportReport): Problem {
  const causes = errors.slice(0, ERRORS_IN_DETAIL).map(describeError).join(' ');
  return new Problem(400, 'import_refused', `Nothing was written: ${skipped} of ${rows} rows have errors. ${causes}`, {
    errors: errors.map((error) => ({ ...error, field: 'file' })),
  });
}

function lastEvent(error: Error, { log }: FastifyRequest, signal: AbortSignal): ImportEvent {
  if (error instanceof Problem) return { problem: { status: error.status, code: error.code, detail: error.message } };
  if (!signal.aborted) log.error({ err: error }, 'import failed');
  const { status, code } = outageOf(error) ?? { status: 500, code: 'internal_error' };
  const detail = `The import stopped part way (${code.replace('_', ' ')}). It is safe to run it again.`;
  return { problem: { status, code, detail } };
}

type Run = (signal?: AbortSignal) => Promise<ImportReport>;

/** A client that streams the progress cancels the import by disconnecting. */
async function sendProgress(reply: FastifyReply, counter: ImportRequest['counter'], run: Run): Promise<FastifyReply> {
  const lines = new PassThrough();
  const send = (event: ImportEvent) => lines.write(`${JSON.stringify(event)}\n`);
  const hungUp = new AbortController();
  lines.once('close', () => hungUp.abort());
  void reply.type(PROGRESS_TYPE).header('x-accel-buffering', 'no').send(lines);

  const ticker = setInterval(() => send({ progress: readProgress(counter) }), PROGRESS_EVERY_MS);
  send(
    await run(hungUp.signal).then(
      (report) => ({ report }),
      (error: Error) => lastEvent(error, reply.request, hungUp.signal),
    ),
  );
  clearInterval(ticker);
  lines.end();
  return reply;
}

/** Returns a function that tells whether any other request has come in lately. */
function watchTraffic({ server }: Api): () => boolean {
  let lastRequestAt = -Infinity;
  server.on('request', ({ url }) => {
    if (!url?.includes('/admin/imports/')) lastRequestAt = performance.now();
  });
  return () => performance.now() - lastRequestAt < QUIET_AFTER_MS;
}

export const importRoutes: Router = (api, ctx) => {
  const isServerBusy = watchTraffic(api);
  for (const [kind, summary] of Object.entries(SUMMARIES) as [ImportKind, string][]) {
    const schema = {
      tags: ['Admin: imports'],
      summary,
      description: DESCRIPTION,
      response: { 200: importReportSchema },
    };
    const config = { form: importOptionsSchema, query: importOptionsSchema };
    api.post(`/imports/${kind}`, { schema, config }, (request, reply) => {
      if (Number(request.headers['content-length']) > MAX_IMPORT_BYTES + FORM_OVERHEAD_BYTES) {
        throw new Problem(413, 'too_large', TOO_LARGE);
      }
      return withUpload(ctx, request, MAX_IMPORT_BYTES, async (upload) => {
        const options = importOptionsSchema.parse({ ...(request.query as object), ...upload.fields });
        const [file, counter] = [requiredFile(upload), newProgressCounter()];
        const run: Run = (signal) =>
          runImport(ctx, { kind, actor: request.adminName, file, options, counter, signal, isServerBusy });
        if (request.headers.accept === PROGRESS_TYPE) return sendProgress(reply, counter, run);
        const report = await run();
        if (report.outcome === 'refused') throw refusal(report);
        return report;
      });
    });
  }
};
