import fs from 'node:fs/promises';
import path from 'node:path';

import { createPdf, type Pdf } from '@/dev/samples/papers/drawing';
import { drawLease } from '@/dev/samples/papers/lease';
import { drawManual } from '@/dev/samples/papers/manual';
import {
  drawCafeReceipt,
  drawFuelReceipt,
  drawHardwareReceipt,
} from '@/dev/samples/papers/receipt';
import { drawBoardingPass, drawEventTicket, drawWifiCard } from '@/dev/samples/papers/tickets';
import type { SampleName } from '@/dev/samples/sampleFiles';

import { PUBLIC_DIRECTORY } from './paths';

const SAMPLES_DIRECTORY = path.join(PUBLIC_DIRECTORY, 'samples');

const DRAW_FUNCTIONS: Record<SampleName, (pdf: Pdf) => void | Promise<void>> = {
  'boarding-pass': drawBoardingPass,
  'cafe-receipt': drawCafeReceipt,
  'event-ticket': drawEventTicket,
  'fuel-receipt': drawFuelReceipt,
  lease: drawLease,
  manual: drawManual,
  receipt: drawHardwareReceipt,
  'wifi-card': drawWifiCard,
};

/** Writes the sample papers to dev/public/samples. */
export async function prepareSamples(): Promise<void> {
  await fs.mkdir(SAMPLES_DIRECTORY, { recursive: true });
  for (const [name, draw] of Object.entries(DRAW_FUNCTIONS)) {
    await fs.writeFile(path.join(SAMPLES_DIRECTORY, `${name}.pdf`), await createPdf(draw));
  }
}
