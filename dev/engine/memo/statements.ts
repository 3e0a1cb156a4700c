import type { Figure } from '@preread/core/figures';
import { analyzeNotes, type CueKind, detectLanguage, type NoteLine } from '@preread/core/notes';
import type { Language } from '@preread/core/records';
import { countWords } from '@preread/core/text';
import type { ParsedLine } from '../parsePrompt';
import { tidySentence } from '../tidySentence';
import { findTopics, type Topic } from './vocabulary';

/** A line of the prompt as a sentence, with what the rules know about it. */
export interface Statement extends ParsedLine {
  lineIndex: number;
  language: Language;
  wordCount: number;
  isSpeech: boolean;
  figures: Figure[];
  cues: ReadonlySet<CueKind>;
  keywords: ReadonlySet<string>;
  topics: ReadonlySet<Topic>;
  /** 0 for a line that should not be in a memo. */
  score: number;
}

const SPEAKER_PATTERN = /^\[([^\]]{1,60})\] /;
/** Code, a label, a table row, or text with markup or a long identifier left in it. */
const NON_PROSE_PATTERN = /^`|:$|[|\\{}<>]|\S{40}/;
const MAX_WORD_COUNT = 45;

export function hasAmount({ figures }: Pick<Statement, 'figures'>): boolean {
  return figures.some(
    ({ kind, text }) =>
      kind === 'money' || kind === 'percent' || (kind === 'quantity' && /\d./.test(text)),
  );
}

function hasBalancedMarks(text: string): boolean {
  const countMatches = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  return countMatches(/\(/g) === countMatches(/\)/g) && countMatches(/["“”„«»]/g) % 2 === 0;
}

/** From 0 to 1: how well the statement would read on its own in a memo. */
function getReadability(statement: Statement, sourceText: string): number {
  const { text, heading, wordCount, isSpeech, cues, topics, figures, keywords } = statement;
  const hasMoney = figures.some(({ kind }) => kind === 'money');
  const isProcedure = topics.has('procedure') || findTopics(heading ?? '').has('attendance');
  const isFragment = wordCount < (isSpeech ? 7 : 3) && !(hasAmount(statement) && !isSpeech);
  const isNonProse = /^`|:$/.test(sourceText) || NON_PROSE_PATTERN.test(text);
  if ((isProcedure && !hasMoney) || isFragment || isNonProse || !hasBalancedMarks(text)) return 0;

  const penalties: [isPresent: boolean, factor: number][] = [
    [wordCount > MAX_WORD_COUNT, 0.3],
    [wordCount > 28, 0.7],
    [text.endsWith('?'), 0.4],
    [/[,;]$/.test(sourceText), 0.3],
    [isSpeech && !/[.!]$/.test(sourceText), 0.3],
    [isSpeech && /\b(?:I|me|my|you|your|like|stuff|things?)\b|…|\b[b-z]\b(?<!'.)/.test(text), 0.25],
    [isSpeech && keywords.size < wordCount * 0.35, 0.4],
    [cues.has('chatter'), 0.4],
  ];
  return penalties.reduce((product, [isPresent, factor]) => product * (isPresent ? factor : 1), 1);
}

/** Runs the app's own analysis over `texts`, and returns the lines that each text became. */
function analyzeTexts(texts: string[], lines: readonly ParsedLine[], language: Language) {
  let notes = '';
  const ranges = texts.map((text, index) => {
    const heading = lines[index]?.heading;
    if (heading && heading !== lines[index - 1]?.heading) notes += `## ${heading}\n\n`;
    const start = notes.length;
    notes += `- ${text}\n\n`;
    return { start, end: notes.length };
  });
  const noteLines = analyzeNotes(notes, language).lines;
  return ranges.map(({ start, end }): NoteLine[] =>
    noteLines.filter((line) => line.start >= start && line.start < end),
  );
}

/** Without the speaker's tag, "I will" would read as the author's commitment. */
function nameSpeaker(text: string): string {
  const speaker = SPEAKER_PATTERN.exec(text)?.[1];
  return speaker ? text.replace(/\bI(?: will|['’]ll)\b/, () => `${speaker} will`) : text;
}

/** One statement per line. Their language is the text's own, since the rules can't translate. */
export function readStatements(lines: readonly ParsedLine[], memoLanguage: Language): Statement[] {
  const language = detectLanguage(lines.map(({ text }) => text).join('\n')) ?? memoLanguage;
  const texts = lines.map(({ text }) => tidySentence(nameSpeaker(text), language));
  const analyses = analyzeTexts(texts, lines, language);
  return lines.map((line, lineIndex) => {
    const text = texts[lineIndex] ?? '';
    const noteLines = analyses[lineIndex] ?? [];
    const statement: Statement = {
      ...line,
      text,
      lineIndex,
      language,
      wordCount: countWords(text),
      isSpeech: SPEAKER_PATTERN.test(line.text),
      figures: noteLines.flatMap(({ figures }) => figures),
      cues: new Set(noteLines.flatMap(({ cues }) => [...cues])),
      keywords: new Set(noteLines.flatMap(({ keywords }) => [...keywords])),
      topics: findTopics(text),
      score: Math.max(0, ...noteLines.map(({ importance }) => importance)),
    };
    return { ...statement, score: statement.score * getReadability(statement, line.text) };
  });
}

export function sortByScore(statements: readonly Statement[]): Statement[] {
  return [...statements].sort((a, b) => b.score - a.score);
}

/** True when `statement` adds no figure and few words to `other`. */
export function isRepetitionOf(statement: Statement, other: Statement): boolean {
  const sharedCount = [...statement.keywords].filter((word) => other.keywords.has(word)).length;
  const otherKeys = other.figures.map(({ key }) => key);
  const hasNewFigure = statement.figures.some(({ key }) => !otherKeys.includes(key));
  return !hasNewFigure && sharedCount >= statement.keywords.size * 0.7;
}
