import { listLicenses } from '@/dev/scripts/listLicenses';
import licenses from '@/lib/features/settings/licenses.json';

it('lists the current dependencies (update with `npm run licenses`)', () => {
  expect(licenses).toEqual(listLicenses());
});
