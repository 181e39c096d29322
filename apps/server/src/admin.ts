import { connectProductionDependencies } from './adapters/productionDependencies.ts';
import { createAdminProgram } from './cli/adminProgram.ts';
import { parseConfig } from './config.ts';
import { runEntryPoint } from './runEntryPoint.ts';

await runEntryPoint(async () => {
  await createAdminProgram(() => connectProductionDependencies(parseConfig(process.env))).parseAsync();
});
