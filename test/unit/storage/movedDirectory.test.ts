import fs from 'node:fs';
import path from 'node:path';

import { getDocument } from '@/lib/features/documents/documentRows';
import { listDrafts } from '@/lib/features/drafts/draftRows';
import { saveDraft } from '@/lib/features/drafts/saveDraft';
import { ensureVariant } from '@/lib/features/pages/pageFiles';
import { listPageImages } from '@/lib/features/pages/pageRows';
import { exportImportedFile } from '@/lib/features/sharing/exportImportedFile';
import { deleteOrphanedFiles } from '@/lib/features/storage/deleteOrphanedFiles';
import { createDirectoryFileStore } from '@/test/fakes/directoryFileStore';
import { seedPdfDraft } from '@/test/support/drafts';
import { createTestDependencies } from '@/test/support/testDependencies';

let dependencies;
let documentId;

// iOS moves the app's directory on an update or a restore.
beforeEach(async () => {
  const oldDependencies = await createTestDependencies();
  documentId = await saveDraft(oldDependencies, await seedPdfDraft(oldDependencies, 1));
  await seedPdfDraft(oldDependencies, 1);

  const resolvePath = (name) => path.join(oldDependencies.baseDirectory, name);
  fs.renameSync(resolvePath('files'), resolvePath('moved'));
  const fileStore = createDirectoryFileStore(resolvePath('moved'), resolvePath('cache'));
  dependencies = { ...oldDependencies, fileStore };
  await deleteOrphanedFiles(dependencies);
});

it("renders a document's page", async () => {
  const [page] = await listPageImages(dependencies.database, documentId);

  const previewPath = await ensureVariant(dependencies, page, 'preview');

  expect(await dependencies.fileStore.exists(previewPath)).toBe(true);
});

it("shares a document's original", async () => {
  const document = await getDocument(dependencies.database, documentId);

  const file = await exportImportedFile(
    dependencies,
    document,
    document.originalPath,
    new AbortController().signal,
  );

  expect(await dependencies.fileStore.exists(file.path)).toBe(true);
});

it("renders a draft's page", async () => {
  const [draft] = await listDrafts(dependencies.database);

  const previewPath = await ensureVariant(dependencies, draft.pages[0], 'preview');

  expect(await dependencies.fileStore.exists(previewPath)).toBe(true);
});
