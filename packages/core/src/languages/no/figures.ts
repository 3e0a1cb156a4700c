import type { FigureLexicon } from '../schema/figures';

export const figures: FigureLexicon = {};
