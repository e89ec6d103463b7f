import type {Unsubscribe} from '@/services/device';

export interface ObservableValue<T> {
  getValue(): T;
  /** Notifies the listeners if value differs from the current one. */
  setValue(value: T): void;
  subscribe(listener: (value: T) => void): Unsubscribe;
}

export function createObservableValue<T>(initialValue: T): ObservableValue<T> {
  let currentValue = initialValue;
  const listeners = new Set<(value: T) => void>();
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (value !== currentValue) {
        currentValue = value;
        [...listeners].forEach(listener => listener(value));
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
