// Formatters without a locale argument follow the device. Creating one is slow on Hermes.
const numberFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });
const dayFormat = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const dateFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatCount(count: number, singular: string, plural: string): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Uses decimal units, as iOS and Android do: 1 MB is 1,000,000 bytes. */
export function formatByteCount(byteCount: number): string {
  const kilobyteCount = Math.ceil(byteCount / 1e3);
  if (kilobyteCount < 1000) return `${formatNumber(kilobyteCount)} KB`;
  if (byteCount < 1e9) return `${formatNumber(byteCount / 1e6)} MB`;
  return `${formatNumber(byteCount / 1e9)} GB`;
}

export function formatDateTime(time: number): string {
  return `${dateFormat.format(time)} ${timeFormat.format(time)}`;
}

/** Returns "Today", "Yesterday" or the date, with its year only if that is not the current one. */
export function formatDay(time: number, currentTime: number): string {
  const date = new Date(time);
  const today = new Date(currentTime);
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
  if (date.toDateString() === today.toDateString()) return 'Today';
  if (date.toDateString() === yesterday.toDateString()) return 'Yesterday';
  return (date.getFullYear() === today.getFullYear() ? dayFormat : dateFormat).format(time);
}
