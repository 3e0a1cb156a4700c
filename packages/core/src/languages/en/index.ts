import type { LanguagePack } from '../schema/languagePack';
import { advice } from './advice';
import { cues } from './cues';
import { exportLabels } from './exportLabels';
import { figures } from './figures';
import { formats } from './formats';
import { prompts } from './prompts';

export const en: LanguagePack = {
  englishName: 'English',
  nativeName: 'English',
  locale: 'en-US',
  advice,
  cues,
  exportLabels,
  figures,
  formats,
  prompts,
};
