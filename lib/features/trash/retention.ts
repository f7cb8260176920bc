export const DAY_MS = 24 * 60 * 60 * 1000;
export const RETENTION_DAY_COUNT = 30;
export const RETENTION_MS = RETENTION_DAY_COUNT * DAY_MS;
