import type { CueLexicon } from '../schema/cues';

export const cues: CueLexicon = {};
