export const libraryStrings = {
  emptyTitle: 'Scan or import your first document',
  emptyMessage:
    'Keep receipts, tickets and manuals on your phone, and take the part you need on your wrist.',
} as const;
