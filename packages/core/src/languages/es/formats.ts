import type { FormatText } from '../schema/formats';

export const formats: FormatText = {};
