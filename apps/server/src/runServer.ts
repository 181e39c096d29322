import { createApp } from './app.ts';
import type { Config } from './config.ts';
import type { ConnectedDependencies } from './dependencies.ts';
import { startJobs } from './startJobs.ts';

/** Below the 30 seconds after which orchestrators usually send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Serves requests and runs the jobs until SIGTERM or SIGINT, then drains both and disconnects. */
export async function runServer(
  dependencies: ConnectedDependencies & { errorReporter: { flush(): Promise<unknown> } },
  config: Pick<Config, 'HOST' | 'PORT'>,
): Promise<void> {
  const { logger, errorReporter } = dependencies;

  function exitWithError(error: unknown): void {
    errorReporter.report(error, { isFatal: 'true' });
    void errorReporter.flush().finally(() => process.exit(1));
  }
  process.on('uncaughtException', exitWithError);
  const stopSignal = Promise.withResolvers();
  // npm forwards a signal that the terminal also sends to this process, so one may arrive twice.
  process.on('SIGTERM', stopSignal.resolve).on('SIGINT', stopSignal.resolve);

  const app = await createApp(dependencies);
  const scheduler = await startJobs(dependencies);
  await app.listen({ host: config.HOST, port: config.PORT });
  scheduler.start();

  await stopSignal.promise;
  logger.info('Shutting down');
  setTimeout(
    () => exitWithError(new Error(`Shutdown took more than ${SHUTDOWN_TIMEOUT_MS} ms`)),
    SHUTDOWN_TIMEOUT_MS,
  ).unref();
  await Promise.all([app.close(), scheduler.stop()]);
  await dependencies.disconnect();
}
