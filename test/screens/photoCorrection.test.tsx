import { screen, waitFor } from '@testing-library/react-native';

import { importFiles } from '@/dev/samples/importFiles';
import { listDrafts } from '@/lib/features/drafts/draftRows';
import { NO_EDITS } from '@/lib/features/pages/page';
import { draftRoutes } from '@/lib/navigation/draftRoutes';
import { createImageFile, PAPER_PHOTO } from '@/test/support/drafts';
import { pressControl } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';
import { createTestDependencies } from '@/test/support/testDependencies';

async function reopenDraft(images) {
  const services = await createTestDependencies();
  const files = images.map((image) => createImageFile(services, image));
  const { draft } = await importFiles(services, files);
  renderApp(services, draftRoutes.review(draft.id));
  return services;
}

it('counts the corrected photos after a restart', async () => {
  await reopenDraft([PAPER_PHOTO, {}, PAPER_PHOTO]);

  expect(await screen.findByText('2 photos were straightened and cleaned')).toBeOnTheScreen();
});

it('stores the whole photo and removes the banner on Undo', async () => {
  const { database } = await reopenDraft([PAPER_PHOTO]);

  await pressControl('Undo');

  await waitFor(async () =>
    expect(await listDrafts(database)).toMatchObject([{ pages: [NO_EDITS] }]),
  );
  expect(screen.queryByText(/straightened and cleaned/)).toBeNull();
});
