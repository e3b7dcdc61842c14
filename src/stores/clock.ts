import { create } from 'zustand';

import { type ClockReading, readServerClock } from '@/services/server-clock';

export const useClockStore = create<ClockReading>(readServerClock);

export function refreshClock(): void {
  useClockStore.setState(readServerClock());
}

/** The server's time in epoch milliseconds, refreshed periodically. Screens use this and never `Date.now()`. */
export function useNow(): number {
  return useClockStore((state) => state.nowMs);
}
