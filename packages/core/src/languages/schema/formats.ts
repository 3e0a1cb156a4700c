export type FormatText = Record<string, never>;
