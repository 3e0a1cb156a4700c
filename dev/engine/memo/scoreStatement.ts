import { LANGUAGE_PACKS } from '@preread/core/languages';
import type { Statement } from './statements';
import { findTopics } from './vocabulary';

/** A table row, or text with markup or a long identifier left in it. */
const NON_PROSE_PATTERN = /[|\\{}[\]@]|\S{40}|\w_\w/;
const INFORMAL_SPEECH_PATTERN = /\b(?:I|me|my|you|your|like|stuff|things?|here)\b|…|\.{3}| [b-z] /i;
const LARGE_AMOUNT_PATTERN = /\d\d\D?\d{3}|\d ?[km]/i;

type Factor = readonly [isPresent: boolean, factor: number];

/** Money, a percentage, or a number that is not a small count or a version. */
export function hasAmount({ figures }: Pick<Statement, 'figures'>): boolean {
  return figures.some(
    ({ kind, text }) =>
      kind === 'money' ||
      kind === 'percent' ||
      (kind === 'quantity' && /\d{3}|\d[kMx]|\d mi/.test(text)),
  );
}

function hasBalancedMarks(text: string): boolean {
  const countMatches = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  return countMatches(/\(/g) === countMatches(/\)/g) && countMatches(/["“”„«»]/g) % 2 === 0;
}

function isFragment(statement: Statement, sourceText: string): boolean {
  const { text, wordCount, isSpeech, language } = statement;
  const linkWords = LANGUAGE_PACKS[language].cues.linkWords.split(/\s+/);
  const endsOpenly =
    /[,:]$/.test(sourceText) || linkWords.includes(sourceText.split(' ').at(-1) ?? '');
  const isTooShort = isSpeech ? wordCount < 7 : wordCount < 3 && !hasAmount(statement);
  return endsOpenly || isTooShort || text.startsWith('(') || !hasBalancedMarks(text);
}

function isNoise(statement: Statement, sourceText: string): boolean {
  const { text, heading, topics, figures } = statement;
  const isProcedure = topics.has('procedure') || findTopics(heading ?? '').has('attendance');
  const hasMoney = figures.some(({ kind }) => kind === 'money');
  const isCode = sourceText.startsWith('`') || NON_PROSE_PATTERN.test(text);
  return (isProcedure && !hasMoney) || isCode || isFragment(statement, sourceText);
}

/** Weighs `importance` by how well the statement would read on its own. 0 excludes it. */
export function scoreStatement(
  statement: Statement,
  importance: number,
  sourceText: string,
): number {
  if (isNoise(statement, sourceText)) return 0;
  const { text, heading, wordCount, isSpeech, cues, keywords, figures, topics } = statement;
  const isLargeAmount = hasAmount({
    figures: figures.filter((figure) => LARGE_AMOUNT_PATTERN.test(figure.text)),
  });
  const factors: Factor[] = [
    [isLargeAmount, 1.4],
    [topics.has('metric') && hasAmount(statement), 1.3],
    [findTopics(heading ?? '').has('badNews'), 2.5],
    [wordCount > 45, 0.3],
    [wordCount > 28, 0.7],
    [wordCount < 7 && !hasAmount(statement), 0.3],
    [text.endsWith('?'), 0.6],
    [text.split(', ').length > wordCount / 3 && figures.length === 0, 0.2],
    [/\b(?:I|my)\b/.test(text), 0.6],
    [cues.has('chatter'), 0.4],
    [isSpeech && !/\] \p{Lu}.*[.!]$/u.test(sourceText), 0.2],
    [isSpeech && INFORMAL_SPEECH_PATTERN.test(text), 0.3],
    [isSpeech && keywords.size < wordCount * 0.4, 0.5],
  ];
  return factors.reduce(
    (score, [isPresent, factor]) => (isPresent ? score * factor : score),
    importance,
  );
}
