import { expose } from 'comlink';

import { drawPage } from '@/lib/imaging/drawPage';
import { drawWarp } from '@/lib/imaging/drawWarp';
import type { Warp } from '@/lib/imaging/warpPlan';
import type { PageDrawing, PageLayout } from '@/lib/services/pageDrawer';

import { loadOnce } from './loadOnce';
import { loadSkia } from './loadSkia';
import { loadPageFonts } from './pageFonts';

const skiaPromise = loadSkia({ locateFile: (name) => `/engines/${name}` });

const getPageFonts = loadOnce(async () =>
  loadPageFonts(await skiaPromise, async (modulePath) => {
    const response = await fetch(`/engines/fonts/${modulePath.split('/').at(-1)}`);
    return new Uint8Array(await response.arrayBuffer());
  }),
);

const skiaWorker = {
  async drawWarp(input: Blob, warp: Warp): Promise<Blob> {
    const bytes = drawWarp(await skiaPromise, new Uint8Array(await input.arrayBuffer()), warp);
    return new Blob([new Uint8Array(bytes)], { type: `image/${warp.encoding.format}` });
  },

  async drawPage(drawing: PageDrawing): Promise<PageLayout & { jpeg: Blob }> {
    const { jpegBytes, ...layout } = drawPage(await skiaPromise, await getPageFonts(), drawing);
    return { ...layout, jpeg: new Blob([new Uint8Array(jpegBytes)], { type: 'image/jpeg' }) };
  },
};

export type SkiaWorker = typeof skiaWorker;

expose(skiaWorker);
