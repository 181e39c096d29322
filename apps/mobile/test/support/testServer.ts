import { startServerProcess } from '../../../server/test/support/serverProcess';

/** Gives the calling test file a dev server, emptied before each test. The result is filled in before its first test. */
export function setUpTestServer() {
  const server = {};
  beforeAll(async () =>
    Object.assign(
      server,
      await startServerProcess(require.resolve('../../../server/dev/temporaryServer.ts')),
    ),
  );
  beforeEach(() => server.reset());
  afterAll(() => server.stop?.());
  return server;
}
