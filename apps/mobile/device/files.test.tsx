import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { files } from './files';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF = {
  fileName: 'Q3 update.pdf',
  html: '<p>Memo</p>',
  pageSize: { width: 595, height: 842 },
};

function createCachedFile(directoryName, content) {
  const file = new File(Paths.cache, directoryName, 'generated-name');
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

function stubPickedFile(name, content) {
  const cachedCopy = createCachedFile('DocumentPicker', content);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name, uri: cachedCopy.uri }] });
  return cachedCopy;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  printToFileAsync.mockImplementation(async () => ({ uri: createCachedFile('Print', '%PDF').uri }));
});
afterEach(() => jest.useRealTimers());

describe('pickFile', () => {
  test('resolves to null when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await files.pickFile()).toBeNull();
  });

  test("returns the file's original name, size and bytes", async () => {
    stubPickedFile('call.vtt', 'WEBVTT');
    const { name, byteCount, readBytes } = await files.pickFile();
    const text = String.fromCharCode(...(await readBytes()));
    expect({ name, byteCount, text }).toEqual({ name: 'call.vtt', byteCount: 6, text: 'WEBVTT' });
  });

  test('deletes the cached copy once it is read', async () => {
    const cachedCopy = stubPickedFile('call.vtt', 'WEBVTT');
    await (await files.pickFile()).readBytes();
    expect(cachedCopy.exists).toBe(false);
  });
});

describe('sharePdf', () => {
  test('prints at the page size, whatever the system font size', async () => {
    await files.sharePdf(PDF);
    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: PDF.html,
      width: 595,
      height: 842,
      textZoom: 100,
    });
  });

  test.each(['Q3 update.pdf', 'Årsmøte 2027.pdf', 'Margin up 12% #2.pdf'])(
    'shares the printed file as "%s"',
    async (fileName) => {
      await files.sharePdf({ ...PDF, fileName });
      expect([getSharedFile().name, getSharedFile().textSync()]).toEqual([fileName, '%PDF']);
    },
  );
});

describe('a shared file', () => {
  test('is deleted on iOS when the share sheet closes', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    await files.shareJsonFile('backup.json', '{}');
    expect(getSharedFile().exists).toBe(false);
  });

  test("stays readable for Android's receiving app", async () => {
    await files.shareJsonFile('backup.json', '{}');
    expect(getSharedFile().textSync()).toBe('{}');
  });

  test('is deleted on Android after ten minutes', async () => {
    await files.shareJsonFile('backup.json', '{}');
    jest.advanceTimersByTime(10 * 60_000);
    expect(getSharedFile().exists).toBe(false);
  });
});

test.each(['Exports', 'DocumentPicker', 'Print'])(
  'deleteCachedFiles empties the %s directory',
  async (directoryName) => {
    const cachedFile = createCachedFile(directoryName, 'Confidential');
    await files.deleteCachedFiles();
    expect(cachedFile.exists).toBe(false);
  },
);
