import fs from 'node:fs';

interface LicenseEntry {
  name: string;
  license: string;
  url: string;
}

interface PackageManifest {
  license?: string;
  homepage?: string;
  repository?: string | { url: string };
  dependencies?: Record<string, string>;
}

/** Shipped in the app, but not described by an npm package of their own. */
const BUNDLED_WORKS: LicenseEntry[] = [
  { name: 'Inter', license: 'OFL-1.1', url: 'https://github.com/rsms/inter' },
  {
    name: 'Material Design Icons',
    license: 'Apache-2.0',
    url: 'https://github.com/Templarian/MaterialDesign',
  },
  { name: 'PDFium', license: 'BSD-3-Clause', url: 'https://pdfium.googlesource.com/pdfium' },
  {
    name: 'PdfiumAndroidKt',
    license: 'Apache-2.0',
    url: 'https://github.com/johngray1965/PdfiumAndroidKt',
  },
  { name: 'Skia', license: 'BSD-3-Clause', url: 'https://skia.org' },
  { name: 'SQLite', license: 'Public domain', url: 'https://sqlite.org/copyright.html' },
  { name: 'zxing-cpp', license: 'Apache-2.0', url: 'https://github.com/zxing-cpp/zxing-cpp' },
];

function readManifest(directory: string): PackageManifest {
  return JSON.parse(fs.readFileSync(`${directory}/package.json`, 'utf8')) as PackageManifest;
}

function readLicenseEntry(name: string): LicenseEntry {
  const { license, homepage, repository } = readManifest(`node_modules/${name}`);
  const source = (typeof repository === 'string' ? repository : repository?.url) ?? homepage;
  const repositoryName = source?.match(
    /(?:github(?:\.com)?[:/]|^)([\w.-]+\/[\w.-]+?)(?:\.git)?(?:[/#]|$)/,
  )?.[1];
  if (!license || !repositoryName)
    throw new Error(`${name} names no license or no GitHub repository`);
  return { name, license, url: `https://github.com/${repositoryName}` };
}

/** Lists what the Licenses screen shows: the app's direct dependencies and its bundled works. */
export function listLicenses(): LicenseEntry[] {
  const packageNames = Object.keys(readManifest('.').dependencies ?? {});
  return [...BUNDLED_WORKS, ...packageNames.map(readLicenseEntry)];
}
