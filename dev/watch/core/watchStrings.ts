// The Swift twin of this file is targets/_shared/WatchStrings.swift.

export const watchStrings = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  pinned: 'Pinned',
  text: 'Text',
  notes: 'Notes',
  formatClipName: (number: number) => `Clip ${number}`,
  formatPageName: (number: number) => `Page ${number}`,
  formatPosition: (position: number, count: number) => `${position} of ${count}`,
};
