/** A fault in the environment that the operator must correct. Its message is printed without a stack trace. */
export class StartupError extends Error {}
