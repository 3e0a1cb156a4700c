import type { SourceFile } from '@preread/core/import';

export type PickedFile = SourceFile;

export interface PdfDocument {
  fileName: string;
  html: string;
  /** In points. */
  pageSize: { width: number; height: number };
}

export interface Files {
  /** Resolves to null when the author cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareJsonFile(fileName: string, json: string): Promise<void>;
  sharePdf(pdf: PdfDocument): Promise<void>;
  /** Deletes every cached export and picked copy. */
  deleteCachedFiles(): Promise<void>;
}
