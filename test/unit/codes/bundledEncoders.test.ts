import * as encoders from '@/lib/features/codes/encoders';
import { createModuleRecorder } from '@/lib/features/codes/moduleRecorder';
import { requireWithNode } from '@/test/support/requireWithNode';

// The retail formats accept only their own number of digits.
const RETAIL_TEXTS = {
  ean13: '4006381333931',
  ean8: '96385074',
  upca: '036000291452',
  upce: '01234565',
};
const OTHER_OPTIONS = {
  rationalizedCodabar: { text: 'A123456A' },
  datamatrixrectangularextension: { version: '20x36' },
};

let bundledEncoders;

beforeAll(() => {
  const { bundleEncoders } = requireWithNode('./plugins/treeShakingTransformer');
  const { code } = requireWithNode('esbuild').transformSync(bundleEncoders(), { format: 'cjs' });
  const bundledModule = { exports: {} };
  new Function('module', code)(bundledModule);
  bundledEncoders = bundledModule.exports;
});

it.each(Object.keys(encoders))('draws the same %s symbol with the bundled encoders', (bcid) => {
  const options = { bcid, scale: 1, text: RETAIL_TEXTS[bcid] ?? '123456', ...OTHER_OPTIONS[bcid] };

  const matrix = bundledEncoders[bcid]({ ...options }, createModuleRecorder());

  expect(matrix).toEqual(encoders[bcid]({ ...options }, createModuleRecorder()));
});
