import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** Binds `port` and releases it. Port 0 selects a free port. Rejects if the port is unavailable. */
export async function probePort(host: string, port: number): Promise<number> {
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  // `address` returns a string only for a pipe, and null only before 'listening'.
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}
