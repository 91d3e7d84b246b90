import { startTemporaryServer } from '../../dev/scripts/serverProcess';

/** One real server serves the whole run. Tests stay independent by signing up their own agent. */
export default async function startTestServer() {
  const server = await startTemporaryServer(['--no-demo-data']);
  globalThis.testServerProcess = server.child;
  process.env.TEST_SERVER_URL = server.url;
}
