import { fireEventAsync, render, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { PagePicture } from '@/components/PagePicture';
import { RuntimeContext } from '@/context/RuntimeContext';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

/** Renders one page in each of `variants`. No variant has a file, and no render ever finishes. */
async function renderPictures(variants) {
  const dependencies = await createTestDependencies();
  const { pages } = await seedDocument(dependencies);
  const transformImage = jest
    .spyOn(dependencies.imageProcessor, 'transformImage')
    .mockReturnValue(new Promise(() => {}));
  render(
    <RuntimeContext value={dependencies}>
      {variants.map((variant, index) => (
        <PagePicture key={index} page={pages[0]} variant={variant} />
      ))}
    </RuntimeContext>,
  );
  return transformImage;
}

function listImages(variant) {
  return screen
    .UNSAFE_queryAllByType(Image)
    .filter(({ props }) => props.source.uri.includes(variant));
}

it('shows the thumbnail while the preview renders', async () => {
  await renderPictures(['preview']);

  await fireEventAsync(listImages('preview')[0], 'error');

  expect(listImages('thumbnail')).toHaveLength(1);
  expect(listImages('preview')).toHaveLength(0);
});

it('renders a missing file once for two pictures', async () => {
  const transformImage = await renderPictures(['thumbnail', 'thumbnail']);

  for (const image of listImages('thumbnail')) await fireEventAsync(image, 'error');

  await waitFor(() => expect(transformImage).toHaveBeenCalledTimes(1));
});
