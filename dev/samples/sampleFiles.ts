import { deleteTemporaryUri, readBlob } from '@/dev/engines/blobs';
import { pdfRenderer } from '@/dev/engines/pdfRenderer';
import { scaleSize } from '@/lib/features/pages/pageGeometry';

/** Each is a PDF in dev/public/samples, written by dev/scripts/prepareSamples.ts. */
export type SampleName =
  'boarding-pass' | 'event-ticket' | 'lease' | 'manual' | 'receipt' | 'wifi-card';

const PHOTO_LONG_SIDE = 1800;

function getSampleUri(name: SampleName): string {
  return `/samples/${name}.pdf`;
}

export async function readSample(name: SampleName): Promise<File[]> {
  return [new File([await readBlob(getSampleUri(name))], `${name}.pdf`)];
}

/** Returns one JPEG per page, as a camera would: the text has to be recognized. */
export async function photographSample(name: SampleName): Promise<File[]> {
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
