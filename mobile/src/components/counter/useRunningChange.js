import { useEffect, useState } from 'react';
import { CHANGE_MERGE_WINDOW_MS } from '../../lib/table/lifeSession.js';

/** Returns how far `life` has moved since it last stayed the same for a moment. */
export function useRunningChange(life) {
  const [settledLife, setSettledLife] = useState(life);
  useEffect(() => {
    if (life === settledLife) return undefined;
    const timer = setTimeout(() => setSettledLife(life), CHANGE_MERGE_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [life, settledLife]);
  return life - settledLife;
}
