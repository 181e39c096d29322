import { Command, InvalidArgumentError } from 'commander';
import { ApiError } from '../ApiError.ts';
import type { ConnectedDependencies } from '../dependencies.ts';
import { StartupError } from '../StartupError.ts';
import { ADMIN_COMMANDS, type CommandInput } from './adminCommands.ts';

const DEFAULT_LIMIT = 100;

function getLoginName(): string {
  return process.env.SUDO_USER ?? process.env.USER ?? `uid ${process.getuid?.()}`;
}

function parseLimit(value: string): number {
  if (!/^[1-9]\d{0,5}$/.test(value)) throw new InvalidArgumentError('Expected an integer from 1 to 999999.');
  return Number(value);
}

function getCommandInput(command: Command): CommandInput {
  const { operator, note, limit } = command.optsWithGlobals<{
    operator: string;
    note?: string;
    limit: number;
  }>();
  return { operatorName: operator, note, limit, args: command.args, subjectId: command.args[0] ?? '' };
}

/** Adds the operator's commands to `program`. Only a command that runs calls `connect`, so `--help` needs no configuration. */
export function createAdminProgram(
  connect: () => Promise<ConnectedDependencies>,
  program = new Command(),
): Command {
  program
    .name('npm run admin --')
    .description('Eightcount’s operator commands. Each change is written to the audit log.')
    .option('--operator <name>', 'who makes the change', getLoginName())
    .option('--note <text>', 'why, for the audit log; leave out personal data')
    .option('--limit <count>', 'the most entries in a JSON list', parseLimit, DEFAULT_LIMIT)
    .configureHelp({ showGlobalOptions: true })
    .showHelpAfterError();

  for (const { usage, description, run } of ADMIN_COMMANDS) {
    const command = program.command(usage).description(description);
    command.action(async () => {
      const dependencies = await connect();
      try {
        const output = await run(dependencies, getCommandInput(command));
        program.configureOutput().writeOut?.(`${output ?? 'Done.'}\n`);
      } catch (error) {
        // The entry point prints a StartupError without its stack trace.
        throw error instanceof ApiError ? new StartupError(error.message) : error;
      } finally {
        await dependencies.disconnect();
      }
    });
  }
  return program;
}
