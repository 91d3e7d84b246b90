import { execFile, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Stops the Expo CLI from calling Expo's services and from downloading its debugger shell. */
export const EXPO_OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs an Expo CLI command to completion and returns its standard output. */
export async function runExpoCommand(
  commandArguments: string[],
  environment: Record<string, string> = {}
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, ...commandArguments],
    {
      // Tailwind reads its configuration from the working directory, for every entry.
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, ...EXPO_OFFLINE_ENVIRONMENT, ...environment },
    }
  );
  return stdout;
}

export function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (isRunning(child)) {
    child.kill('SIGTERM');
    await once(child, 'exit');
  }
}

/** Runs a command-line script, and reports a failure by its message instead of a stack trace. */
export function runScript(script: () => Promise<void>): void {
  script().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
