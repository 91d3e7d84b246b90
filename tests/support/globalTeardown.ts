import { stopProcess } from '../../dev/scripts/processes';

export default async function stopTestServer() {
  await stopProcess(globalThis.testServerProcess);
}
