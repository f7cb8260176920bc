// The Swift twin of this file is targets/_shared/WatchStrings.swift.

export const watchStrings = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  pinned: 'Pinned',
  text: 'Text',
  notes: 'Notes',
  formatGate: (gate: string) => `Gate ${gate}`,
  formatClipName: (number: number) => `Clip ${number}`,
  formatPageName: (number: number) => `Page ${number}`,
  formatPosition: (position: number, count: number) => `${position} of ${count}`,
};

/** Leaves out each of `fields` that is missing or empty. */
export function joinFields(fields: (string | null | undefined)[]): string {
  return fields.filter(Boolean).join(' · ');
}
