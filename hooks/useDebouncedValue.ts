import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

/** Returns `value` once it has stayed the same for `delayMs`, and the previous value until then. */
export function useDebouncedValue(value: string, delayMs: number): string {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const scheduleUpdate = useMemo(() => debounce(setDebouncedValue, delayMs), [delayMs]);

  useEffect(() => {
    if (value !== debouncedValue) scheduleUpdate(value);
    return scheduleUpdate.cancel;
  }, [value, debouncedValue, scheduleUpdate]);

  return debouncedValue;
}
