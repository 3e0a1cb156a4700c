import { analyzeNotes, type NoteLine } from '../notes';
import type { Language } from '../records';
import { splitIntoPassages } from './passages';
import { estimateTokens, truncateToTokens } from './tokenBudget';

const MAX_HEADING_TOKENS = 70;
const MAX_LINE_TOKENS = 400;

/** A line of the notes as the model reads it. */
export interface SourceLine {
  index: number;
  text: string;
  heading: string | null;
  noteLine: NoteLine;
  /** The line's importance relative to the most important line, from 0 to 1. */
  importance: number;
}

function formatLineText({ content, speaker, isHeading, isMetadata }: NoteLine): string {
  if (isMetadata) return `\`${content}\``;
  if (isHeading) return content.endsWith(':') ? content : `${content}:`;
  return speaker ? `[${speaker}] ${content}` : content;
}

/** A table row is one line of any length, and no line may exceed a chunk. */
function splitLongText(text: string): string[] {
  return estimateTokens(text) > MAX_LINE_TOKENS ? splitIntoPassages(text, MAX_LINE_TOKENS) : [text];
}

export function getSourceLines(notes: string, language: Language): SourceLine[] {
  const { lines } = analyzeNotes(notes, language);
  const maxImportance = lines.reduce((max, { importance }) => Math.max(max, importance), 0) || 1;
  let coachQuestion = '';
  const headings = lines.map((line) => {
    // The model wrote the coach's question, so it is context for the answer and not a fact.
    if (line.isCoachQuestion) {
      coachQuestion = line.startsParagraph ? line.content : `${coachQuestion} ${line.content}`;
    }
    const heading = line.isCoachAnswer ? coachQuestion : line.heading;
    return heading && truncateToTokens(heading, MAX_HEADING_TOKENS);
  });
  const isShownAsHeading = ({ index, content, isHeading }: NoteLine) =>
    isHeading && content.replace(/ ?:$/, '') === headings[index + 1];
  const isAnsweredQuestion = ({ index, isCoachQuestion }: NoteLine) =>
    isCoachQuestion && lines.slice(index + 1).find((line) => line.startsParagraph)?.isCoachAnswer;

  return lines
    .filter((line) => !isShownAsHeading(line))
    .filter((line) => !isAnsweredQuestion(line))
    .flatMap((line) => splitLongText(formatLineText(line)).map((text) => ({ line, text })))
    .map(({ line, text }, index) => ({
      index,
      text,
      heading: headings[line.index] ?? null,
      noteLine: line,
      importance: line.importance / maxImportance,
    }));
}
