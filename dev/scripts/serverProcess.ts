import { spawn, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { probePort } from './ports';
import { isRunning, PROJECT_DIRECTORY, stopProcess } from './processes';

export const LOOPBACK_ADDRESS = '127.0.0.1';

const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(
  SERVER_DIRECTORY,
  process.platform === 'win32' ? '.venv/Scripts/python.exe' : '.venv/bin/python'
);
const STARTUP_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 200;

export interface ServerProcess {
  url: string;
  child: ChildProcess;
}

interface ServerOptions {
  /** The address that clients use. It becomes the server's PUBLIC_BASE_URL. */
  url: string;
  commandArguments: string[];
  stdout: 'inherit' | 'ignore';
}

function isServerReady(url: string): Promise<boolean> {
  return fetch(`${url}/ready`).then(
    (response) => response.ok,
    // Connections are refused until the server listens.
    () => false
  );
}

async function waitUntilReady({ url, child }: ServerProcess): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isServerReady(url))) {
    if (!isRunning(child)) {
      throw new Error('The server stopped before it was ready.');
    }
    if (Date.now() > deadline) {
      await stopProcess(child);
      throw new Error(`${url}/ready did not answer within ${STARTUP_TIMEOUT_MS} ms.`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}

/** Starts the server's dev entry, and resolves when it is ready for requests. */
export async function startServer(options: ServerOptions): Promise<ServerProcess> {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error('server/.venv does not exist. Run `poetry -C server install` first.');
  }
  const child = spawn(PYTHON_PATH, ['-m', 'dev', ...options.commandArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, PUBLIC_BASE_URL: options.url },
    stdio: ['ignore', options.stdout, 'inherit'],
  });
  const server = { url: options.url, child };
  await waitUntilReady(server);
  return server;
}

/** Starts the server on a free loopback port. Stopping it removes its database and media. */
export async function startTemporaryServer(extraArguments: string[] = []): Promise<ServerProcess> {
  const port = await probePort(LOOPBACK_ADDRESS, 0);
  return startServer({
    url: `http://${LOOPBACK_ADDRESS}:${port}`,
    commandArguments: ['--port', String(port), '--temporary-database', ...extraArguments],
    stdout: 'ignore',
  });
}
