export type AdviceText = Record<string, never>;
