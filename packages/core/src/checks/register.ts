import { findFigures } from '../figures';
import type { CueLexicon } from '../languages/schema/cues';
import { analyzeNotes, findCues, getKeywords, type NoteLine } from '../notes';
import {
  CODE_FENCE,
  HEADING_MARK,
  LETTER_OR_DIGIT,
  removeBullet,
  removeInlineMarkup,
} from '../notes/markup';
import { memoizeByLanguages } from '../notes/memoize';
import { formatTableRow, parseTableRow } from '../notes/tables';
import { endsWithLinkWord, splitWordList, splitWords } from '../notes/words';
import type { Language } from '../records';
import { capitalizeSentence, LIST_MARKER } from './passages';
import { hasAnyCue } from './readMemo';
import { findLinesWithStem, findSourceLines } from './sources';

/** A template's gap, such as "[Your Name]". */
const PLACEHOLDER = /^\[[^\]\d]*\]\.?$/;
const LEADING_PUNCTUATION = /^\s*(?:[,.!:;–—]+\s*|$)/;
/** A chatty sentence is content when this share of its keywords is in the notes. */
const MIN_CONTENT_RATIO = 0.6;

const getPatterns = memoizeByLanguages((lexicons) => {
  const buildSource = (getWordList: (register: CueLexicon['register']) => string) => {
    const phrases = lexicons
      .flatMap(({ register }) => splitWordList(getWordList(register)))
      .sort((left, right) => right.length - left.length)
      .map((phrase) => phrase.replace(/,?_/g, ',?\\s+').replace(/'/g, "['’]"));
    return `(?:${phrases.join('|')})(?:(?<=['’,])|(?![\\p{L}\\d-]))`;
  };
  const buildOpener = (source: string) => new RegExp(`^¡?${source}(?:,?\\s+)?`, 'iu');
  const buildWord = (source: string) => new RegExp(`, ${source},(?= )| ${source}(?= )`, 'giu');
  const fillerWords = buildSource((register) => register.fillerWords);
  const hedgeWords = buildSource((register) => register.hedgeWords);
  return {
    chatOpener: new RegExp(`^¡?${buildSource((register) => register.chatOpeners)}`, 'iu'),
    filler: {
      opener: buildOpener(
        `(?:${buildSource((register) => register.fillerOpeners)}|${fillerWords},)`,
      ),
      word: buildWord(fillerWords),
    },
    hedge: {
      opener: buildOpener(`(?:${buildSource((register) => register.hedgeOpeners)}|${hedgeWords},)`),
      word: buildWord(hedgeWords),
    },
    verbFinalOpener: lexicons[0]?.register.verbFinalOpener,
  };
});

function removeMarkup(sentence: string): string {
  if (CODE_FENCE.test(sentence) || PLACEHOLDER.test(sentence)) return '';
  const cells = parseTableRow(sentence);
  const text = cells ? formatTableRow(cells, []) : removeBullet(sentence.replace(HEADING_MARK, ''));
  return LETTER_OR_DIGIT.test(text) ? removeInlineMarkup(text) : '';
}

function removeChat(sentence: string, notes: string, language: Language): string {
  // Small models chat in English whatever the memo's language.
  const opener = getPatterns([language, 'en']).chatOpener.exec(sentence)?.[0];
  if (!opener) return sentence;
  const rest = sentence.slice(opener.length);
  const introduction =
    LEADING_PUNCTUATION.exec(rest) ?? (/\s/.test(opener) ? /^.*?:(?:\s+|$)/.exec(rest) : null);
  if (introduction) {
    return removeChat(capitalizeSentence(rest.slice(introduction[0].length)), notes, language);
  }
  // One word is chat only on its own: "Thanks to lower costs" is content.
  if (!/\s/.test(opener)) return sentence;
  const analysis = analyzeNotes(notes, language);
  const stems = getKeywords(rest, analysis.languages);
  const noteStems = stems.filter((stem) => findLinesWithStem(stem, analysis).length > 0);
  const hasContent =
    noteStems.length > stems.length * MIN_CONTENT_RATIO ||
    findFigures(rest, [language]).some(({ kind }) => kind !== 'period');
  return hasContent ? sentence : '';
}

function removePhrases(sentence: string, kind: 'filler' | 'hedge', language: Language): string {
  const { [kind]: patterns, verbFinalOpener } = getPatterns([language]);
  const opener = patterns.opener.exec(sentence)?.[0];
  const rest = sentence.slice(opener?.length);
  if (opener && LETTER_OR_DIGIT.test(rest)) {
    const isVerbFinal =
      verbFinalOpener && splitWords(verbFinalOpener).at(-1) === splitWords(opener).at(-1);
    const shortened = isVerbFinal ? `${verbFinalOpener} ${rest}` : capitalizeSentence(rest);
    return removePhrases(shortened, kind, language);
  }
  return sentence.replace(patterns.word, (phrase: string, offset: number) => {
    // Removal would break "a possibly urgent" and strengthen "not really".
    const previousWord = splitWords(sentence.slice(0, offset)).at(-1) ?? '';
    const isBound =
      endsWithLinkWord(sentence.slice(0, offset), [language]) ||
      findCues(previousWord, [language]).has('negation');
    return isBound ? phrase : '';
  });
}

function isHedgedByAuthor(sentence: string, notes: string, language: Language): boolean {
  const isHedged = ({ cues, content }: NoteLine) =>
    hasAnyCue(cues, ['hedge', 'uncertainty', 'tentative']) || content.includes('?');
  const sourceLines = findSourceLines(sentence, notes, language);
  // With no source, as in a translation, any hedge in the notes could be this one.
  return (sourceLines.length > 0 ? sourceLines : analyzeNotes(notes, language).lines).some(
    isHedged,
  );
}

/** Removes markup, chat, filler and the model's own hedges. Returns '' when nothing is left. */
export function cleanSentence(sentence: string, notes: string, language: Language): string {
  const plainText = removeChat(removeMarkup(sentence), notes, language);
  const hedgedText = removePhrases(plainText, 'filler', language);
  const directText = removePhrases(hedgedText, 'hedge', language);
  const keepsHedge = directText === hedgedText || isHedgedByAuthor(directText, notes, language);
  const text = keepsHedge ? hedgedText : directText;
  return text !== '' && removeBullet(sentence) !== sentence ? LIST_MARKER + text : text;
}
