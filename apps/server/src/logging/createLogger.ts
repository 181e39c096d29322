import { pino, stdSerializers, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { redactError, redactText } from './redaction.ts';

/** Saves a system call for each request. The buffer is also flushed when the process exits. */
const BUFFER_OPTIONS = { sync: false, minLength: 4096, periodicFlush: 100 };

/** Creates a logger that writes JSON lines without secrets or personal data, by default to standard output. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      formatters: { level: (label) => ({ level: label }) },
      serializers: {
        err: (error: unknown) => stdSerializers.err(redactError(error)),
        msg: (message: unknown) => redactText(String(message)),
      },
      hooks: {
        // Without a message, pino would copy the one of the error before it is redacted.
        logMethod([fields, message = ''], writeLog) {
          writeLog.call(this, fields, message);
        },
      },
      // Fastify and its WebSocket plugin log the raw URL under these keys.
      redact: { paths: ['req', 'path'], remove: true },
    },
    destination ?? pino.destination(BUFFER_OPTIONS),
  );
}
