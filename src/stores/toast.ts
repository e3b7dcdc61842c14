import { create } from 'zustand';

interface Toast {
  message: string;
  tone: 'good' | 'urgent';
}

interface ToastState {
  toast: Toast | null;
  /** Mounted hosts, oldest first. A sheet covers the root host, so only the newest displays the toast. */
  hostIds: string[];
}

export const useToastStore = create<ToastState>(() => ({ toast: null, hostIds: [] }));

export function showToast(message: string, tone: Toast['tone'] = 'good'): void {
  useToastStore.setState({ toast: { message, tone } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

/** Returns the function that unregisters the host. */
export function registerToastHost(hostId: string): () => void {
  useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () => useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}
