import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { runOnRuntimeAsync } from 'react-native-worklets';

import { createImageProcessor } from '@/lib/device/imageProcessor';
import { StorageFullError } from '@/lib/foundation/errors/storageFull';
import { getRectangleCorners } from '@/lib/foundation/math/quadrilateral';

import { hasContainerFile, setUpContainer, writeContainerFile } from './support/deviceContainer';
import { device } from './support/fakeExpoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./support/fakeExpoFileSystem'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('@shopify/react-native-skia', () => ({}));
jest.mock('react-native-worklets', () => ({
  createWorkletRuntime: () => 'runtime',
  runOnRuntimeAsync: jest.fn(),
}));

const TRANSFORM = {
  rotation: 90,
  corners: getRectangleCorners({ x: 0, y: 1500, width: 2000, height: 1500 }),
  filter: 'original',
  outputSize: { width: 375, height: 500 },
  isGrayscale: true,
  encoding: { format: 'jpeg', quality: 0.6 },
};

setUpContainer();

function createRecordingProcessor({ saveError } = {}) {
  const steps = [];
  const allocations = { count: 0, peakCount: 0 };
  const createNativeObject = (members) => {
    allocations.count += 1;
    allocations.peakCount = Math.max(allocations.peakCount, allocations.count);
    return { ...members, release: () => (allocations.count -= 1) };
  };
  const createStepRecorder = (name) => (argument) => steps.push([name, argument]);
  const saveAsync = async (options) => {
    if (saveError) throw saveError;
    steps.push(['save', options]);
    return { uri: writeContainerFile('Caches/output.jpg') };
  };
  ImageManipulator.manipulate.mockImplementation(() =>
    createNativeObject({
      crop: createStepRecorder('crop'),
      resize: createStepRecorder('resize'),
      rotate: createStepRecorder('rotate'),
      renderAsync: async () => createNativeObject({ saveAsync }),
    }),
  );
  const tiffModule = {
    getTiffPageHeader: async () => ({ width: 10_000, height: 14_000 }),
    async decodeTiffPage(_uri, pageIndex, sampleSize) {
      steps.push(['decode', { pageIndex, sampleSize }]);
      return createNativeObject({ width: 10_000 / sampleSize, height: 14_000 / sampleSize });
    },
  };
  const imageFilter = {
    getImageSize: async () => ({ width: 4000, height: 3000 }),
    async decodeImage(_uri, sampleSize, isGrayscale) {
      steps.push(['decode', { sampleSize, isGrayscale }]);
      return createNativeObject({ width: 4000 / sampleSize, height: 3000 / sampleSize });
    },
  };
  const imageProcessor = createImageProcessor(imageFilter, {}, tiffModule);
  return { imageProcessor, steps, allocations };
}

it('crops and scales the subsampled bitmap, and rotates it last', async () => {
  const { imageProcessor, steps } = createRecordingProcessor();

  await imageProcessor.transformImage('file:///photo.heic', TRANSFORM);

  expect(steps).toEqual([
    ['decode', { sampleSize: 4, isGrayscale: true }],
    ['crop', { originX: 0, originY: 375, width: 500, height: 375 }],
    ['resize', { width: 500, height: 375 }],
    ['rotate', 90],
    ['save', { format: 'jpeg', compress: 0.6 }],
  ]);
});

it('releases every bitmap when saving fails', async () => {
  const { imageProcessor, allocations } = createRecordingProcessor({
    saveError: new Error('Encoder failed'),
  });

  await expect(imageProcessor.transformImage('file:///a', TRANSFORM)).rejects.toThrow(
    'Encoder failed',
  );

  expect(allocations.count).toBe(0);
});

it('holds the three native objects of one image at a time', async () => {
  const { imageProcessor, allocations } = createRecordingProcessor();

  await Promise.all(
    ['a', 'b', 'c'].map((name) => imageProcessor.transformImage(`file:///${name}`, TRANSFORM)),
  );

  expect(allocations.peakCount).toBe(3);
});

it('decodes a large TIFF page subsampled, and saves it as a JPEG', async () => {
  const { imageProcessor, steps } = createRecordingProcessor();
  const outputSize = { width: 2500, height: 3500 };

  await imageProcessor.tiffDecoder.renderPage('file:///scan.tif', 1, outputSize, 0.9);

  expect(steps).toEqual([
    ['decode', { pageIndex: 1, sampleSize: 4 }],
    ['crop', { originX: 0, originY: 0, ...outputSize }],
    ['resize', outputSize],
    ['save', { format: 'jpeg', compress: 0.9 }],
  ]);
});

it('does not decode a TIFF page while it holds another image', async () => {
  const { imageProcessor, allocations } = createRecordingProcessor();

  await Promise.all([
    imageProcessor.transformImage('file:///a', TRANSFORM),
    imageProcessor.tiffDecoder.renderPage('file:///scan.tif', 0, TRANSFORM.outputSize, 0.9),
  ]);

  expect(allocations.peakCount).toBe(3);
});

it('discards an output that a full disk may have truncated', async () => {
  const { imageProcessor } = createRecordingProcessor();
  device.availableByteCount = 0;

  await expect(imageProcessor.transformImage('file:///a', TRANSFORM)).rejects.toThrow(
    StorageFullError,
  );

  expect(hasContainerFile('Caches/output.jpg')).toBe(false);
});

describe('a filtered page', () => {
  const filterPage = () =>
    createRecordingProcessor().imageProcessor.transformImage('file:///photo.heic', {
      ...TRANSFORM,
      filter: 'clean',
    });

  it('has the bytes that the worklet runtime draws', async () => {
    runOnRuntimeAsync.mockResolvedValue(Uint8Array.of(1, 2, 3));

    const uri = await filterPage();

    expect([...(await new File(uri).bytes())]).toEqual([1, 2, 3]);
  });

  it('deletes the input image if drawing fails', async () => {
    runOnRuntimeAsync.mockRejectedValue(new Error('Skia could not create the surface'));

    await expect(filterPage()).rejects.toThrow('surface');

    expect(hasContainerFile('Caches/output.jpg')).toBe(false);
  });

  it('reports a disk that fills up while it is drawn', async () => {
    runOnRuntimeAsync.mockImplementation(async () => {
      device.availableByteCount = 0;
      return Uint8Array.of(1);
    });

    await expect(filterPage()).rejects.toThrow(StorageFullError);
  });
});
