import { EXPORT_DIRECTORY } from './paths';
import { runExpo } from './runExpo';

void runExpo([
  'export',
  '--platform',
  'web',
  '--output-dir',
  EXPORT_DIRECTORY,
  ...process.argv.slice(2),
]);
