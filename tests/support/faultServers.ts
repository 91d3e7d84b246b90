import omit from 'lodash/omit';

import { FaultServer } from '../../dev/memoryServer/faultServer';
import { MemoryApi } from '../../dev/memoryServer/memoryApi';
import { serverHttp } from './testServer';

const runningServers = [];

afterEach(() => Promise.all(runningServers.splice(0).map((server) => server.stop())));

async function startFaultServer(handleRequest) {
  const server = new FaultServer(handleRequest);
  await server.start();
  runningServers.push(server);
  return server;
}

export function startMemoryServer(memoryApi = new MemoryApi()) {
  return startFaultServer((request) => memoryApi.handleRequest(request));
}

/** Puts the fault switches in front of the real server. */
export function startServerProxy() {
  return startFaultServer(forwardRequest);
}

export async function forwardRequest({ method, url, headers, body }) {
  const { status, data } = await serverHttp.request({
    method,
    url: url.pathname + url.search,
    headers: omit(headers, 'host'),
    data: body,
  });
  return { status, body: status === 204 ? undefined : data };
}

/** For the `matches` switch. */
export function isOperationRequest(request) {
  return 'idempotency-key' in request.headers;
}

/** For the `matches` switch. */
export function isPullRequest(request) {
  return request.url.pathname === '/sync';
}

/** Delays the responses that `matches` selects, and returns the function that releases them. */
export function holdResponses(server, matches) {
  let releaseResponses;
  server.switches = { matches, delay: new Promise((resolve) => (releaseResponses = resolve)) };
  return releaseResponses;
}
