import notices from '@/screens/about/notices.json';
import { buildNotices, listPackageDirectories, readPackageNotice } from './notices';

function getShippedText(packageName) {
  const notice = notices.packages.find(({ name }) => name === packageName);
  return notice?.paragraphIndexes.map((index) => notices.paragraphs[index]).join('\n') ?? '';
}

describe('notices.json (update it with `npx tsx scripts/generateNotices.ts`)', () => {
  test.each(listPackageDirectories([]))('holds the installed license of %s', (directory) => {
    const { name, paragraphs } = readPackageNotice(directory);
    expect(getShippedText(name)).toContain(paragraphs.join('\n'));
  });

  test("holds the font's own license", () => {
    expect(getShippedText('@expo-google-fonts/inter')).toContain('SIL OPEN FONT LICENSE');
  });
});

test('a bundled source is attributed to its innermost package', () => {
  expect(listPackageDirectories(['/node_modules/a/node_modules/@b/c/lib/index.js'])).toContain(
    '/node_modules/a/node_modules/@b/c',
  );
});

test('packages with the same license share its paragraphs', () => {
  const { packages } = buildNotices(['/node_modules/expo', '/node_modules/expo-font']);
  expect(packages[1].paragraphIndexes).toEqual(packages[0].paragraphIndexes);
});

test('a package with no license file is an error', () => {
  expect(() => readPackageNotice('/packages/core')).toThrow('Expected a license file');
});
