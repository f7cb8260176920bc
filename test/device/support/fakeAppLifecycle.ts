export function createFakeAppLifecycle() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setState: (state) => listeners.forEach((listener) => listener(state)),
  };
}
