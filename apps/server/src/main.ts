import { connectProductionDependencies } from './adapters/productionDependencies.ts';
import { createApp } from './app.ts';
import { parseConfig } from './config.ts';
import { startJobs } from './startJobs.ts';
import { runEntryPoint } from './StartupError.ts';

/** Below the 30 seconds after which orchestrators usually send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

await runEntryPoint(async () => {
  const config = parseConfig(process.env);
  const dependencies = await connectProductionDependencies(config);
  const { logger, errorReporter } = dependencies;
  if (!config.FCM_CREDENTIALS_FILE)
    logger.warn('FCM_CREDENTIALS_FILE is not set: push notifications are off');
  if (!config.TURN_URLS) logger.warn('TURN_URLS is not set: calls connect only within one network');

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
});
