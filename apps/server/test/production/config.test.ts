import { generateKeyPairSync } from 'node:crypto';
import { mkdtempDisposableSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { environmentSchema, parseConfig, readServiceAccount, toSettings } from '../../src/config.ts';
import { REQUIRED_VARIABLES } from '../support/productionProcess.ts';

function parseSettings(variables) {
  return toSettings(parseConfig({ ...REQUIRED_VARIABLES, ...variables }));
}

function writeKeyFile(content) {
  const directory = mkdtempDisposableSync(join(tmpdir(), 'eightcount-'));
  onTestFinished(() => directory.remove());
  const path = join(directory.path, 'key.json');
  writeFileSync(path, content);
  return path;
}

test.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is empty', (name) => {
  expect(() => parseSettings({ [name]: '' })).toThrow(`${name}: not set`);
});

test.each([
  ['DATABASE_URL', 'mysql://db.example/eightcount'],
  ['PUBLIC_URL', 'eightcount.example'],
  ['TOKEN_SECRET', 'x'.repeat(31)],
  ['PORT', 'http'],
  ['DATABASE_POOL_SIZE', '1'],
  ['RATE_LIMIT_PER_USER', '0'],
  ['TRUSTED_PROXIES', 'true'],
  ['LOG_LEVEL', 'verbose'],
  ['ANDROID_CERTIFICATE_FINGERPRINTS', 'AB:CD'],
])('names %s when it is %s', (name, value) => {
  expect(() => parseSettings({ [name]: value })).toThrow(`${name}: `);
});

test.each([
  [{ TURN_URLS: 'turn:turn.example' }, 'TURN_SECRET: required'],
  [{ TURN_SECRET: 'a-long-turn-secret' }, 'TURN_URLS: required'],
])('refuses %j alone', (variables, expectedMessage) => {
  expect(() => parseSettings(variables)).toThrow(expectedMessage);
});

test.each([
  [{ PUBLIC_URL: 'https://eightcount.example/' }, { publicUrl: 'https://eightcount.example' }],
  [{ TRUSTED_PROXIES: '10.0.0.0/8, ::1' }, { trustedProxies: ['10.0.0.0/8', '::1'] }],
  [{ RATE_LIMIT_PER_USER: '50' }, { limits: { userRequestsPerMinute: 50, ipRequestsPerMinute: 12_000 } }],
  [{ APPLE_TEAM_ID: 'ABCDE12345' }, { appLinks: { appleTeamId: 'ABCDE12345' } }],
  [
    { TURN_URLS: 'turn:turn.example,turns:turn.example:443', TURN_SECRET: 'a-long-turn-secret' },
    { turn: { urls: ['turn:turn.example', 'turns:turn.example:443'], secret: 'a-long-turn-secret' } },
  ],
])('reads %j', (variables, expectedSettings) => {
  expect(parseSettings(variables)).toMatchObject(expectedSettings);
});

test.each(['.env.example', 'docs/configuration.md'])('%s lists every variable', (path) => {
  const text = readFileSync(join(import.meta.dirname, '../../../..', path), 'utf8');

  expect(text.match(/[A-Z_]+/g)).toEqual(expect.arrayContaining(Object.keys(environmentSchema.shape)));
});

describe('readServiceAccount', () => {
  const ACCOUNT = { project_id: 'eightcount', client_email: 'push@eightcount.example' };

  test('reads a key file', () => {
    const privateKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({
      type: 'pkcs8',
      format: 'pem',
    });

    const account = readServiceAccount(writeKeyFile(JSON.stringify({ ...ACCOUNT, private_key: privateKey })));

    expect(account).toEqual({ projectId: 'eightcount', clientEmail: 'push@eightcount.example', privateKey });
  });

  test.each(['not JSON', JSON.stringify(ACCOUNT), JSON.stringify({ ...ACCOUNT, private_key: 'broken' })])(
    'names the variable for the content %s',
    (content) => {
      expect(() => readServiceAccount(writeKeyFile(content))).toThrow('FCM_CREDENTIALS_FILE');
    },
  );
});
