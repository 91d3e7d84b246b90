import type { Unsubscribe } from '../../services/device/deviceServices';

export interface ListenerSet<Value> {
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
  notifyListeners: (value: Value) => void;
  hasListeners: () => boolean;
}

export function createListenerSet<Value>(): ListenerSet<Value> {
  const listeners = new Set<(value: Value) => void>();

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    notifyListeners: (value) => listeners.forEach((listener) => listener(value)),
    hasListeners: () => listeners.size > 0,
  };
}
