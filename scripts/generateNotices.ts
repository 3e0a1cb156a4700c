// Writes the About screen's third-party notices. Run it after a dependency changes.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';
import { APP_DIRECTORY } from './expoCli';
import { buildNotices, listPackageDirectories } from './notices';
import { exportPhoneBundles } from './phoneBundles';

const OUTPUT_PATH = path.join(APP_DIRECTORY, 'src/screens/about/notices.json');

async function generateNotices(): Promise<void> {
  const sourcePaths = exportPhoneBundles().flatMap((bundle) => bundle.sourcePaths);
  const notices = buildNotices(listPackageDirectories(sourcePaths));
  const formatOptions = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  writeFileSync(OUTPUT_PATH, await format(JSON.stringify(notices), formatOptions));
  console.log(`Wrote the notices of ${notices.packages.length} packages to ${OUTPUT_PATH}`);
}

void generateNotices();
