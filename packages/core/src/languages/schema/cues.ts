export type CueLexicon = Record<string, never>;
