import { createContext, use } from 'react';

export const ReduceMotionContext = createContext(false);

/** Returns `durationMs`, or 0 while the system's reduce-motion setting is on. */
export function useAnimationDuration(durationMs: number): number {
  return use(ReduceMotionContext) ? 0 : durationMs;
}
