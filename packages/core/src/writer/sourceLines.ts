import { analyzeNotes, type NoteLine } from '../notes';
import type { Language } from '../records';
import { truncateToTokens } from './tokenBudget';

const MAX_HEADING_TOKENS = 45;

/** A line of the notes as the model reads it. */
export interface SourceLine {
  index: number;
  text: string;
  heading: string | null;
  cues: NoteLine['cues'];
  hasDate: boolean;
  /** The line's importance relative to the most important line, from 0 to 1. */
  importance: number;
}

function formatLineText({ content, speaker, isHeading, isMetadata }: NoteLine): string {
  if (isMetadata) return `\`${content}\``;
  if (isHeading) return content.endsWith(':') ? content : `${content}:`;
  return speaker ? `[${speaker}] ${content}` : content;
}

export function getSourceLines(notes: string, language: Language): SourceLine[] {
  const { lines } = analyzeNotes(notes, language);
  const maxImportance = lines.reduce((max, { importance }) => Math.max(max, importance), 0) || 1;
  let coachQuestion = '';
  const headings = lines.map((line) => {
    // The model wrote the coach's question, so it is context for the answer and not a fact.
    if (line.isCoachQuestion) coachQuestion = line.content;
    const heading = line.isCoachAnswer ? coachQuestion : line.heading;
    return heading && truncateToTokens(heading, MAX_HEADING_TOKENS);
  });
  const isShownAsHeading = ({ index, content, isHeading }: NoteLine) =>
    isHeading && content.replace(/ ?:$/, '') === headings[index + 1];

  return lines
    .filter((line) => !isShownAsHeading(line))
    .filter((line) => !(line.isCoachQuestion && lines[line.index + 1]?.isCoachAnswer))
    .map((line, index) => ({
      index,
      text: formatLineText(line),
      heading: headings[line.index] ?? null,
      cues: line.cues,
      hasDate: line.figures.some(({ kind }) => kind === 'date'),
      importance: line.importance / maxImportance,
    }));
}
