import { codeDetector } from '@/dev/engines/codeDetector';
import { imageProcessor } from '@/dev/engines/imageProcessor';
import { pdfRenderer } from '@/dev/engines/pdfRenderer';
import { textRecognizer } from '@/dev/engines/textRecognizer';
import { workerSqlDriver } from '@/dev/sqlite/workerSqlDriver';
import { systemClock } from '@/lib/services/clock';
import type { Services } from '@/lib/services/services';

import { fileStore } from './fileStore';
import { settingsStore } from './settingsStore';
import { limitFileStore, limitSqlDriver } from './storageFull';

/** The services that need no user interface. The benchmarks use them without React. */
export const engineServices = {
  clock: systemClock,
  codeDetector,
  fileStore: limitFileStore(fileStore),
  idGenerator: { createId: () => crypto.randomUUID() },
  imageProcessor,
  pdfRenderer,
  settingsStore,
  sqlDriver: limitSqlDriver(workerSqlDriver),
  textRecognizer,
} satisfies Partial<Services>;
