import { LANGUAGE_PACKS } from '../../languages';
import type { Language, ToughQuestion } from '../../records';

/** Plain text for the clipboard. Open flags travel with their answer. */
export function formatToughQuestions(items: readonly ToughQuestion[], language: Language): string {
  const { toCheck } = LANGUAGE_PACKS[language].exportLabels;
  const paragraphs = items.map(({ question, answer, flags }, index) => {
    const flagLines = flags.map(({ text, reason }) => `${toCheck}: “${text}” – ${reason}`);
    return [`${index + 1}. ${question}`, answer, ...flagLines].join('\n');
  });
  return paragraphs.join('\n\n');
}
