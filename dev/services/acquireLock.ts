/** Resolves once no other tab holds the lock `name`, and holds it until this page or worker ends. */
export function acquireLock(name: string): Promise<void> {
  return new Promise((resolve) => {
    void navigator.locks.request(name, () => {
      resolve();
      return new Promise(() => undefined);
    });
  });
}
