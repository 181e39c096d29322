import { pino, stdSerializers, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { redactError, redactText } from './redaction.ts';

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
      // Fastify and its WebSocket plugin log the raw URL under these keys.
      redact: { paths: ['req', 'path'], remove: true },
    },
    destination,
  );
}
