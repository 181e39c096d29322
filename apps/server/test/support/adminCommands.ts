import { Command } from 'commander';
import { createAdminProgram } from '../../src/cli/adminProgram.ts';

/** Runs an operator's command on the dependencies of `server`, and returns its output. A refused command rejects. */
export async function runAdminCommand(server, ...args) {
  let output = '';
  const appendOutput = (text) => (output += text);
  const command = new Command()
    .exitOverride()
    .configureOutput({ writeOut: appendOutput, writeErr: appendOutput });
  const program = createAdminProgram(async () => ({ ...server, disconnect: async () => {} }), command);
  await program.parseAsync(args, { from: 'user' });
  return output;
}

export async function getAdminJson(server, ...args) {
  return JSON.parse(await runAdminCommand(server, ...args));
}
