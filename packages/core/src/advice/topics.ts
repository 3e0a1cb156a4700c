import { LANGUAGE_PACKS } from '../languages';
import type { Topic } from '../languages/schema/advice';
import { splitWordList, splitWords } from '../notes/words';
import type { Language } from '../records';
import { foldText } from '../text';

const patternsByKey = new Map<string, RegExp>();

/** Matches a phrase of `topic` in the output of `toSearchText`. Built on first use. */
export function getTopicPattern(topic: Topic, languages: readonly Language[]): RegExp {
  const key = `${topic} ${languages.join()}`;
  let pattern = patternsByKey.get(key);
  if (!pattern) {
    const wordList = languages.map((code) => LANGUAGE_PACKS[code].advice.topics[topic]).join(' ');
    const phrases = splitWordList(foldText(wordList)).join('|');
    pattern = new RegExp(` (?:${phrases.replaceAll('_', ' ').replaceAll('*', '\\S*')}) `);
    patternsByKey.set(key, pattern);
  }
  return pattern;
}

/** The folded words of `text`, each between single spaces. */
export function toSearchText(text: string): string {
  return ` ${splitWords(text).join(' ')} `;
}

export function startsWithTopic(
  text: string,
  topic: Topic,
  languages: readonly Language[],
): boolean {
  return toSearchText(text).search(getTopicPattern(topic, languages)) === 0;
}
