import { findCues, getKeywords, type NotesAnalysis } from '../notes';
import { buildWordSet, memoizeByLanguages, splitWords } from '../notes/words';
import { LANGUAGES, type Flag } from '../records';
import { foldText } from '../text';
import { createFlag, type Draft, type MemoSentence } from './readMemo';
import { FLAG_REASONS } from './reasons';

/** Consecutive capitalised words. Acronyms and codes such as "ARR" and "Q3" do not match. */
const CAPITALIZED_RUN =
  /(?<![\p{L}\d])\p{Lu}[\p{Ll}\p{M}]\p{L}*(?:[ -]\p{Lu}[\p{Ll}\p{M}]\p{L}*)*(?![\p{L}\p{M}\d])/gu;
const CLAUSE_OPENING = /(?:^[^\p{L}]*|[:;.!?(“"«–—-]\s*)$/u;
/** "Sarah owns", "Sarah is responsible", "Sarah will own". */
const OWNER_CUE_REACH = 2;

const getNameRules = memoizeByLanguages((lexicons) => ({
  honorifics: buildWordSet(lexicons, ({ names }) => names.honorifics),
  givenNames: buildWordSet(lexicons, ({ names }) => names.givenNames),
  companySuffixes: buildWordSet(lexicons, ({ names }) => names.companySuffixes),
  commonWords: buildWordSet(
    lexicons,
    ({ names, linkWords, stopWords }) =>
      `${names.capitalizedTerms} ${names.honorifics} ${names.companySuffixes} ${linkWords} ${stopWords}`,
  ),
  capitalizesNouns: lexicons.some(({ names }) => names.capitalizesNouns),
}));

/** Returns a function that flags the names in a sentence that the author never wrote. */
export function createNameCheck(
  draft: Draft,
  analysis: NotesAnalysis,
): (sentence: MemoSentence) => Flag[] {
  const { languages, linesByKeyword } = analysis;
  const { honorifics, companySuffixes, commonWords, capitalizesNouns } = getNameRules(languages);
  const { givenNames } = getNameRules(LANGUAGES);
  const headings = draft.sections.map(({ heading }) => heading);
  const authorWords = new Set(splitWords([...headings, ...draft.authoredSentences].join(' ')));
  // German capitalises every noun, and a translation renames places and institutions.
  const isCapitalEvidence = !capitalizesNouns && languages.length === 1;

  const isKnownWord = (word: string) => {
    if (commonWords.has(word) || authorWords.has(word)) return true;
    const baseWord = word.replace(/s$/, '');
    const lines = getKeywords(`${word} ${baseWord} ${baseWord}s`, languages).flatMap(
      (stem) => linesByKeyword.get(stem) ?? [],
    );
    if (!givenNames.has(word)) return lines.length > 0;
    // "Maria" and "Mario" share a stem, so a given name must match whole.
    const spellings = [word, baseWord, `${word}s`];
    return lines.some((line) =>
      splitWords(line.content).some((other) => spellings.includes(other)),
    );
  };
  for (const speaker of new Set(analysis.lines.map((line) => line.speaker))) {
    for (const word of splitWords(speaker ?? '')) authorWords.add(word);
  }

  const isName = (run: string, before: string, after: string, isTitle: boolean) => {
    const words = splitWords(run);
    const nextWords = splitWords(after).slice(0, OWNER_CUE_REACH);
    const hasNameMarker =
      [splitWords(before).at(-1), words[0]].some((word) => honorifics.has(word ?? '')) ||
      [nextWords[0], words.at(-1)].some((word) => companySuffixes.has(word ?? ''));
    if (words.some((word) => givenNames.has(word) && !isKnownWord(word))) return true;
    if (isTitle) return false;
    if (hasNameMarker) return true;
    if (!isCapitalEvidence) return !capitalizesNouns && givenNames.has(words[0] ?? '');
    // A label such as "Key Dates:" is in title case.
    if (!CLAUSE_OPENING.test(before)) return true;
    if (words.slice(1).some((word) => !isKnownWord(word))) return !/^\s*(?::|$)/.test(after);
    return findCues(nextWords.join(' '), languages).has('owner');
  };

  return (sentence) =>
    [...sentence.text.matchAll(CAPITALIZED_RUN)].flatMap(({ 0: run, index }) => {
      const unknownWords = [...run.matchAll(/[^ -]+/g)]
        .map((match) => ({ word: match[0], start: sentence.start + index + match.index }))
        .filter(
          ({ word, start }) =>
            !sentence.figures.some(({ span }) => span.start <= start && start < span.end) &&
            !isKnownWord(foldText(word)),
        );
      const [first, last] = [unknownWords[0], unknownWords.at(-1)];
      const before = sentence.text.slice(0, index);
      const after = sentence.text.slice(index + run.length);
      if (!first || !last || !isName(run, before, after, sentence.sectionIndex === null)) return [];
      const end = last.start + last.word.length;
      const text = sentence.text.slice(first.start - sentence.start, end - sentence.start);
      return createFlag(sentence, FLAG_REASONS.unknownName, { text, start: first.start, end });
    });
}
