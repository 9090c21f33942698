import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 300;

/** Returns `value` once it has stopped changing, so that typing sends one request and not many. */
export function useDebouncedValue(value) {
  const [settledValue, setSettledValue] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setSettledValue(value), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);

  return settledValue;
}
