import type { AdviceText } from './advice';
import type { CueLexicon } from './cues';
import type { ExportLabels } from './exportLabels';
import type { FigureLexicon } from './figures';
import type { FormatText } from './formats';
import type { PromptText } from './prompts';

export interface LanguagePack {
  englishName: string;
  nativeName: string;
  /** BCP 47 tag for dictation and dates. */
  locale: string;
  advice: AdviceText;
  cues: CueLexicon;
  exportLabels: ExportLabels;
  figures: FigureLexicon;
  formats: FormatText;
  prompts: PromptText;
}
