import { findUnshippedSources } from './phoneBundles';

const ENTRY_PATH = '/apps/mobile/index.ts';

test.each([
  '/dev/services/billing.ts',
  '/test/support/cannedModel.ts',
  '/packages/core/src/text/fold.test.ts',
])('findUnshippedSources reports %s', (sourcePath) => {
  expect(findUnshippedSources([ENTRY_PATH, sourcePath])).toEqual([sourcePath]);
});

test.each(['/apps/mobile/device/files.ts', '/node_modules/library/dev/index.js'])(
  'findUnshippedSources accepts %s',
  (sourcePath) => {
    expect(findUnshippedSources([ENTRY_PATH, sourcePath])).toEqual([]);
  },
);

test('findUnshippedSources throws on an unknown path format', () => {
  expect(() => findUnshippedSources(['index.ts', '../../dev/index.ts'])).toThrow(ENTRY_PATH);
});
