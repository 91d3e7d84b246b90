import { useRef, useState } from 'react';

import { useStableCallback } from './useStableCallback';

interface ExclusiveAction<Arguments extends unknown[], Result> {
  /** A call made while the action runs is ignored, and resolves to undefined. */
  run: (...args: Arguments) => Promise<Result | undefined>;
  isRunning: boolean;
}

export function useExclusiveAction<Arguments extends unknown[], Result>(
  action: (...args: Arguments) => Promise<Result>
): ExclusiveAction<Arguments, Result> {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the render that disables its button.
  const isRunningRef = useRef(false);

  const run = useStableCallback(async (...args: Arguments) => {
    if (isRunningRef.current) {
      return undefined;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      return await action(...args);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  });

  return { run, isRunning };
}
