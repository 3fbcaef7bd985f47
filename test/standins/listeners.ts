/** The `addListener` of a native module with one event. */
export function createListeners<Payload>() {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    emit: (payload: Payload) => listeners.forEach((listener) => listener(payload)),
    addListener: (_event: string, listener: (payload: Payload) => void) => {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    },
  };
}
