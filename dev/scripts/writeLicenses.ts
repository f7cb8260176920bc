import fs from 'node:fs';

import { listLicenses } from './listLicenses';

fs.writeFileSync(
  'lib/features/settings/licenses.json',
  `${JSON.stringify(listLicenses(), null, 2)}\n`,
);
