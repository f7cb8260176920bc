import { wrap, type Remote } from 'comlink';

/** Returns a function that calls `load` on first use and returns that result from then on. */
export function loadOnce<Value>(load: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= load());
}

/** `workerName` is one of the entries that prepareEngines.ts bundles. */
export function loadWorkerOnce<Api>(workerName: string): () => Remote<Api> {
  return loadOnce(() => wrap<Api>(new Worker(`/engines/${workerName}.js`, { type: 'module' })));
}

/** Imports `modulePath` from the files that prepareEngines.ts copies, without bundling it. */
export function importEngine<Module>(modulePath: string): Promise<Module> {
  const url = `/engines/${modulePath}`;
  return import(/* @metro-ignore */ url);
}
