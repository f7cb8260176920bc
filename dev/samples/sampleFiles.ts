import { deleteTemporaryUri, readBlob } from '@/dev/engines/blobs';
import { createCanvasContext } from '@/dev/engines/canvas';
import { pdfRenderer } from '@/dev/engines/pdfRenderer';
import { scaleSize } from '@/lib/features/pages/pageGeometry';

/** Each is a PDF in dev/public/samples, written by dev/scripts/prepareSamples.ts. */
export type SampleName =
  | 'boarding-pass'
  | 'cafe-receipt'
  | 'event-ticket'
  | 'fuel-receipt'
  | 'lease'
  | 'manual'
  | 'receipt'
  | 'wifi-card';

const PHOTO_LONG_SIDE = 1800;
const TILTED_PHOTO = { width: 1200, height: 1600, paperHeight: 1150, angle: -0.16, shear: 0.06 };
const BACKGROUND_COLOR = '#5B4636';

function getSampleUri(name: SampleName): string {
  return `/samples/${name}.pdf`;
}

export async function readSample(name: SampleName): Promise<File[]> {
  return [new File([await readBlob(getSampleUri(name))], `${name}.pdf`)];
}

/** Returns one JPEG for each page of the sample `name`, so that its text needs OCR. */
export async function renderSampleScans(name: SampleName): Promise<File[]> {
  const result = await pdfRenderer.openPdf(getSampleUri(name));
  if (result.status !== 'open') throw new Error(`The sample ${name} is ${result.status}`);

  const photos: File[] = [];
  for (let pageIndex = 0; pageIndex < result.pdf.pageCount; pageIndex++) {
    const { width, height } = await result.pdf.getPageSize(pageIndex);
    const scale = PHOTO_LONG_SIDE / Math.max(width, height);
    const pixelSize = scaleSize({ width, height }, scale);
    const uri = await result.pdf.renderPage(pageIndex, pixelSize, 0.9);
    photos.push(new File([await readBlob(uri)], `${name}-${pageIndex + 1}.jpg`));
    deleteTemporaryUri(uri);
  }
  await result.pdf.close();
  return photos;
}

async function drawTiltedPhoto(scan: File): Promise<File> {
  const { width, height, paperHeight, angle, shear } = TILTED_PHOTO;
  const paper = await createImageBitmap(scan);
  const paperWidth = (paperHeight * paper.width) / paper.height;
  const context = createCanvasContext({ width, height });
  context.fillStyle = BACKGROUND_COLOR;
  context.fillRect(0, 0, width, height);
  context.transform(1, 0, shear, 1, width / 2, height / 2);
  context.rotate(angle);
  context.drawImage(paper, -paperWidth / 2, -paperHeight / 2, paperWidth, paperHeight);
  paper.close();
  const jpeg = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
  return new File([jpeg], scan.name);
}

/** Returns one JPEG for each page of the sample `name`, rotated and sheared on a background. */
export async function renderTiltedSamplePhotos(name: SampleName): Promise<File[]> {
  return Promise.all((await renderSampleScans(name)).map(drawTiltedPhoto));
}
