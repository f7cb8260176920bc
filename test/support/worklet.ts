import vm from 'node:vm';

/** Returns `worklet` as its own runtime evaluates it: from its extracted code and its closure. */
export function isolateWorklet(worklet) {
  const context = vm.createContext({ Uint8Array });
  function copyToContext(value) {
    if (typeof value !== 'function') return value;
    const entries = Object.entries(value.__closure).map(([name, item]) => [
      name,
      copyToContext(item),
    ]);
    const __closure = Object.fromEntries(entries);
    return vm.runInContext(`(${value.__initData.code})`, context).bind({ __closure });
  }
  return copyToContext(worklet);
}
