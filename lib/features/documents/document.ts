export type SourceType = 'scan' | 'pdf' | 'image' | 'mixed';

/** The fields of the Document Info form. */
export interface DocumentInfo {
  title: string;
  categoryId: string | null;
  notes: string;
  isFavorite: boolean;
}

/** Times are in milliseconds since the Unix epoch. */
export interface LibraryDocument extends DocumentInfo {
  id: string;
  /** True until the user replaces the generated "Scan <date time>" title. */
  hasDefaultTitle: boolean;
  pageCount: number;
  sourceType: SourceType;
  /** The imported file, if the document was created from exactly one. Null for scans. */
  originalPath: string | null;
  /** True if the pages differ from the file at `originalPath` in content, order or number. */
  isEdited: boolean;
  createdAt: number;
  /** Strictly increases with each edit, even if the clock was set back. */
  updatedAt: number;
  lastOpenedAt: number | null;
}
