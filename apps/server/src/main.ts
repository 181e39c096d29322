import { connectProductionDependencies } from './adapters/productionDependencies.ts';
import { parseConfig } from './config.ts';
import { runEntryPoint } from './runEntryPoint.ts';
import { runServer } from './runServer.ts';

await runEntryPoint(async () => {
  const config = parseConfig(process.env);
  const dependencies = await connectProductionDependencies(config);
  const { logger } = dependencies;
  if (!config.FCM_CREDENTIALS_FILE) {
    logger.warn('FCM_CREDENTIALS_FILE is not set: push notifications are off');
  }
  if (!config.TURN_URLS) logger.warn('TURN_URLS is not set: calls connect only within one network');

  await runServer(dependencies, config);
});
