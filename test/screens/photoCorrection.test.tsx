import { screen, waitFor } from '@testing-library/react-native';

import { importFiles } from '@/dev/samples/importFiles';
import { listDrafts } from '@/lib/features/drafts/draftRows';
import { NO_EDITS } from '@/lib/features/pages/page';
import { getReviewRoute } from '@/lib/navigation/draftRoutes';
import { createImageFile, PAPER_PHOTO } from '@/test/support/drafts';
import { pressControl } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';
import { createTestDependencies } from '@/test/support/testDependencies';

async function reopenDraft(images) {
  const services = await createTestDependencies();
  const files = images.map((image) => createImageFile(services, image));
  const { draft } = await importFiles(services, files);
  renderApp(services, getReviewRoute(draft.id));
  return services;
}

describe('while a photo is being corrected', () => {
  async function importWithPausedDetector() {
    const services = await createTestDependencies();
    const { detectCorners } = services.cornerDetector;
    let resumeDetector;
    const resumption = new Promise((resolve) => (resumeDetector = resolve));
    services.cornerDetector.detectCorners = (uri, size) =>
      resumption.then(() => detectCorners(uri, size));
    services.filePicker.pickDocuments.mockResolvedValue([createImageFile(services, PAPER_PHOTO)]);
    renderApp(services);
    await pressControl('Import');
    await pressControl('Files');
    return resumeDetector;
  }

  it('shows its tile', async () => {
    await importWithPausedDetector();

    expect(await screen.findByRole('img', { name: 'Preparing page 1' })).toBeOnTheScreen();
  });

  it('replaces that tile with the corrected page', async () => {
    const resumeDetector = await importWithPausedDetector();
    await screen.findByLabelText('Preparing page 1');

    resumeDetector();

    expect(await screen.findByText('1 photo was straightened and cleaned')).toBeOnTheScreen();
    expect(screen.getByTestId('page-tile')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Preparing page 1')).toBeNull();
  });
});

it('counts the corrected photos after a restart', async () => {
  await reopenDraft([PAPER_PHOTO, {}, PAPER_PHOTO]);

  expect(await screen.findByText('2 photos were straightened and cleaned')).toBeOnTheScreen();
});

it('stores the uncorrected photo and removes the banner on Undo', async () => {
  const { database } = await reopenDraft([PAPER_PHOTO]);

  await pressControl('Undo');

  await waitFor(async () =>
    expect(await listDrafts(database)).toMatchObject([{ pages: [NO_EDITS] }]),
  );
  expect(screen.queryByText(/straightened and cleaned/)).toBeNull();
});
