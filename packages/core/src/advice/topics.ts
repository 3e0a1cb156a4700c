import { LANGUAGE_PACKS } from '../languages';
import type { Topic } from '../languages/schema/advice';
import { splitWordList, splitWords } from '../notes/words';
import type { Language } from '../records';
import { foldText } from '../text';

const patternsByKey = new Map<string, RegExp>();

function getTopicPattern(topic: Topic, languages: readonly Language[]): RegExp {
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

/** The folded words of `text` between single spaces, which is the form that `findTopic` reads. */
export function toSearchText(text: string): string {
  return ` ${splitWords(text).join(' ')} `;
}

/** The offset in `searchText` of the first phrase of `topic`, or -1. The first word is at 0. */
export function findTopic(
  searchText: string,
  topic: Topic,
  languages: readonly Language[],
): number {
  return searchText.search(getTopicPattern(topic, languages));
}
