import { LANGUAGE_PACKS } from '../languages';
import type { CueLexicon } from '../languages/schema/cues';
import type { Language } from '../records';

/** More than the distinct words of the longest notes. */
const MAX_CACHED_WORD_COUNT = 10_000;

const wordCaches: Map<string, unknown>[] = [];

/** Returns a getter that runs `build` once for each list of languages, on first use. */
export function memoizeByLanguages<Value>(
  build: (lexicons: CueLexicon[], languages: readonly Language[]) => Value,
): (languages: readonly Language[]) => Value {
  const cache = new Map<string | undefined, Value>();
  return (languages) => {
    const key = languages.length === 1 ? languages[0] : languages.join();
    let value = cache.get(key);
    if (value === undefined) {
      const lexicons = languages.map((code) => LANGUAGE_PACKS[code].cues);
      value = build(lexicons, languages);
      cache.set(key, value);
    }
    return value;
  };
}

/** Returns a getter that runs `build` once for each `owner`, and frees the result with it. */
export function memoizeByObject<Owner extends object, Value>(
  build: (owner: Owner) => Value,
): (owner: Owner) => Value {
  const cache = new WeakMap<Owner, Value>();
  return (owner) => {
    let value = cache.get(owner);
    if (value === undefined) {
      value = build(owner);
      cache.set(owner, value);
    }
    return value;
  };
}

/** Returns a getter that caches `build` for at most `MAX_CACHED_WORD_COUNT` words. */
export function memoizeByWord<Value>(build: (word: string) => Value): (word: string) => Value {
  const cache = new Map<string, Value>();
  wordCaches.push(cache);
  return (word) => {
    let value = cache.get(word);
    if (value === undefined) {
      if (cache.size >= MAX_CACHED_WORD_COUNT) cache.clear();
      value = build(word);
      cache.set(word, value);
    }
    return value;
  };
}

/** Empties each cache of `memoizeByWord`, so that the words of earlier notes are freed. */
export function clearWordCaches(): void {
  for (const cache of wordCaches) cache.clear();
}
