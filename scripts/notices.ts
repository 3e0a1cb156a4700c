import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import appManifest from '../apps/mobile/package.json';
import coreManifest from '../packages/core/package.json';
import { ROOT_DIRECTORY } from './expoCli';

const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice|copying)/i;
/** Matches up to the innermost package of a source map path. */
const PACKAGE_DIRECTORY_PATTERN = /^.*\/node_modules\/(@[^/]+\/)?[^/]+/;
const REACT_NATIVE_DIRECTORY = '/node_modules/react-native';

/**
 * The packages in `sourcePaths`, plus the direct dependencies, some of which ship only native
 * code. In all these paths the leading slash stands for the repository root.
 */
export function listPackageDirectories(sourcePaths: readonly string[]): string[] {
  const dependencyDirectories = Object.keys({
    ...appManifest.dependencies,
    ...coreManifest.dependencies,
  })
    .filter((name) => name !== coreManifest.name)
    .map((name) => `/node_modules/${name}`);
  const bundledDirectories = sourcePaths.flatMap(
    (sourcePath) => PACKAGE_DIRECTORY_PATTERN.exec(sourcePath)?.[0] ?? [],
  );
  return [...new Set([...dependencyDirectories, ...bundledDirectories])].sort();
}

function readPackageFile(packageDirectory: string, fileName: string): string {
  return readFileSync(path.join(ROOT_DIRECTORY, packageDirectory, fileName), 'utf8');
}

function readLicenseText(packageDirectory: string): string {
  const texts = readdirSync(path.join(ROOT_DIRECTORY, packageDirectory))
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .map((fileName) => readPackageFile(packageDirectory, fileName));
  if (texts.length > 0) return texts.join('\n\n');
  // React Native's monorepo publishes its license file in the main package only.
  if (packageDirectory.includes('/@react-native/')) return readLicenseText(REACT_NATIVE_DIRECTORY);
  throw new Error(`Expected a license file in "${packageDirectory}".`);
}

export function readPackageNotice(packageDirectory: string) {
  const { name, license }: { name: string; license: string } = JSON.parse(
    readPackageFile(packageDirectory, 'package.json'),
  );
  // Hard-wrapped lines are joined, so that the text reflows on a phone.
  const paragraphs = readLicenseText(packageDirectory)
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
  return { name, license, paragraphs };
}

/** Stores each distinct paragraph once: most licenses differ only in their copyright line. */
export function buildNotices(packageDirectories: readonly string[]) {
  const notices = packageDirectories.map(readPackageNotice);
  const paragraphs = [...new Set(notices.flatMap((notice) => notice.paragraphs))];
  const names = [...new Set(notices.map(({ name }) => name))].sort();
  const packages = names.map((name) => {
    const versions = notices.filter((notice) => notice.name === name);
    return {
      name,
      license: [...new Set(versions.map(({ license }) => license))].join(', '),
      paragraphIndexes: versions
        .flatMap((version) => version.paragraphs)
        .map((paragraph) => paragraphs.indexOf(paragraph)),
    };
  });
  return { packages, paragraphs };
}
