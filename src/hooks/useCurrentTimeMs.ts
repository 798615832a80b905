import { MS_PER_MINUTE } from '@keelway/domain/time';
import { useEffect, useReducer } from 'react';

import { useServices } from '../services/ServicesContext';

/** Returns the clock's time, and renders again every `intervalMs`. */
export function useCurrentTimeMs(intervalMs: number = MS_PER_MINUTE): number {
  const { clock } = useServices();
  const [, requestRender] = useReducer((tickCount: number) => tickCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(requestRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return clock.getTimeMs();
}
