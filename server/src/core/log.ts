import { destination, type Logger, pino, stdSerializers } from 'pino';

import type { Settings } from './settings';

/** Libraries attach requests, rows and URLs to their errors, so only these fields are logged. */
function describeError(error: Error) {
  const { type, message, code, stack } = stdSerializers.err(error) as ReturnType<typeof stdSerializers.err> & {
    code?: string;
  };
  return { type, message, code, stack };
}

/** JSON lines on standard output. They are written in batches, off the request's path, and flushed at exit. */
export const createLog = ({ logLevel }: Settings): Logger =>
  pino({ level: logLevel, serializers: { err: describeError } }, destination({ sync: false }));
