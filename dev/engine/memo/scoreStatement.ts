import { LANGUAGE_PACKS } from '@preread/core/languages';
import type { Statement } from './statements';
import { findTopics } from './vocabulary';

/** A table row, or text with markup or a long identifier left in it. */
const NON_PROSE_PATTERN = /[|\\{}[\]@]|\S{40}|\w_\w|\$[a-z]/;
const INFORMAL_SPEECH_PATTERN =
  /\b(?:I|me|my|you|your|them|let's|like|well|stuff|things?|here)\b|…|\.{3}| [b-z] |^If [^,]*$/i;
const REPEATED_PHRASE_PATTERN = /\b(\w+ \w+ \w+)\b.*\b\1\b/i;
/** A scale, a thousands separator or a round number, unlike a version or a house number. */
const MEASURE_PATTERN = /\d[kMx]|\d mi|\d[ ,.]\d{3}|^\d+00\b/;

/** A statement below this is used only when the notes hold little else. */
export const MIN_USEFUL_SCORE = 0.7;

type Factor = readonly [isPresent: boolean, factor: number];

export interface StatementSource {
  /** The line as the prompt gave it. */
  text: string;
  importance: number;
  /** True when the author mostly writes full sentences, so that anything else is suspect. */
  isInProse: boolean;
  /** True when the line and its neighbour read as parts of one sentence. */
  isSplit: boolean;
}

export function hasAmount({ figures }: Pick<Statement, 'figures'>): boolean {
  return figures.some(
    ({ kind, text }) =>
      kind === 'money' || kind === 'percent' || (kind === 'quantity' && MEASURE_PATTERN.test(text)),
  );
}

export function applyFactors(score: number, factors: readonly Factor[]): number {
  return factors.reduce(
    (product, [isPresent, factor]) => (isPresent ? product * factor : product),
    score,
  );
}

function hasBalancedMarks(text: string): boolean {
  const countMatches = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  return countMatches(/\(/g) === countMatches(/\)/g) && countMatches(/["“”„«»]/g) % 2 === 0;
}

function isFragment(statement: Statement, sourceText: string): boolean {
  const { text, wordCount, isSpeech, language, heading } = statement;
  const linkWords = LANGUAGE_PACKS[language].cues.linkWords.split(/\s+/);
  const endsOpenly =
    /[,:]$/.test(sourceText) || linkWords.includes(sourceText.split(' ').at(-1) ?? '');
  const isAnswer = heading?.endsWith('?');
  const isTooShort = isSpeech ? wordCount < 7 : wordCount < 3 && !hasAmount(statement) && !isAnswer;
  return endsOpenly || isTooShort || text.startsWith('(') || !hasBalancedMarks(text);
}

function isNoise(statement: Statement, sourceText: string): boolean {
  const { text, heading, topics, figures } = statement;
  const isProcedure = topics.has('procedure') || findTopics(heading ?? '').has('attendance');
  const hasMoney = figures.some(({ kind }) => kind === 'money');
  const isCode = sourceText.startsWith('`') || NON_PROSE_PATTERN.test(text);
  return (isProcedure && !hasMoney) || isCode || isFragment(statement, sourceText);
}

function getSubstanceFactors(statement: Statement): Factor[] {
  const { heading, figures, topics } = statement;
  const amounts = figures.filter((figure) => hasAmount({ figures: [figure] }));
  const largestAmount = Math.max(1, ...amounts.map(({ key }) => Math.abs(parseFloat(key)) || 0));
  const hasTimeFigure = figures.some(({ kind }) => kind === 'date' || kind === 'duration');
  return [
    [largestAmount > 1000, Math.log10(largestAmount) / 3],
    [topics.has('metric') && hasAmount(statement), 1.4],
    [statement.cues.has('metric') && hasAmount(statement), 1.3],
    [figures.length > 0 && !hasAmount(statement) && !hasTimeFigure, 0.6],
    [topics.has('progress') || topics.has('outlook'), 1.4],
    [findTopics(heading ?? '').has('badNews'), 2.5],
    [heading?.endsWith('?') ?? false, 4],
  ];
}

function getReadabilityFactors(statement: Statement, source: StatementSource): Factor[] {
  const { text, heading, wordCount, isSpeech, cues, keywords } = statement;
  const isFullSentence = /^(?:\[.*?\] )?[^\p{Ll}[].*[.!?]\W?$/u.test(source.text);
  return [
    [wordCount > 45, 0.3],
    [wordCount > 28, 0.7],
    [wordCount < 7 && !hasAmount(statement), 0.4],
    [text.includes('?') && !findTopics(heading ?? '').has('help'), 0.5],
    [text.split(', ').length > wordCount / 5 && !hasAmount(statement), 0.4],
    [/\b(?:I|my|^S?[Hh]e)\b/.test(text), 0.6],
    [cues.has('chatter'), 0.4],
    [source.isInProse && !isFullSentence && !hasAmount(statement), 0.7],
    [
      source.isInProse &&
        !isFullSentence &&
        (isSpeech || (source.isSplit && !hasAmount(statement))),
      0.15,
    ],
    [isSpeech && (INFORMAL_SPEECH_PATTERN.test(text) || REPEATED_PHRASE_PATTERN.test(text)), 0.15],
    [isSpeech && (keywords.size < wordCount * 0.35 || wordCount > 28), 0.4],
  ];
}

/** Weighs the line's importance by how well it would read in a memo. 0 excludes it. */
export function scoreStatement(statement: Statement, source: StatementSource): number {
  if (isNoise(statement, source.text)) return 0;
  const factors = [...getSubstanceFactors(statement), ...getReadabilityFactors(statement, source)];
  return applyFactors(source.importance, factors);
}
