export class KilledError extends Error {}

const WRITE_METHOD_NAMES = [
  'runTransaction',
  'writeBytes',
  'moveIn',
  'delete',
  'transferFile',
  'transferUserInfo',
  'updateApplicationContext',
];

/** Simulates a kill: from then on, no write of a wrapped service has any effect. */
export function createKillSwitch() {
  let remainingWriteCount = Infinity;
  return {
    killAfter: (writeCount: number) => (remainingWriteCount = writeCount),
    wrapService(service) {
      const entries = WRITE_METHOD_NAMES.filter((name) => name in service).map((name) => [
        name,
        (...parameters) =>
          remainingWriteCount-- > 0
            ? service[name](...parameters)
            : Promise.reject(new KilledError()),
      ]);
      return { ...service, ...Object.fromEntries(entries) };
    },
  };
}
