export type PromptText = Record<string, never>;
