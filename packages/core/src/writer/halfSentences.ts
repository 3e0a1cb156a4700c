import { LANGUAGE_PACKS } from '../languages';
import { ModelError } from '../model';
import type { Language } from '../records';
import { foldText, splitSentences } from '../text';

const TERMINATOR_PATTERN = /[.!?]["'”“’»«)*_\s]*$/;
const CONTINUATION_PATTERN = /(?:[,;:(…]|\.{3}|\s[-–—])$/;

function endsOpenly(sentence: string, language: Language): boolean {
  const lastWord = sentence.slice(sentence.lastIndexOf(' ') + 1);
  const danglingWords = LANGUAGE_PACKS[language].prompts.danglingWords.split(' ');
  return CONTINUATION_PATTERN.test(sentence) || danglingWords.includes(lastWord);
}

/** A sentence that stops where the author stopped was not cut. */
function endsSourceRow(sentence: string, sourceText: string): boolean {
  const foldedSentence = foldText(sentence);
  return sourceText.split('\n').some((row) => foldText(row).trimEnd().endsWith(foldedSentence));
}

/**
 * Removes a half sentence from the end of each body. A missing full stop alone counts only at the
 * very end of the reply, after a sentence that has one, since elsewhere it is a matter of style.
 */
export function removeHalfSentences(
  bodies: readonly string[],
  sourceText: string,
  language: Language,
): string[] {
  const lastBody = bodies.filter(Boolean).at(-1);
  return bodies.map((body) => {
    const lastSentence = splitSentences(body).at(-1);
    if (!lastSentence) return body;
    const precedingText = body.slice(0, lastSentence.start).trimEnd();
    const lacksFinalStop =
      body === lastBody && TERMINATOR_PATTERN.test(precedingText) && !TERMINATOR_PATTERN.test(body);
    if (!lacksFinalStop && !endsOpenly(lastSentence.text, language)) return body;
    if (endsSourceRow(lastSentence.text, sourceText)) return body;
    if (precedingText === '') throw new ModelError('invalidOutput');
    return precedingText;
  });
}
