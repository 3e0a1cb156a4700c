import { findCues, getKeywords, type NotesAnalysis } from '../notes';
import { memoizeByLanguages } from '../notes/memoize';
import { buildWordSet, splitWords } from '../notes/words';
import { LANGUAGES, type Flag } from '../records';
import { foldText, type TextSpan } from '../text';
import { createFlag, type Draft, type MemoSentence } from './readMemo';
import { FLAG_REASONS } from './reasons';

/** Acronyms and codes such as "ARR" and "Q3" do not match. */
const CAPITALIZED_WORD = /(?<![\p{L}\d])\p{Lu}\p{Ll}\p{L}*(?![\p{L}\d])/gu;
const CLAUSE_OPENING = /(?:^[^\p{L}]*|[:;.!?(“"«–—-]\s*)$/u;
/** Around a word of a label in title case, such as "Key Concern:". */
const LABEL_START = /^\P{L}*(?:\p{Lu}\p{L}* )+$/u;
const LABEL_END = /^(?: \p{Lu}\p{L}*)*:/u;
const CAPITALIZED_START = /^(?:\p{Lu}\p{Ll}+[ -]?)+/u;
const CAPITALIZED_END = /(?:\p{Lu}\p{Ll}+[ -])+$/u;
const MIN_ACRONYM_LENGTH = 3;
/** In words: "Sarah owns", "Sarah is responsible". */
const OWNER_CUE_REACH = 2;

const getNameRules = memoizeByLanguages((lexicons) => ({
  honorifics: buildWordSet(lexicons, ({ names }) => names.honorifics),
  companySuffixes: buildWordSet(lexicons, ({ names }) => names.companySuffixes),
  commonWords: buildWordSet(lexicons, ({ names, linkWords, stopWords }) =>
    [names.capitalizedTerms, names.honorifics, names.companySuffixes, linkWords, stopWords].join(
      ' ',
    ),
  ),
  capitalizesNouns: lexicons.some(({ names }) => names.capitalizesNouns),
}));

const getGivenNames = memoizeByLanguages((lexicons) =>
  buildWordSet(lexicons, ({ names }) => names.givenNames),
);

export function isGivenName(word: string): boolean {
  return getGivenNames(LANGUAGES).has(foldText(word));
}

/** The author's words outside the notes' lines: headings, typed sentences and speaker labels. */
function collectAuthorWords(draft: Draft, analysis: NotesAnalysis): Set<string> {
  const texts = [
    ...draft.sections.map(({ heading }) => heading),
    ...draft.authoredSentences,
    ...new Set(analysis.lines.map(({ speaker }) => speaker ?? '')),
  ];
  // Editing another part of a sentence does not vouch for a name that was flagged in it.
  const flaggedWords = draft.flags
    .filter(({ reason }) => reason === FLAG_REASONS.unknownName)
    .flatMap(({ text }) => splitWords(text));
  return new Set(splitWords(texts.join(' ')).filter((word) => !flaggedWords.includes(word)));
}

function isInNotes(word: string, { languages, linesByKeyword }: NotesAnalysis): boolean {
  const spellings = [word, word.replace(/s$/, ''), `${word}s`];
  const stems = getKeywords(spellings.join(' '), languages);
  if (!isGivenName(word)) return stems.some((stem) => linesByKeyword.has(stem));
  // "Maria" and "Mario" can share a stem, so a given name must match whole.
  return stems
    .flatMap((stem) => linesByKeyword.get(stem) ?? [])
    .some(({ content }) => splitWords(content).some((other) => spellings.includes(other)));
}

/** Whether the word at the start of `rest` is part of, say, "Single Sign-On" for the notes' "SSO". */
function expandsAcronym(before: string, rest: string, analysis: NotesAnalysis): boolean {
  const run = `${CAPITALIZED_END.exec(before)?.[0] ?? ''}${CAPITALIZED_START.exec(rest)?.[0] ?? ''}`;
  const initials = splitWords(run)
    .map((word) => word.charAt(0))
    .join('');
  // The first word can be an article that starts the sentence.
  return [initials, initials.slice(1)].some(
    (acronym) => acronym.length >= MIN_ACRONYM_LENGTH && isInNotes(acronym, analysis),
  );
}

/** Whether a capitalised word is a name, judged by the text `before` and `after` it. */
function isUsedAsName(before: string, after: string, { languages }: NotesAnalysis): boolean {
  const { honorifics, companySuffixes, capitalizesNouns } = getNameRules(languages);
  const previousWord = splitWords(before).at(-1) ?? '';
  const nextWords = splitWords(after).slice(0, OWNER_CUE_REACH);
  if (honorifics.has(previousWord) || companySuffixes.has(nextWords[0] ?? '')) return true;
  const isInLabel = LABEL_START.test(before) && LABEL_END.test(after);
  if (capitalizesNouns || isInLabel) return false;
  if (CLAUSE_OPENING.test(before)) {
    return /^ \p{Ll}/u.test(after) && findCues(nextWords.join(' '), languages).has('ownerVerb');
  }
  // A translation renames places and institutions.
  return languages.length === 1 || isGivenName(previousWord);
}

/** Returns a function that flags the names in a sentence that the author never wrote. */
export function createNameCheck(
  draft: Draft,
  analysis: NotesAnalysis,
): (sentence: MemoSentence) => Flag[] {
  const { commonWords } = getNameRules(analysis.languages);
  const authorWords = collectAuthorWords(draft, analysis);
  const isKnownWord = (word: string) =>
    commonWords.has(word) || authorWords.has(word) || isInNotes(word, analysis);

  return (sentence) => {
    const names: TextSpan[] = [];
    for (const { 0: text, index } of sentence.text.matchAll(CAPITALIZED_WORD)) {
      const start = sentence.start + index;
      const isFigure = sentence.figures.some(({ span }) => span.start <= start && start < span.end);
      if (isFigure || isKnownWord(foldText(text))) continue;

      const before = sentence.text.slice(0, index);
      const after = sentence.text.slice(index + text.length);
      if (expandsAcronym(before, text + after, analysis)) continue;
      const previousName = names.at(-1);
      // A title can be in title case, so its capitals prove nothing.
      const isTitle = sentence.sectionIndex === null;
      if (previousName?.end === start - 1 && !isTitle) {
        previousName.text += before.slice(-1) + text;
        previousName.end = start + text.length;
      } else if (isGivenName(text) || (!isTitle && isUsedAsName(before, after, analysis))) {
        names.push({ text, start, end: start + text.length });
      }
    }
    return names.map((name) => createFlag(sentence, FLAG_REASONS.unknownName, name));
  };
}
