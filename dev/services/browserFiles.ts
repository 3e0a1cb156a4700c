import type { Files, PickedFile } from '@/services';
import { showSystemSheet } from './systemSheetStore';

function pickFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise((resolve) => {
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      if (!file) return resolve(null);
      resolve({
        name: file.name,
        byteCount: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      });
    });
    input.click();
  });
}

export function createBrowserFiles(): Files {
  const objectUrls: string[] = [];
  return {
    pickFile,
    async shareJsonFile(fileName, json) {
      const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
      objectUrls.push(href);
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
    },
    async sharePdf({ fileName, html }) {
      await showSystemSheet({ title: 'Share sheet', fields: { File: fileName }, html });
    },
    async deleteCachedFiles() {
      for (const objectUrl of objectUrls.splice(0)) URL.revokeObjectURL(objectUrl);
    },
  };
}
