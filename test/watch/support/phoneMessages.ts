export const SAMPLE_PAGE = { idx: 0, jpegBase64: '/9j/2Q==', w: 543, h: 768 };
export const SAMPLE_CODE = {
  format: 'qr',
  value: 'A1',
  label: 'Seat 14A',
  moduleMatrix: { columnCount: 2, rows: ['10', '01'] },
};

/** The watch's local time, unless a test gives another. */
export const MONDAY_MORNING = { date: '2027-01-11', minuteOfDay: 8 * 60 };

export function encodeUpsert(itemId: string, revision: number, fields = {}) {
  const title = `${itemId} ${revision}`;
  const message = { op: 'upsert', version: 1, itemId, revision, title, updatedAt: 0, pages: [] };
  return Buffer.from(JSON.stringify({ ...message, ...fields }));
}

export function sendUpsert(watch, itemId: string, revision: number, fields = {}) {
  return watch.receiveFile(encodeUpsert(itemId, revision, fields), { itemId, revision });
}

/** Sends an upsert whose file has exactly `byteCount` bytes. */
export function sendUpsertOfSize(watch, itemId: string, revision: number, byteCount: number) {
  const textLength = byteCount - encodeUpsert(itemId, revision, { text: '' }).length;
  return sendUpsert(watch, itemId, revision, { text: 'a'.repeat(textLength) });
}

export function sendRemove(watch, itemId: string, revision: number) {
  return watch.receiveUserInfo(JSON.stringify({ op: 'remove', itemId, revision }));
}

export function sendManifest(watch, itemIds: string[], revision: number) {
  return watch.receiveApplicationContext(JSON.stringify({ op: 'manifest', revision, itemIds }));
}
