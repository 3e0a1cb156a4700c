import type { AdviceText } from '../schema/advice';

export const advice: AdviceText = {};
