import type { LanguagePack } from '../schema/languagePack';
import { advice } from './advice';
import { cues } from './cues';
import { exportLabels } from './exportLabels';
import { figures } from './figures';
import { formats } from './formats';
import { prompts } from './prompts';

export const nl: LanguagePack = {
  englishName: 'Dutch',
  nativeName: 'Nederlands',
  locale: 'nl-NL',
  advice,
  cues,
  exportLabels,
  figures,
  formats,
  prompts,
};
