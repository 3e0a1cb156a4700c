export type ExportLabels = Record<string, never>;
