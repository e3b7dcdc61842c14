import type { Unsubscribe } from '@/services/push-service';

export interface Emitter<Value> {
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
  emit: (value: Value) => void;
}

/** Hermes has no global EventTarget. */
export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value) => listeners.forEach((listener) => listener(value)),
  };
}
