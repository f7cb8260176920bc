import { expose } from 'comlink';

import { drawWarp } from '@/lib/imaging/drawWarp';
import type { Warp } from '@/lib/imaging/warpPlan';

import { loadSkia } from './loadSkia';

const skiaPromise = loadSkia({ locateFile: (name) => `/engines/${name}` });

const warpWorker = {
  async drawWarp(input: Blob, warp: Warp): Promise<Blob> {
    const bytes = drawWarp(await skiaPromise, new Uint8Array(await input.arrayBuffer()), warp);
    return new Blob([new Uint8Array(bytes)], { type: `image/${warp.encoding.format}` });
  },
};

export type WarpWorker = typeof warpWorker;

expose(warpWorker);
