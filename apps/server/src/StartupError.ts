/** A fault in the environment that the operator must correct. Its message is printed without a stack trace. */
export class StartupError extends Error {}

export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
