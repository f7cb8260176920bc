export class PageExportError extends Error {
  constructor(
    readonly pageNumber: number,
    cause: unknown,
  ) {
    super(`pageNumber ${pageNumber} cannot be rendered`, { cause });
    this.name = 'PageExportError';
  }
}

export class NoReadableDocumentError extends Error {
  constructor(documentCount: number) {
    super(`None of ${documentCount} documents can be read`);
    this.name = 'NoReadableDocumentError';
  }
}

export class ExportTooLargeError extends Error {
  constructor(maxByteCount: number) {
    super(`The export exceeds maxByteCount ${maxByteCount}`);
    this.name = 'ExportTooLargeError';
  }
}
