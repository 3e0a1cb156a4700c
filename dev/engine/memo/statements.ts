import type { Figure } from '@preread/core/figures';
import { analyzeNotes, type CueKind, detectLanguage, type NoteLine } from '@preread/core/notes';
import type { Language } from '@preread/core/records';
import { countWords } from '@preread/core/text';
import type { ParsedLine } from '../parsePrompt';
import { tidySentence } from '../tidySentence';
import { scoreStatement } from './scoreStatement';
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
const MAX_ADDENDUM_WORDS = 7;
const MAX_JOINED_WORDS = 36;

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

function continuesSentence(lines: readonly ParsedLine[], index: number): boolean {
  const [previous, line] = [lines[index - 1], lines[index]];
  if (!previous || !line?.followsPreviousLine) return false;
  return /^\p{Ll}/u.test(line.text) && !/[.!?]$/.test(previous.text);
}

/** One statement per line. Their language is the text's own, since the rules can't translate. */
export function readStatements(lines: readonly ParsedLine[], memoLanguage: Language): Statement[] {
  const language = detectLanguage(lines.map(({ text }) => text).join('\n')) ?? memoLanguage;
  const texts = lines.map(({ text }) => tidySentence(nameSpeaker(text), language));
  const analyses = analyzeTexts(texts, lines, language);
  const longLines = lines.filter(({ text }) => countWords(text) > MAX_ADDENDUM_WORDS);
  const isInProse =
    longLines.filter(({ text }) => /[.?]$/.test(text)).length > longLines.length / 2;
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
      score: 0,
    };
    const isSplit = continuesSentence(lines, lineIndex) || continuesSentence(lines, lineIndex + 1);
    const importance = Math.max(0, ...noteLines.map((noteLine) => noteLine.importance));
    return {
      ...statement,
      score: scoreStatement(statement, { text: line.text, importance, isInProse, isSplit }),
    };
  });
}

function isDependent({ topics, cues, wordCount, figures, score }: Statement): boolean {
  const isComment = cues.has('uncertainty') || cues.has('qualifier');
  const isDetail =
    score > 0 && (cues.has('owner') || cues.has('decision') || topics.has('explanation'));
  const isAddendum =
    (isComment || isDetail) && wordCount <= MAX_ADDENDUM_WORDS && figures.length === 0;
  return isAddendum || (score > 0 && topics.has('reference'));
}

/** Joins a sentence such as "Maria owns this." to the one that it refers to. */
export function joinDependentStatements(statements: readonly Statement[]): Statement[] {
  const joinedStatements: Statement[] = [];
  for (const statement of statements) {
    const { text, wordCount, followsPreviousLine, isSpeech, topics, score } = statement;
    const previous = followsPreviousLine && !isSpeech ? joinedStatements.at(-1) : undefined;
    if (previous && previous.wordCount + wordCount <= MAX_JOINED_WORDS && isDependent(statement)) {
      previous.text += ` ${text}`;
      previous.wordCount += wordCount;
      previous.topics = new Set([...previous.topics, ...topics]);
      previous.cues = new Set([...previous.cues, ...statement.cues]);
    } else {
      joinedStatements.push({ ...statement, score: topics.has('reference') ? score / 10 : score });
    }
  }
  return joinedStatements;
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
