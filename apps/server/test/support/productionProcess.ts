import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { expect, vi } from 'vitest';
import { createFetchSender, createHttpClient, createUserClient } from './httpClient.ts';

const SOURCE_DIRECTORY = join(import.meta.dirname, '../../src');

export const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://app:secret@db.example/eightcount',
  PUBLIC_URL: 'https://eightcount.example',
  TOKEN_SECRET: 'a-test-secret-of-at-least-32-characters',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'Eightcount <hello@eightcount.example>',
  TERMS_URL: 'https://eightcount.example/legal/terms',
  PRIVACY_URL: 'https://eightcount.example/legal/privacy',
  SUPPORT_EMAIL: 'support@eightcount.example',
};

/** The variables from which `pg` takes what `DATABASE_URL` leaves out, such as the user or the password. */
const POSTGRES_VARIABLES = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => /^(PG\w+|USER|HOME)$/.test(name)),
);

/** Runs an entry point of `src/` as a child process whose only configuration is `env`. */
export function spawnEntryPoint(fileName, env, args = []) {
  const child = spawn(process.execPath, [join(SOURCE_DIRECTORY, fileName), ...args], {
    env: { ...POSTGRES_VARIABLES, ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  return {
    child,
    getOutput: () => output,
    exited: once(child, 'close').then(([exitCode]) => ({ exitCode, output })),
    async waitForOutput(pattern) {
      await vi.waitFor(() => expect(output).toMatch(pattern), { timeout: 45_000 });
      return output.match(pattern);
    },
  };
}

/** Starts the production server on a free loopback port. */
export async function startProductionServer(env) {
  const serverProcess = spawnEntryPoint('main.ts', { ...env, HOST: '127.0.0.1', PORT: '0' });
  const [, url] = await serverProcess.waitForOutput(/listening at (http:[^"]+)/);
  const sendRequest = createFetchSender(url);
  return {
    ...serverProcess,
    url,
    anonymous: createHttpClient(sendRequest),
    createClient: (session) => createUserClient(sendRequest, session, () => session.accessToken),
    stop() {
      serverProcess.child.kill('SIGTERM');
      return serverProcess.exited;
    },
  };
}
