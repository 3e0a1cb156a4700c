import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Files } from '@/services';

const EXPORTS_DIRECTORY_NAME = 'Exports';
/** expo-document-picker and expo-print choose their own directory names. */
const CACHE_DIRECTORY_NAMES = [EXPORTS_DIRECTORY_NAME, 'DocumentPicker', 'Print'];
/** Android's share sheet closes before the receiving app reads the file. */
const ANDROID_EXPORT_RETENTION_MS = 10 * 60 * 1000;
const JSON_TYPE = { mimeType: 'application/json', UTI: 'public.json' };
const PDF_TYPE = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function shareExport(
  fileName: string,
  fileType: SharingOptions,
  writeFile: (file: File) => void | Promise<void>,
): Promise<void> {
  // One directory per export, so a second export cannot replace a file that is still being read.
  const directory = new Directory(Paths.cache, EXPORTS_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  try {
    const file = new File(directory, fileName);
    await writeFile(file);
    await shareAsync(file.uri, fileType);
  } finally {
    if (Platform.OS === 'ios') deleteIfExists(directory);
    else setTimeout(() => deleteIfExists(directory), ANDROID_EXPORT_RETENTION_MS);
  }
}

export const files: Files = {
  async pickFile() {
    // No type filter: file providers report no reliable MIME type for .md, .vtt or .srt.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const cachedCopy = new File(asset.uri);
    return {
      name: asset.name,
      byteCount: cachedCopy.size,
      readBytes: () => cachedCopy.bytes().finally(() => deleteIfExists(cachedCopy)),
    };
  },

  shareJsonFile: (fileName, json) => shareExport(fileName, JSON_TYPE, (file) => file.write(json)),

  sharePdf: ({ fileName, html, pageSize }) =>
    shareExport(fileName, PDF_TYPE, async (file) => {
      // Without `textZoom`, Android scales the page's text by the system font size.
      const { uri } = await printToFileAsync({ html, ...pageSize, textZoom: 100 });
      await new File(uri).move(file);
    }),

  async deleteCachedFiles() {
    for (const name of CACHE_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
  },
};
