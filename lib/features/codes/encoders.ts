// Metro does not remove unused exports, so plugins/treeShakingTransformer.js bundles this file.
export {
  azteccode,
  code128,
  code39,
  code93ext,
  datamatrix,
  datamatrixrectangularextension,
  ean13,
  ean8,
  interleaved2of5,
  pdf417,
  qrcode,
  rationalizedCodabar,
  upca,
  upce,
} from 'bwip-js/generic';
