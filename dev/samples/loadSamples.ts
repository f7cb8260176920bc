import { createIncomingFile } from '@/dev/engines/blobs';
import { findCategoryByName } from '@/lib/features/categories/categoryRows';
import { createCategory } from '@/lib/features/categories/editCategories';
import type { DocumentInfo } from '@/lib/features/documents/document';
import { saveDraft } from '@/lib/features/drafts/saveDraft';
import type { Runtime } from '@/lib/runtime/runtime';

import { importFiles } from './importFiles';
import {
  renderSampleScans,
  renderTiltedSamplePhotos,
  readSample,
  type SampleName,
} from './sampleFiles';

const FILE_READERS = {
  camera: renderSampleScans,
  files: readSample,
  photos: renderTiltedSamplePhotos,
};

interface SampleDocument {
  name: SampleName;
  source: keyof typeof FILE_READERS;
  categoryName: string;
  info: Pick<DocumentInfo, 'title'> & Partial<DocumentInfo>;
}

/** Oldest first, so the Library lists the last one first. */
const SAMPLE_DOCUMENTS: SampleDocument[] = [
  { name: 'wifi-card', source: 'camera', categoryName: 'Travel', info: { title: 'Cabin Wi-Fi' } },
  {
    name: 'event-ticket',
    source: 'files',
    categoryName: 'Events',
    info: { title: 'Midnight Jazz Quartet' },
  },
  {
    name: 'manual',
    source: 'files',
    categoryName: 'Home',
    info: { title: 'Espresso machine manual', notes: 'Descale every two months, see page 12.' },
  },
  {
    name: 'lease',
    source: 'camera',
    categoryName: 'Home',
    info: { title: 'Lease', notes: 'Renew before the end of August.', isFavorite: true },
  },
  {
    name: 'receipt',
    source: 'camera',
    categoryName: 'Receipts',
    info: { title: 'Harbor Hardware' },
  },
  {
    name: 'fuel-receipt',
    source: 'photos',
    categoryName: 'Receipts',
    info: { title: 'Ridge Fuel' },
  },
  {
    name: 'cafe-receipt',
    source: 'files',
    categoryName: 'Receipts',
    info: { title: 'Cafe Lumen' },
  },
  {
    name: 'boarding-pass',
    source: 'files',
    categoryName: 'Travel',
    info: { title: 'Lisbon to Amsterdam', isFavorite: true },
  },
];

async function loadSample(runtime: Runtime, sample: SampleDocument): Promise<void> {
  const { name, source, categoryName, info } = sample;
  const files = await FILE_READERS[source](name);
  const { draft, failures } = await importFiles(runtime, files.map(createIncomingFile), {
    source: source === 'camera' ? 'camera' : 'files',
  });
  if (failures[0]) throw new Error(`The sample ${name} failed to import: ${failures[0].cause}`);

  const category =
    (await findCategoryByName(runtime.database, categoryName)) ??
    (await createCategory(runtime, categoryName));
  await saveDraft(runtime, draft, { ...info, categoryId: category.id });
}

/** Imports and saves each of `SAMPLE_DOCUMENTS` whose title is not in `runtime.database`. */
export async function loadSamples(runtime: Runtime): Promise<void> {
  for (const sample of SAMPLE_DOCUMENTS) {
    const rows = await runtime.database.query(
      'SELECT 1 FROM documents WHERE title = ? AND deleted_at IS NULL',
      [sample.info.title],
    );
    if (rows.length === 0) await loadSample(runtime, sample);
  }
}
