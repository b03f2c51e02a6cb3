import { useEffect, useState } from 'react';

/** False until `delayMs` after the component has mounted. */
export function useHasElapsed(delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(setHasElapsed, delayMs, true);
    return () => {
      clearTimeout(timer);
    };
  }, [delayMs]);

  return hasElapsed;
}
