import type { Language } from '../records';
import { splitSentences, type TextSpan } from '../text';
import { matchSpans, sliceSpan } from '../text/textSpan';
import { matchCues, type CueKind } from './cues';
import { LETTER_OR_DIGIT } from './markup';
import { isInsideSpan, type Range } from './spans';
import { foldWord, getLinkWords, splitWords } from './words';

const MAX_LINE_LENGTH = 300;
const TOKEN = new RegExp(String.raw`\(?https?://\S+|\S{1,${MAX_LINE_LENGTH}}`, 'gi');
const MIN_CLAUSE_LENGTH = 40;
/** Text of this length without punctuation is dictation, and splits at every clause. */
const MIN_DICTATION_LENGTH = 160;
const MAX_FRAGMENT_WORD_COUNT = 4;
const FRAGMENT_CUES: readonly CueKind[] = ['qualifier', 'caveat', 'uncertainty', 'unconfirmed'];

interface SplitOptions {
  languages: readonly Language[];
  /** The figures of the whole notes, and the paragraph's offset in them. */
  figures: readonly Range[];
  paragraphStart: number;
}

/** Whether a sentence only qualifies the previous one: "Unaudited.", "Not decided yet." */
function isTrailingFragment(text: string, languages: readonly Language[]): boolean {
  if (text.length > MIN_CLAUSE_LENGTH) return false;
  if (!LETTER_OR_DIGIT.test(text)) return true;
  const words = splitWords(text);
  return (
    words.length <= MAX_FRAGMENT_WORD_COUNT &&
    !/\d/.test(text) &&
    matchCues(words, languages).some(({ kind }) => FRAGMENT_CUES.includes(kind))
  );
}

const BREAK_SCORES = { forbidden: 0, afterLinkWord: 1, word: 2, punctuation: 3, clause: 4 };

/** Scores a line break before each token. */
function scoreBreaks(tokens: readonly TextSpan[], options: SplitOptions): number[] {
  const words = tokens.map(({ text }) => foldWord(text));
  const linkWords = getLinkWords(options.languages);
  const clauseStarts = new Set(
    matchCues(words, options.languages)
      .filter(({ kind }) => kind === 'clauseStart')
      .map(({ start }) => start),
  );
  return tokens.map((token, index) => {
    if (isInsideSpan(options.figures, options.paragraphStart + token.start))
      return BREAK_SCORES.forbidden;
    const previousText = tokens[index - 1]?.text ?? '';
    if (linkWords.has(previousText.toLowerCase())) return BREAK_SCORES.afterLinkWord;
    if (clauseStarts.has(index)) return BREAK_SCORES.clause;
    return /[,;:]$/.test(previousText) ? BREAK_SCORES.punctuation : BREAK_SCORES.word;
  });
}

function splitLongSentence(text: string, sentence: TextSpan, options: SplitOptions): TextSpan[] {
  const isDictation =
    sentence.text.length > MIN_DICTATION_LENGTH && !/[,;:]\s|\.$/.test(sentence.text);
  if (sentence.text.length <= MAX_LINE_LENGTH && !isDictation) return [sentence];

  const tokens = matchSpans(sentence, TOKEN);
  const scores = scoreBreaks(tokens, options);
  const lines: TextSpan[] = [];
  let lineStart = sentence.start;
  let bestBreak = { offset: lineStart, score: -1 };
  const breakAt = (offset: number) => {
    const lineText = text.slice(lineStart, offset).trimEnd();
    if (lineText !== '') lines.push(sliceSpan(text, lineStart, lineStart + lineText.length));
    lineStart = offset;
    bestBreak = { offset, score: -1 };
  };
  tokens.forEach(({ start, end }, index) => {
    const score = scores[index] ?? 0;
    const leavesClauses = Math.min(start - lineStart, sentence.end - start) >= MIN_CLAUSE_LENGTH;
    if (leavesClauses && score >= bestBreak.score) bestBreak = { offset: start, score };
    const isClauseEnd = isDictation && bestBreak.score === BREAK_SCORES.clause;
    if (isClauseEnd || end - lineStart > MAX_LINE_LENGTH) breakAt(bestBreak.offset);
    if (end - lineStart > MAX_LINE_LENGTH) breakAt(start);
  });
  breakAt(sentence.end);
  return lines;
}

/** Splits one paragraph, which has no line breaks, into spans of about a sentence. */
export function splitLines(paragraph: string, options: SplitOptions): TextSpan[] {
  const sentences: TextSpan[] = [];
  for (const sentence of splitSentences(paragraph)) {
    const previous = sentences.at(-1);
    if (
      previous &&
      (isInsideSpan(options.figures, options.paragraphStart + sentence.start) ||
        isTrailingFragment(sentence.text, options.languages))
    ) {
      sentences[sentences.length - 1] = sliceSpan(paragraph, previous.start, sentence.end);
    } else {
      sentences.push(sentence);
    }
  }
  if (paragraph.length <= MIN_DICTATION_LENGTH) return sentences;
  return sentences.flatMap((sentence) => splitLongSentence(paragraph, sentence, options));
}
