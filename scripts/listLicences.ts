/** `npm run licences`: rewrites the list that About shows. */
import { writeFileSync } from 'node:fs';
import { exportPhoneBundles } from './phoneBundles';
import { findShippedLicences } from './shippedLicences';

void exportPhoneBundles().then(() =>
  writeFileSync('src/screens/settings/licences.json', `${JSON.stringify(findShippedLicences(), null, 2)}\n`),
);
