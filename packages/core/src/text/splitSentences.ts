import { getSentenceWords } from './sentenceWords';
import type { TextSpan } from './textSpan';

const BOUNDARY = /[\n\r\u2028\u2029]|[.!?…]["'”’»)\]*_]{0,4}(?=[^\S\n\r])/g;
const CONTEXT_LENGTH = 24;
/** A sticky lookbehind reads backwards from `lastIndex` once, and not forwards from every offset. */
const LAST_TWO_WORDS = /(?<=(?:([\p{L}\d.]+)\p{Zs})?([\p{L}\d.]*))/uy;
const NEXT_WORD = /^[^\S\n\r]*([\p{L}\d]+|\S?)/u;
const LIST_NUMBER = /(?:^|[\n\r])[\s#*>•-]*(?:\d{1,2}(?:\.\d{1,2})*|[a-z]|[ivx]{2,4})$/i;
const ORDINAL_OR_SHORT_DATE = /^\d{1,2}(?:\.\d{1,2})?$/;
// A, B and C name an option or a funding round more often than a person.
const INITIAL = /^[D-Zz]$/;
const UPPER_CASE_START = /^\p{Lu}/u;
const LOWER_CASE_START = /^\p{Ll}/u;

/** Returns false when the dot at `dotIndex` belongs to an abbreviation, ordinal or list number. */
export function isFullStop(text: string, dotIndex: number): boolean {
  const nextWord = NEXT_WORD.exec(text.slice(dotIndex + 1, dotIndex + CONTEXT_LENGTH))?.[1];
  if (!nextWord) return true;
  const before = text.slice(Math.max(0, dotIndex - CONTEXT_LENGTH), dotIndex);
  if (LIST_NUMBER.test(before)) return false;

  const words = getSentenceWords();
  LAST_TWO_WORDS.lastIndex = before.length;
  const [, leader = '', word = ''] = LAST_TWO_WORDS.exec(before) ?? [];
  if (ORDINAL_OR_SHORT_DATE.test(word)) {
    return !(
      LOWER_CASE_START.test(nextWord) ||
      words.ordinalFollowers.has(nextWord.toLowerCase()) ||
      (words.ordinalLeaders.has(leader.toLowerCase()) && !words.openers.has(nextWord.toLowerCase()))
    );
  }

  const followsNumber = /\d$/.test(leader);
  const isAbbreviation = [word, leader + word].some((candidate) =>
    words.abbreviations.has(candidate.toLowerCase()),
  );
  if (isAbbreviation || INITIAL.test(word)) return followsNumber && UPPER_CASE_START.test(nextWord);

  const unit = word.replace(/^[\d.]+/, '');
  if (!words.figureAbbreviations.has(unit.toLowerCase())) return true;
  if (words.nounLeaders.has(unit)) {
    return words.openers.has(nextWord.toLowerCase()) && UPPER_CASE_START.test(nextWord);
  }
  return UPPER_CASE_START.test(nextWord) && !words.currencies.has(nextWord.toLowerCase());
}

function sliceTrimmedSpan(text: string, start: number, end: number): TextSpan {
  const rest = text.slice(start, end).trimStart();
  const trimmed = rest.trimEnd();
  return { text: trimmed, start: end - rest.length, end: end - rest.length + trimmed.length };
}

/** Splits `text` into trimmed, non-empty sentences. A line break always ends a sentence. */
export function splitSentences(text: string): TextSpan[] {
  const sentences: TextSpan[] = [];
  let start = 0;
  for (let boundary = BOUNDARY.exec(text); boundary; boundary = BOUNDARY.exec(text)) {
    if (boundary[0] === '.' && !isFullStop(text, boundary.index)) continue;
    sentences.push(sliceTrimmedSpan(text, start, BOUNDARY.lastIndex));
    start = BOUNDARY.lastIndex;
  }
  sentences.push(sliceTrimmedSpan(text, start, text.length));
  return sentences.filter((sentence) => sentence.text !== '');
}
