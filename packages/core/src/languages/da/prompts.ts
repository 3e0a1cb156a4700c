import type { PromptText } from '../schema/prompts';

export const prompts: PromptText = {};
