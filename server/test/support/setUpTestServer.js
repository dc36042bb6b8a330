import { startTestServer } from './testServer.js';

/** Starts one server for the calling Jest file. The returned object is filled before its tests. */
export function setUpTestServer(options) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterEach(() => server.clock.reset());
  afterAll(() => server.close());
  return server;
}
