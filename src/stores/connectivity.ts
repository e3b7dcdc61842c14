import { create } from 'zustand';

export const useConnectivityStore = create<{ isOnline: boolean }>(() => ({ isOnline: true }));

/** Whether the device has a network. True does not prove that the server is reachable. */
export function useIsOnline(): boolean {
  return useConnectivityStore((state) => state.isOnline);
}
