import { buildFigureIndex, type FigureIndex } from '../figures';
import type { Language } from '../records';
import { maskCoachQuestions } from './coachQuestions';
import { guessLanguage } from './detectLanguage';
import { groupBy } from './groupBy';
import { rankLines } from './importance';
import type { NoteLine } from './noteLine';
import { readLines } from './readLines';

export interface NotesAnalysis {
  /** The likeliest language of the notes: the memo's, unless the text rules that out. */
  language: Language;
  /** `language`, then the memo's if it differs. Pass this to `getKeywords` to get equal stems. */
  languages: readonly Language[];
  lines: NoteLine[];
  linesByKeyword: ReadonlyMap<string, NoteLine[]>;
  figureIndex: FigureIndex;
}

let lastResult: { notes: string; memoLanguage: Language; analysis: NotesAnalysis } | undefined;

/** Reads and ranks `notes`. The last result is cached, so callers must not modify it. */
export function analyzeNotes(notes: string, memoLanguage: Language): NotesAnalysis {
  if (lastResult?.notes === notes && lastResult.memoLanguage === memoLanguage) {
    return lastResult.analysis;
  }
  const authorText = maskCoachQuestions(notes);
  const { language } = guessLanguage(authorText, memoLanguage);
  const languages = [...new Set([language, memoLanguage])];
  // Notes in every language borrow English scales and periods, such as "4.2M" and "Q3".
  const figureIndex = buildFigureIndex(authorText, [...new Set<Language>([...languages, 'en'])]);
  const lines = readLines(notes, figureIndex.figures, languages);
  const linesByKeyword = groupBy(lines, (line) => (line.isCoachQuestion ? [] : line.keywords));
  rankLines(lines, linesByKeyword, language);

  const analysis = { language, languages, lines, linesByKeyword, figureIndex };
  lastResult = { notes, memoLanguage, analysis };
  return analysis;
}
