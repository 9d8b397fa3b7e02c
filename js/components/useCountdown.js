import {useEffect, useReducer} from 'react';

/** Returns the whole seconds until `endTime`, in epoch milliseconds, and renders again each time that they change. */
export function useCountdown(endTime) {
  const [tickCount, incrementTickCount] = useReducer((count) => count + 1, 0);
  const remainingMs = Math.max(endTime - Date.now(), 0);

  useEffect(() => {
    if (remainingMs > 0) {
      const timer = setTimeout(incrementTickCount, remainingMs % 1000 || 1000);
      return () => clearTimeout(timer);
    }
  }, [remainingMs, tickCount]);

  return Math.ceil(remainingMs / 1000);
}
