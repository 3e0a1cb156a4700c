export type FigureLexicon = Record<string, never>;
