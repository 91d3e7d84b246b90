import debounce from 'lodash/debounce';

export const REQUEST_TIMEOUT_MS = 15_000;

interface IdleTimeout {
  signal: AbortSignal;
  restartTimeout: () => void;
}

/** Runs `transfer` with a signal that aborts REQUEST_TIMEOUT_MS after the last `restartTimeout`. */
export async function runWithIdleTimeout<T>(
  transfer: (timeout: IdleTimeout) => Promise<T>
): Promise<T> {
  const controller = new AbortController();
  const restartTimeout = debounce(() => controller.abort(), REQUEST_TIMEOUT_MS);
  restartTimeout();
  try {
    return await transfer({ signal: controller.signal, restartTimeout });
  } finally {
    restartTimeout.cancel();
  }
}
