// Usage: npm run dev [-- --host ADDRESS --server-port 8000 --expo-port 8081]
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { renderUnicodeCompact } from 'uqr';

import { findLanAddress } from './lanAddress';
import { probePort } from './ports';
import {
  EXPO_CLI_PATH,
  EXPO_OFFLINE_ENVIRONMENT,
  PROJECT_DIRECTORY,
  runExpoCommand,
  runScript,
  stopProcess,
} from './processes';
import { LOOPBACK_ADDRESS, startServer } from './serverProcess';

interface DevelopmentOptions {
  /** The address that the phone connects to. */
  host: string;
  bindAddress: string;
  serverPort: string;
  expoPort: string;
}

function parseOptions(): DevelopmentOptions {
  const { values } = parseArgs({
    options: {
      host: { type: 'string' },
      'server-port': { type: 'string', default: '8000' },
      'expo-port': { type: 'string', default: '8081' },
    },
  });
  return {
    host: values.host ?? findLanAddress(networkInterfaces()) ?? LOOPBACK_ADDRESS,
    bindAddress: values.host ?? '0.0.0.0',
    serverPort: values['server-port'],
    expoPort: values['expo-port'],
  };
}

async function requireFreePort(address: string, port: string, optionName: string): Promise<void> {
  try {
    await probePort(address, Number(port));
  } catch (cause) {
    throw new Error(
      `Cannot listen on ${address}:${port}. Free the port, or run \`npm run dev -- ${optionName} PORT\`.`,
      { cause }
    );
  }
}

/** `expo whoami` fails without an account, without internet, and if EXPO_OFFLINE is set. */
function isSignedInToExpo(): Promise<boolean> {
  return runExpoCommand(['whoami'], { EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '0' }).then(
    () => true,
    () => false
  );
}

/** Expo prints no QR code in the headless mode that lets it start with no internet. */
function printAppAddress({ host, expoPort }: DevelopmentOptions): void {
  const appUrl = `exp://${host}:${expoPort}`;
  console.log(`App:        ${appUrl} (scan to open it in Expo Go)`);
  console.log('iPhone:     run `npx expo login` first, and sign in to Expo Go with that account\n');
  console.log(renderUnicodeCompact(appUrl, { border: 2 }));
}

function startExpo(
  { host, expoPort }: DevelopmentOptions,
  apiUrl: string,
  isOffline: boolean
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, 'start', 'dev', '--port', expoPort], {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
    env: {
      ...(isOffline ? EXPO_OFFLINE_ENVIRONMENT : {}),
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  });
}

/** Stops every child as soon as one of them exits or this process receives a stop signal. */
async function superviseProcesses(children: ChildProcess[]): Promise<void> {
  const [exitCodeOrSignal]: unknown[] = await Promise.race([
    ...children.map((child) => once(child, 'exit')),
    ...['SIGINT', 'SIGTERM', 'SIGHUP'].map((signal) => once(process, signal)),
  ]);
  await Promise.all(children.map(stopProcess));
  process.exitCode = typeof exitCodeOrSignal === 'number' ? exitCodeOrSignal : 0;
}

async function startDevelopment(): Promise<void> {
  const options = parseOptions();
  await requireFreePort(options.bindAddress, options.serverPort, '--server-port');
  await requireFreePort(options.bindAddress, options.expoPort, '--expo-port');
  // Offline mode hides the account, and Expo Go on an iPhone refuses a project that has none.
  const isExpoOffline = !(await isSignedInToExpo());

  const server = await startServer({
    url: `http://${options.host}:${options.serverPort}`,
    commandArguments: ['--host', options.bindAddress, '--port', options.serverPort],
    stdout: 'inherit',
  });
  if (isExpoOffline) {
    printAppAddress(options);
  }
  await superviseProcesses([server.child, startExpo(options, server.url, isExpoOffline)]);
}

runScript(startDevelopment);
